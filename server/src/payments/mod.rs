//! Payments on orders. Database triggers keep each order's paid total.

mod history;
mod model;
mod recording;
mod reversal;
mod routes;

pub use history::{PaymentSelection, sum_balances, sum_received_by_method, sum_refunded};
pub use model::{Payment, PaymentMethodTotal};
pub use routes::build_routes;
