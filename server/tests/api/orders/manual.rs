use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestResponse, TestShop, assert_fields, build_order_request};

async fn post_order(shop: &TestShop, product_id: Uuid, overrides: Value) -> TestResponse {
    let request = build_order_request(product_id, overrides);
    shop.api.post("/orders", request).await
}

#[tokio::test]
async fn manual_order_is_priced_and_pending() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let response = post_order(&shop, product_id, json!({"deliveryFeeMinor": 5_000})).await;

    assert_fields(
        &response.body,
        json!({"status": "Pending", "source": "manual", "totalMinor": 245_000}),
    );
}

#[tokio::test]
async fn blank_note_is_stored_as_null() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let response = post_order(&shop, product_id, json!({"note": ""})).await;

    assert_fields(&response.body, json!({"note": null}));
}

#[tokio::test]
async fn manual_order_creates_no_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    post_order(&shop, product_id, json!({}))
        .await
        .expect_success();

    assert!(shop.list_notices("newOrder").await.is_empty());
}

#[tokio::test]
async fn hidden_product_can_be_ordered() {
    let shop = TestShop::spawn().await;
    let product_id = shop.create_product(json!({"visible": false})).await;

    assert_eq!(post_order(&shop, product_id, json!({})).await.status, 201);
}

#[tokio::test]
async fn archived_product_cannot_be_ordered() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.update_product(product_id, json!({"archived": true}))
        .await;

    let response = post_order(&shop, product_id, json!({})).await;

    response.assert_error(409, "productUnavailable");
}

#[tokio::test]
async fn concurrent_replays_return_the_same_order() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let requests = (0..4).map(|_| post_order(&shop, product_id, json!({"idempotencyKey": "key"})));

    for response in join_all(requests).await {
        assert_eq!(response.expect_success()["orderNo"], 1001);
    }
}

#[tokio::test]
async fn total_above_the_amount_limit_is_rejected() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let overrides = json!({"deliveryFeeMinor": 1_000_000_000_000_i64});

    let response = post_order(&shop, product_id, overrides).await;

    response.assert_invalid_field("items");
}

#[tokio::test]
async fn invalid_values_are_rejected_by_field() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    for (field, value) in [
        ("customerName", json!(" ")),
        ("customerPhone", json!("unknown")),
        ("deliveryAddress", json!("x".repeat(501))),
        ("note", json!("\0")),
        ("deliveryFeeMinor", json!(-1)),
        ("items", json!([])),
        ("items", json!([{"productId": product_id, "qty": 0}])),
        ("items", json!([{"productId": "almonds", "qty": 1}])),
    ] {
        let response = post_order(&shop, product_id, json!({field: value})).await;

        response.assert_invalid_field(field);
    }
}
