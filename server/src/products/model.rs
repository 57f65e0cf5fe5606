use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::http::input::{
    ValidationResult, check_length, check_rule, trim_optional_text, trim_text,
    validate_amount_limit, validate_idempotency_key, validate_pack_count,
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "product_category", rename_all = "camelCase")]
pub enum ProductCategory {
    Nuts,
    DriedFruit,
    Seeds,
    Mixes,
    Other,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "pack_unit", rename_all = "camelCase")]
pub enum PackUnit {
    G,
    Kg,
    Piece,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub id: Uuid,
    pub name: String,
    pub description: String,
    pub category: ProductCategory,
    pub unit: PackUnit,
    pub pack_size: f64,
    pub price_minor: i64,
    pub stock_packs: i32,
    pub low_stock_threshold: i32,
    pub visible: bool,
    pub archived: bool,
    /// Relative to the server's address. The first is the cover.
    pub image_urls: Vec<String>,
    #[schema(required)]
    pub thumbnail_url: Option<String>,
    /// Whole days of stock at the last 30 days' rate of sale. Only for low stock that has sales.
    #[schema(required)]
    pub stock_days_left: Option<i64>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ProductList {
    pub items: Vec<Product>,
}

#[derive(Serialize, ToSchema)]
pub struct ProductDeletion {
    /// True when an open order contains the product, so that it was archived instead.
    pub archived: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateProductRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(custom(function = validate_name))]
    pub name: String,
    #[serde(default, deserialize_with = "trim_text")]
    #[validate(custom(function = validate_description))]
    pub description: String,
    pub category: ProductCategory,
    pub unit: PackUnit,
    #[validate(custom(function = validate_pack_size))]
    pub pack_size: f64,
    #[validate(custom(function = validate_price))]
    pub price_minor: i64,
    #[validate(custom(function = validate_pack_count))]
    pub stock_packs: i32,
    /// Defaults to the shop's `defaultLowStock`.
    #[validate(custom(function = validate_pack_count))]
    pub low_stock_threshold: Option<i32>,
    /// Defaults to true.
    pub visible: Option<bool>,
    #[validate(custom(function = validate_idempotency_key))]
    pub idempotency_key: Option<String>,
}

/// Omitted fields keep their values.
#[derive(Default, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateProductRequest {
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(custom(function = validate_name))]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(custom(function = validate_description))]
    pub description: Option<String>,
    pub category: Option<ProductCategory>,
    pub unit: Option<PackUnit>,
    #[validate(custom(function = validate_pack_size))]
    pub pack_size: Option<f64>,
    #[validate(custom(function = validate_price))]
    pub price_minor: Option<i64>,
    #[validate(custom(function = validate_pack_count))]
    pub stock_packs: Option<i32>,
    /// The stock that the client last read. Required with `stockPacks`.
    pub expected_stock_packs: Option<i32>,
    #[validate(custom(function = validate_pack_count))]
    pub low_stock_threshold: Option<i32>,
    /// Has no effect on a product that stays archived.
    pub visible: Option<bool>,
    /// False restores an archived product, which stays hidden unless `visible` is true.
    pub archived: Option<bool>,
}

fn validate_name(name: &str) -> ValidationResult {
    check_length(name, 2..=80, "Enter a name of 2 to 80 characters")
}

fn validate_description(description: &str) -> ValidationResult {
    check_length(
        description,
        0..=1000,
        "Keep the description within 1,000 characters",
    )
}

fn validate_pack_size(pack_size: f64) -> ValidationResult {
    check_rule(pack_size > 0.0, "Enter a pack size above 0")?;
    check_rule(
        pack_size <= 1_000_000.0,
        "Enter a pack size of up to 1,000,000",
    )?;
    let rounded_size = (pack_size * 1000.0).round() / 1000.0;
    check_rule(rounded_size == pack_size, "Use up to 3 decimals")
}

fn validate_price(price_minor: i64) -> ValidationResult {
    check_rule(price_minor > 0, "Enter a price above 0")?;
    validate_amount_limit(price_minor)
}
