use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestShop, assert_constraint_violation, assert_fields, count_successes};

#[tokio::test]
async fn payment_state_follows_the_paid_total() {
    let (shop, order_id) = TestShop::spawn_with_order().await;

    for (amount_minor, expected_state) in [(100_000, "Partial"), (140_000, "Paid")] {
        let response = shop
            .post_payment(order_id, json!({"amountMinor": amount_minor}))
            .await;

        assert_eq!(response.body["paymentState"], expected_state);
    }
}

#[tokio::test]
async fn order_lists_its_payment() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let request = json!({
        "amountMinor": 500,
        "method": "card",
        "reference": "POS 17",
        "idempotencyKey": "key",
    });

    shop.create_payment(order_id, request.clone()).await;

    assert_fields(&shop.get_order(order_id).await["payments"][0], request);
}

#[tokio::test]
async fn blank_reference_is_stored_as_null() {
    let (shop, order_id) = TestShop::spawn_with_order().await;

    let response = shop.post_payment(order_id, json!({"reference": " "})).await;

    assert_fields(&response.body["payments"][0], json!({"reference": null}));
}

#[tokio::test]
async fn overpayment_is_rejected_with_the_amount_due() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    shop.create_payment(order_id, json!({})).await;

    let response = shop
        .post_payment(order_id, json!({"amountMinor": 150_000}))
        .await;

    response.assert_error(409, "overpayment");
    assert_eq!(response.body["dueMinor"], 140_000);
}

#[tokio::test]
async fn concurrent_payments_cannot_overpay() {
    let (shop, order_id) = TestShop::spawn_with_order().await;

    let responses = join_all((0..8).map(|_| shop.post_payment(order_id, json!({})))).await;

    assert_eq!(count_successes(&responses, "overpayment"), 2);
    assert_eq!(shop.get_order(order_id).await["paidMinor"], 200_000);
}

#[tokio::test]
async fn concurrent_replays_of_a_full_payment_record_it_once() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let request = json!({"amountMinor": 240_000, "idempotencyKey": "key"});

    let responses = join_all((0..4).map(|_| shop.post_payment(order_id, request.clone()))).await;

    for response in responses {
        assert_eq!(response.expect_success()["paidMinor"], 240_000);
    }
}

#[tokio::test]
async fn replay_succeeds_after_the_order_is_cancelled() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let request = json!({"idempotencyKey": "key"});
    let payment_id = shop.create_payment(order_id, request.clone()).await;
    shop.transition_order(order_id, &["Cancelled"]).await;

    assert_eq!(shop.create_payment(order_id, request).await, payment_id);
}

#[tokio::test]
async fn cancelled_order_takes_no_payment() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    shop.transition_order(order_id, &["Cancelled"]).await;

    let response = shop.post_payment(order_id, json!({})).await;

    response.assert_error(409, "orderCancelled");
}

#[tokio::test]
async fn delivered_order_takes_a_payment() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    shop.deliver_order(order_id).await;

    assert_eq!(shop.post_payment(order_id, json!({})).await.status, 201);
}

#[tokio::test]
async fn payment_is_never_dated_before_its_order() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let request = json!({"receivedAt": "0001-01-01T00:00:00Z"});

    let order = shop.post_payment(order_id, request).await.expect_success();

    assert_eq!(order["payments"][0]["receivedAt"], order["createdAt"]);
}

#[tokio::test]
async fn invalid_values_are_rejected_by_field() {
    let (shop, order_id) = TestShop::spawn_with_order().await;

    for (field, value) in [
        ("amountMinor", json!(0)),
        ("amountMinor", json!(i64::MAX)),
        ("method", json!("barter")),
        ("reference", json!("x".repeat(201))),
        ("idempotencyKey", json!("\0")),
    ] {
        let response = shop.post_payment(order_id, json!({field: value})).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn only_a_storefront_payment_creates_a_notice() {
    let (shop, order_id) = TestShop::spawn_with_order().await;

    shop.create_payment(order_id, json!({})).await;
    shop.insert_storefront_payment(&shop.app.pool, order_id, 500)
        .await
        .unwrap();

    let notices = shop.list_notices("payment").await;
    assert_eq!(notices.len(), 1);
    assert_fields(
        &notices[0],
        json!({"refId": order_id, "detail": "Order #1001 · Wallet", "amountMinor": 500}),
    );
}

#[tokio::test]
async fn storefront_payment_publishes_an_order_event() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut socket = shop.open_socket().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    socket.wait_for_event("order").await;

    shop.insert_storefront_payment(&shop.app.pool, order_id, 500)
        .await
        .unwrap();

    assert_eq!(socket.wait_for_event("order").await["id"], json!(order_id));
}

#[tokio::test]
async fn storefront_cannot_overpay() {
    let (shop, order_id) = TestShop::spawn_with_order().await;

    let result = shop
        .insert_storefront_payment(&shop.app.pool, order_id, 240_001)
        .await;

    assert_constraint_violation(result, "payments_within_balance");
}
