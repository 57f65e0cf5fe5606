use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use uuid::Uuid;

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "stock_reason", rename_all = "camelCase")]
pub enum StockReason {
    OpeningBalance,
    OrderConfirmed,
    OrderCancelled,
    Restock,
    StockCount,
    Spoilage,
}

/// Signed pack counts by product id.
pub type StockDeltas = BTreeMap<Uuid, i32>;

pub struct NewStockChange {
    pub reason: StockReason,
    pub deltas: StockDeltas,
    pub order_id: Option<Uuid>,
    pub occurred_at: DateTime<Utc>,
}

impl NewStockChange {
    pub fn for_product(product_id: Uuid, reason: StockReason, delta_packs: i32) -> Self {
        Self {
            reason,
            deltas: StockDeltas::from([(product_id, delta_packs)]),
            order_id: None,
            occurred_at: Utc::now(),
        }
    }
}
