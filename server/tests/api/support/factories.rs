//! Valid request bodies. A test overrides only the fields that it is about.

use serde_json::{Value, json};
use uuid::Uuid;

use super::json::merge_json;

pub const EMAIL: &str = "asha@example.com";
pub const PASSWORD: &str = "correct horse";
pub const NEW_PASSWORD: &str = "battery staple";

pub fn build_credentials(email: &str, password: &str) -> Value {
    json!({"email": email, "password": password})
}

pub fn build_shop_request(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Asha Dry Fruits",
        "phone": "+91 90000 00001",
        "email": "shop@example.com",
        "addressText": "12 Market Road, Pune",
        "currency": "INR",
        "timeZone": "Asia/Kolkata",
        "defaultLowStock": 5,
    });
    merge_json(defaults, overrides)
}

pub fn build_product_request(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Roasted Almonds",
        "description": "Lightly salted",
        "category": "nuts",
        "unit": "g",
        "packSize": 500.0,
        "priceMinor": 120_000,
        "stockPacks": 10,
        "lowStockThreshold": 3,
        "visible": true,
    });
    merge_json(defaults, overrides)
}

pub fn build_order_request(product_id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "customerName": "Meera Nair",
        "customerPhone": "+919000000142",
        "deliveryAddress": "4 Lake View, Pune",
        "deliveryFeeMinor": 0,
        "items": [{"productId": product_id, "qty": 2}],
    });
    merge_json(defaults, overrides)
}
