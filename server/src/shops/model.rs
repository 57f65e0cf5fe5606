use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::http::input::{
    normalize_email, trim_text, validate_address, validate_email, validate_pack_count,
    validate_phone,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shop {
    pub id: Uuid,
    pub name: String,
    pub phone: String,
    pub email: String,
    pub address_text: String,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub currency: String,
    /// Number of decimals in an amount, from ISO 4217.
    pub currency_exponent: i32,
    /// True while the shop has a product or an order.
    pub currency_locked: bool,
    pub time_zone: String,
    pub default_low_stock: i32,
    #[schema(value_type = NotificationPrefs)]
    pub notification_prefs: Json<NotificationPrefs>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SaveShopRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 2, max = 60, message = "Enter a name of 2 to 60 characters"))]
    pub name: String,
    #[serde(deserialize_with = "trim_text")]
    #[validate(custom(function = validate_phone))]
    pub phone: String,
    #[serde(deserialize_with = "normalize_email")]
    #[validate(custom(function = validate_email))]
    pub email: String,
    #[serde(deserialize_with = "trim_text")]
    #[validate(custom(function = validate_address))]
    pub address_text: String,
    #[validate(range(min = -90.0, max = 90.0, message = "Latitude must be from -90 to 90"))]
    pub lat: Option<f64>,
    #[validate(range(min = -180.0, max = 180.0, message = "Longitude must be from -180 to 180"))]
    pub lng: Option<f64>,
    /// ISO 4217 code.
    #[serde(deserialize_with = "trim_text")]
    pub currency: String,
    /// IANA time zone name.
    #[serde(deserialize_with = "trim_text")]
    pub time_zone: String,
    #[validate(custom(function = validate_pack_count))]
    pub default_low_stock: i32,
}

/// Which types of notice alert the vendor. The notice list keeps all types.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPrefs {
    new_order: bool,
    payment: bool,
    low_stock: bool,
    inquiry: bool,
}

/// Omitted fields keep their values.
#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateNotificationPrefsRequest {
    new_order: Option<bool>,
    payment: Option<bool>,
    low_stock: Option<bool>,
    inquiry: Option<bool>,
}
