use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::http::input::{trim_optional_text, validate_idempotency_key, validate_pack_count};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "stock_reason", rename_all = "camelCase")]
pub enum StockReason {
    OpeningBalance,
    OrderConfirmed,
    OrderCancelled,
    Restock,
    StockCount,
    Spoilage,
}

/// The reasons for which a vendor changes stock by hand.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ManualStockReason {
    Restock,
    StockCount,
    Spoilage,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockChange {
    pub id: Uuid,
    #[serde(skip)]
    pub sequence_no: i64,
    pub reason: StockReason,
    pub delta_packs: i32,
    /// The stock after this change.
    pub balance_packs: i32,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub order_id: Option<Uuid>,
    #[schema(required)]
    pub order_no: Option<i64>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockChangePage {
    pub items: Vec<StockChange>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateStockChangeRequest {
    pub reason: ManualStockReason,
    /// Packs received or spoiled, or the counted total for `stockCount`.
    #[validate(custom(function = validate_pack_count))]
    pub packs: i32,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = 500, message = "Keep the note within 500 characters"))]
    pub note: Option<String>,
    #[validate(custom(function = validate_idempotency_key))]
    pub idempotency_key: Option<String>,
}

/// Signed pack counts by product id.
pub type StockDeltas = BTreeMap<Uuid, i32>;

pub struct NewStockChange {
    pub reason: StockReason,
    pub deltas: StockDeltas,
    pub order_id: Option<Uuid>,
    pub note: Option<String>,
    pub idempotency_key: Option<String>,
    pub occurred_at: DateTime<Utc>,
}

impl NewStockChange {
    pub fn new(reason: StockReason, deltas: impl Into<StockDeltas>) -> Self {
        Self {
            reason,
            deltas: deltas.into(),
            order_id: None,
            note: None,
            idempotency_key: None,
            occurred_at: Utc::now(),
        }
    }
}
