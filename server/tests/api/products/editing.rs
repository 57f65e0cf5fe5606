use serde_json::json;

use crate::support::{TestShop, assert_fields, build_product_request, collect_field};

#[tokio::test]
async fn created_product_has_the_submitted_fields() {
    let shop = TestShop::spawn().await;
    let request = build_product_request(json!({"unit": "kg", "packSize": 1.125}));

    let product_id = shop.create_product(request.clone()).await;

    assert_fields(&shop.get_product(product_id).await, request);
}

#[tokio::test]
async fn threshold_defaults_to_the_shop_setting() {
    let shop = TestShop::spawn().await;

    let response = shop.post_product(json!({"lowStockThreshold": null})).await;

    assert_eq!(response.body["lowStockThreshold"], 5);
}

#[tokio::test]
async fn repeated_idempotency_key_returns_the_same_product() {
    let shop = TestShop::spawn().await;
    let first_id = shop.create_product(json!({"idempotencyKey": "key"})).await;

    let second_id = shop.create_product(json!({"idempotencyKey": "key"})).await;

    assert_eq!(second_id, first_id);
    assert_eq!(shop.get_stock(first_id).await, 10);
}

#[tokio::test]
async fn catalogue_is_sorted_by_name_regardless_of_case() {
    let shop = TestShop::spawn().await;
    for name in ["Walnuts", "dates", "Cashews"] {
        shop.create_product(json!({"name": name})).await;
    }

    let products = shop.api.get_json("/products").await;

    assert_eq!(
        collect_field(&products["items"], "name"),
        json!(["Cashews", "dates", "Walnuts"])
    );
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let changes = json!({"priceMinor": 130_000, "description": "", "visible": false});

    let product = shop.update_product(product_id, changes.clone()).await;

    assert_fields(&product, build_product_request(changes));
}

#[tokio::test]
async fn update_sets_stock_when_the_expected_stock_matches() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let changes = json!({"stockPacks": 25, "expectedStockPacks": 10});

    let product = shop.update_product(product_id, changes).await;

    assert_eq!(product["stockPacks"], 25);
}

#[tokio::test]
async fn update_with_stale_stock_changes_nothing() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_confirmed_order(&[(product_id, 2)]).await;
    let changes = json!({"priceMinor": 1, "stockPacks": 25, "expectedStockPacks": 10});

    let response = shop.patch_product(product_id, changes).await;

    response.assert_error(409, "stockChanged");
    assert_fields(
        &shop.get_product(product_id).await,
        json!({"priceMinor": 120_000, "stockPacks": 8}),
    );
}

#[tokio::test]
async fn update_of_stock_requires_the_expected_stock() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let response = shop
        .patch_product(product_id, json!({"stockPacks": 25}))
        .await;

    response.assert_invalid_field("expectedStockPacks");
}

#[tokio::test]
async fn update_of_the_description_keeps_a_sale_made_meanwhile() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_confirmed_order(&[(product_id, 2)]).await;

    let product = shop
        .update_product(product_id, json!({"description": "Unsalted"}))
        .await;

    assert_eq!(product["stockPacks"], 8);
}
