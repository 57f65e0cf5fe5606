//! In-app notifications. Database triggers create them.

mod model;
mod queries;
mod routes;

pub use model::Notice;
pub use routes::build_routes;
