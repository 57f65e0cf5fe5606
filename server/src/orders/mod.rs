//! Orders and their status transitions. Database triggers number and price a new order.

mod loading;
mod model;
mod queries;
mod routes;
mod transition;

pub use model::{Order, OrderFilter, OrderStatus};
pub use queries::list_orders;
pub use routes::build_routes;
