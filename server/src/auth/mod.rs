//! Vendor accounts and their sessions.

mod model;
mod password;
mod queries;
mod routes;
mod session;
mod throttle;

pub use routes::build_routes;
pub use session::{CurrentSession, CurrentShop, authenticate_token};
