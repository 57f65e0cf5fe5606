//! Stock balances and the ledger of their changes.

mod ledger;
mod model;

pub use ledger::change_stock;
pub use model::{NewStockChange, StockDeltas, StockReason};
