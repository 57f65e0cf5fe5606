//! The shop's catalogue.

mod catalogue;
mod constraints;
mod model;
mod queries;
mod routes;

pub use model::PackUnit;
pub use routes::build_routes;
