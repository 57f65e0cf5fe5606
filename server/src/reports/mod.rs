//! Sales reports by day, week and month, and their CSV exports.

mod csv_document;
mod export;
mod model;
mod period;
mod queries;
mod routes;
mod summary;

pub use model::RevenueBucket;
pub use queries::list_revenue_buckets;
pub use routes::build_routes;
