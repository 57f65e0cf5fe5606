//! Orders and their status transitions. Database triggers number and price a new order.

mod creation;
mod listing;
mod loading;
mod model;
mod queries;
mod requests;
mod routes;
mod transition;

pub use listing::{OrderQuery, list_order_ids, list_orders};
pub use loading::get_order;
pub use model::{Order, OrderStatus, RecordSource};
pub use queries::lock_order;
pub use routes::build_routes;
