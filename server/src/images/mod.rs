//! Product photos: `upload` → `processing` → `storage`, with each product's list in `gallery`.

mod gallery;
mod model;
mod orphans;
mod processing;
mod queries;
mod routes;
mod storage;
mod upload;

pub use orphans::{delete_orphans, delete_stale_orphans};
pub use queries::{list_image_ids, load_thumbnail_urls};
pub use routes::build_routes;
pub use storage::ImageStorage;
