use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::{
    http::input::{
        ValidationResult, check_rule, trim_optional_text, trim_text, validate_amount_limit,
        validate_date, validate_idempotency_key,
    },
    orders::{OrderStatus, RecordSource},
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_method", rename_all = "camelCase")]
pub enum PaymentMethod {
    CashOnDelivery,
    BankTransfer,
    Card,
    Wallet,
}

// Decoded from a whole `payments` row, so the fields follow the table's column order.
#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payments")]
pub struct Payment {
    pub id: Uuid,
    #[serde(skip)]
    pub shop_id: Uuid,
    pub order_id: Uuid,
    pub amount_minor: i64,
    pub method: PaymentMethod,
    #[schema(required)]
    pub reference: Option<String>,
    pub source: RecordSource,
    pub received_at: DateTime<Utc>,
    #[schema(required)]
    pub voided_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub void_reason: Option<String>,
    #[schema(required)]
    pub refunded_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub idempotency_key: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentListItem {
    #[serde(flatten)]
    pub payment: Payment,
    pub order_no: i64,
    pub customer_name: String,
    pub order_status: OrderStatus,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentPage {
    pub items: Vec<PaymentListItem>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// Total of the payments that match the filters, refunded ones included, voided ones not.
    pub received_minor: i64,
    /// Total of the refunds that match the filters, by the date of the refund.
    pub refunded_minor: i64,
    /// Present unpaid balance of all orders that are not Cancelled, whatever the filters.
    pub outstanding_minor: i64,
    /// Money still held for Cancelled orders, whatever the filters.
    pub refund_due_minor: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentMethodTotal {
    pub method: PaymentMethod,
    pub amount_minor: i64,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PaymentFilter {
    /// First date, in the shop's time zone.
    #[validate(custom(function = validate_date))]
    pub from: Option<NaiveDate>,
    /// Last date, inclusive.
    #[validate(custom(function = validate_date))]
    pub to: Option<NaiveDate>,
    pub method: Option<PaymentMethod>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreatePaymentRequest {
    #[validate(custom(function = validate_payment_amount))]
    pub amount_minor: i64,
    pub method: PaymentMethod,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = 200, message = "Keep the reference within 200 characters"))]
    pub reference: Option<String>,
    /// When the vendor recorded the payment, by the client's clock. Defaults to now.
    pub received_at: Option<DateTime<Utc>>,
    /// When this request was sent, by the client's clock. Corrects `receivedAt` for clock offset.
    pub sent_at: Option<DateTime<Utc>>,
    #[validate(custom(function = validate_idempotency_key))]
    pub idempotency_key: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct VoidPaymentRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = 500, message = "Give a reason of up to 500 characters"))]
    pub reason: String,
}

fn validate_payment_amount(amount_minor: i64) -> ValidationResult {
    check_rule(amount_minor > 0, "Enter an amount above 0")?;
    validate_amount_limit(amount_minor)
}
