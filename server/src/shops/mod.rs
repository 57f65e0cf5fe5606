//! The vendor's shop profile.

mod model;
mod options;
mod queries;
mod routes;

pub use queries::{begin_shop_transaction, lock_shop_exclusively};
pub use routes::build_routes;
