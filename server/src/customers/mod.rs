//! Past customers, derived from orders.

mod model;
mod queries;
mod routes;

pub use routes::build_routes;
