use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::model::OrderStatus;
use crate::http::input::{
    MAX_PACK_COUNT, ValidationResult, check_rule, trim_optional_text, trim_text, validate_address,
    validate_amount_limit, validate_customer_name, validate_idempotency_key, validate_phone,
    validate_search,
};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum OrderBalance {
    Due,
    RefundDue,
}

impl OrderBalance {
    /// The sign of `orders.balance_minor`.
    pub fn is_positive(self) -> bool {
        matches!(self, Self::Due)
    }
}

#[derive(Default, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct OrderFilter {
    pub status: Option<OrderStatus>,
    /// An order number, or part of the customer's name or phone number.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(custom(function = validate_search))]
    pub search: Option<String>,
    #[param(inline)]
    pub balance: Option<OrderBalance>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateOrderRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(custom(function = validate_customer_name))]
    pub customer_name: String,
    #[serde(deserialize_with = "trim_text")]
    #[validate(custom(function = validate_phone))]
    pub customer_phone: String,
    #[serde(deserialize_with = "trim_text")]
    #[validate(custom(function = validate_address))]
    pub delivery_address: String,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = 1000, message = "Keep the note within 1,000 characters"))]
    pub note: Option<String>,
    #[validate(custom(function = validate_delivery_fee))]
    pub delivery_fee_minor: i64,
    #[validate(custom(function = validate_lines))]
    pub items: Vec<OrderLine>,
    #[validate(custom(function = validate_idempotency_key))]
    pub idempotency_key: Option<String>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderLine {
    pub product_id: Uuid,
    pub qty: i32,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateOrderStatusRequest {
    pub status: OrderStatus,
    /// Required for Cancelled, ignored otherwise.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = 500, message = "Keep the reason within 500 characters"))]
    pub cancel_reason: Option<String>,
    /// Stored for Dispatched, ignored otherwise.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = 100, message = "Keep the courier within 100 characters"))]
    pub courier: Option<String>,
    /// Stored for Dispatched, ignored otherwise.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = 200, message = "Keep the tracking number within 200 characters"))]
    pub tracking_ref: Option<String>,
    /// When the vendor made the transition, by the client's clock. Defaults to now.
    pub occurred_at: Option<DateTime<Utc>>,
    /// When this request was sent, by the client's clock. Corrects `occurredAt` for clock offset.
    pub sent_at: Option<DateTime<Utc>>,
}

fn validate_delivery_fee(fee_minor: i64) -> ValidationResult {
    check_rule(fee_minor >= 0, "Enter a fee of 0 or more")?;
    validate_amount_limit(fee_minor)
}

fn validate_lines(lines: &[OrderLine]) -> ValidationResult {
    check_rule((1..=200).contains(&lines.len()), "Add 1 to 200 products")?;
    check_rule(
        lines
            .iter()
            .all(|line| (1..=MAX_PACK_COUNT).contains(&line.qty)),
        "Enter a quantity from 1 to 1,000,000",
    )
}
