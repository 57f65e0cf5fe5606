//! The summary on the app's first screen.

mod model;
mod queries;
mod routes;

pub use routes::build_routes;
