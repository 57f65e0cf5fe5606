//! In-app notifications. Database triggers create them.

mod model;
mod queries;
mod routes;

pub use routes::build_routes;
