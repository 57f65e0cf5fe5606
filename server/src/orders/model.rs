use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{payments::Payment, products::PackUnit};

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "order_status")]
pub enum OrderStatus {
    Pending,
    Confirmed,
    Dispatched,
    Delivered,
    Cancelled,
}

impl OrderStatus {
    pub fn can_transition_to(self, next_status: Self) -> bool {
        matches!(
            (self, next_status),
            (Self::Pending, Self::Confirmed | Self::Cancelled)
                | (Self::Confirmed, Self::Dispatched | Self::Cancelled)
                | (Self::Dispatched, Self::Delivered)
        )
    }
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "payment_state")]
pub enum PaymentState {
    Unpaid,
    Partial,
    Paid,
}

/// Whether the storefront or the vendor created a record.
#[derive(PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "record_source", rename_all = "camelCase")]
pub enum RecordSource {
    Storefront,
    Manual,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    pub id: Uuid,
    pub order_no: i64,
    pub customer_name: String,
    pub customer_phone: String,
    pub delivery_address: String,
    #[schema(required)]
    pub note: Option<String>,
    pub status: OrderStatus,
    pub source: RecordSource,
    #[schema(value_type = Vec<OrderItem>)]
    pub items: Json<Vec<OrderItem>>,
    pub subtotal_minor: i64,
    pub delivery_fee_minor: i64,
    pub total_minor: i64,
    pub paid_minor: i64,
    pub payment_state: PaymentState,
    #[schema(required)]
    pub courier: Option<String>,
    #[schema(required)]
    pub tracking_ref: Option<String>,
    #[schema(required)]
    pub cancel_reason: Option<String>,
    /// Oldest entry first.
    #[schema(value_type = Vec<OrderHistoryEntry>)]
    pub history: Json<Vec<OrderHistoryEntry>>,
    /// Oldest first, voided and refunded ones included.
    pub payments: Vec<Payment>,
    pub created_at: DateTime<Utc>,
}

/// A line of an order, with the product's values at the time of ordering.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderItem {
    pub product_id: Uuid,
    pub name_snapshot: String,
    pub pack_size: f64,
    pub unit: PackUnit,
    pub price_minor: i64,
    pub qty: i32,
    pub line_minor: i64,
    /// The product's present cover. It is not part of the stored snapshot.
    #[schema(required)]
    pub thumbnail_url: Option<String>,
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct OrderHistoryEntry {
    pub status: OrderStatus,
    pub at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderPage {
    pub items: Vec<Order>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

/// Number of orders by status.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "PascalCase")]
pub struct OrderCounts {
    pub pending: i64,
    pub confirmed: i64,
    pub dispatched: i64,
    pub delivered: i64,
    pub cancelled: i64,
}
