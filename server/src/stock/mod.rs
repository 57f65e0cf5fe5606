//! Stock balances and the ledger of their changes.

mod adjustment;
mod ledger;
mod model;
mod queries;
mod routes;

pub use ledger::change_stock;
pub use model::{NewStockChange, StockDeltas, StockReason};
pub use routes::build_routes;
