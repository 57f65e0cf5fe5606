use serde_json::json;

use crate::support::{EMAIL, TestApp, TestShop, assert_fields, build_shop_request};

#[tokio::test]
async fn new_vendor_has_no_shop() {
    let app = TestApp::spawn().await;
    let api = app.register_vendor(EMAIL).await;

    for path in ["/shop", "/products"] {
        api.get(path).await.assert_error(404, "shopNotFound");
    }
}

#[tokio::test]
async fn first_save_creates_the_shop() {
    let app = TestApp::spawn().await;
    let api = app.register_vendor(EMAIL).await;
    let request = build_shop_request(json!({"lat": 18.52, "lng": 73.85}));

    api.put("/shop", request.clone()).await.expect_success();

    assert_fields(&api.get_json("/shop").await, request);
}

#[tokio::test]
async fn second_save_updates_the_same_shop() {
    let shop = TestShop::spawn().await;

    let response = shop.put_shop(json!({"name": "Fig House"})).await;

    assert_fields(&response.body, json!({"id": shop.id, "name": "Fig House"}));
}

#[tokio::test]
async fn save_normalizes_spaces_and_case() {
    let shop = TestShop::spawn().await;
    let overrides = json!({"name": " Fig House ", "currency": " aed", "timeZone": "asia/dubai"});

    let response = shop.put_shop(overrides).await;

    assert_fields(
        &response.body,
        json!({"name": "Fig House", "currency": "AED", "timeZone": "Asia/Dubai"}),
    );
}

#[tokio::test]
async fn currency_exponent_follows_iso_4217() {
    let shop = TestShop::spawn().await;

    for (currency, exponent) in [("JPY", 0), ("PKR", 2), ("KWD", 3)] {
        let response = shop.put_shop(json!({"currency": currency})).await;

        assert_eq!(response.body["currencyExponent"], exponent, "{currency}");
    }
}

#[tokio::test]
async fn legacy_time_zone_name_is_accepted() {
    let shop = TestShop::spawn().await;

    let response = shop.put_shop(json!({"timeZone": "Asia/Calcutta"})).await;

    assert_eq!(response.body["timeZone"], "Asia/Calcutta");
}

#[tokio::test]
async fn save_rejects_invalid_values_by_field() {
    let shop = TestShop::spawn().await;

    for (field, value) in [
        ("name", json!(" A ")),
        ("name", json!("x".repeat(61))),
        ("phone", json!("call me")),
        ("email", json!("shop")),
        ("addressText", json!("  ")),
        ("lat", json!(18.52)),
        ("lng", json!(181)),
        ("currency", json!("XXX")),
        ("timeZone", json!("IST")),
        ("defaultLowStock", json!(-1)),
    ] {
        let response = shop.put_shop(json!({field: value})).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn product_locks_the_currency() {
    let (shop, _) = TestShop::spawn_with_product().await;

    let response = shop.put_shop(json!({"currency": "USD"})).await;

    response.assert_error(409, "currencyLocked");
    response.assert_field_error("currency");
}

#[tokio::test]
async fn order_keeps_the_currency_locked_after_its_product_is_deleted() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    shop.deliver_order(order_id).await;

    shop.delete_product(product_id).await;

    assert_eq!(shop.api.get_json("/shop").await["currencyLocked"], true);
}

#[tokio::test]
async fn locked_currency_leaves_other_fields_editable() {
    let (shop, _) = TestShop::spawn_with_product().await;

    let response = shop.put_shop(json!({"name": "Fig House"})).await;

    assert_eq!(response.body["name"], "Fig House");
}

#[tokio::test]
async fn options_are_available_before_the_shop_exists() {
    let app = TestApp::spawn().await;
    let api = app.register_vendor(EMAIL).await;

    let options = api.get_json("/shop/options").await;

    let currencies = options["currencies"].as_array().unwrap();
    let time_zones = options["timeZones"].as_array().unwrap();
    assert!(currencies.contains(&json!({"code": "INR", "name": "Indian rupee", "symbol": "₹"})));
    assert!(time_zones.contains(&json!("Asia/Kolkata")));
}
