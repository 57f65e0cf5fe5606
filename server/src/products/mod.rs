//! The shop's catalogue.

mod catalogue;
mod constraints;
mod model;
mod queries;
mod routes;

pub use model::{PackUnit, Product};
pub use queries::{get_product, lock_product};
pub use routes::build_routes;
