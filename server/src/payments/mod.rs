//! Payments on orders. Database triggers keep each order's paid total.

mod history;
mod model;
mod recording;
mod reversal;
mod routes;

pub use history::sum_balances;
pub use model::Payment;
pub use routes::build_routes;
