use serde_json::json;
use uuid::Uuid;

use crate::support::{TestShop, assert_fields, parse_id};

/// Returns the shop, the order's id and the payment's id.
async fn spawn_with_payment() -> (TestShop, Uuid, Uuid) {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let payment_id = shop.create_payment(order_id, json!({})).await;
    (shop, order_id, payment_id)
}

async fn spawn_with_refund_due() -> (TestShop, Uuid) {
    let (shop, order_id, payment_id) = spawn_with_payment().await;
    shop.transition_order(order_id, &["Cancelled"]).await;
    (shop, payment_id)
}

#[tokio::test]
async fn voided_payment_stays_listed_and_stops_counting() {
    let (shop, _, payment_id) = spawn_with_payment().await;

    let order = shop.post_void(payment_id).await.expect_success();

    assert_fields(&order, json!({"paidMinor": 0, "paymentState": "Unpaid"}));
    assert_eq!(order["payments"][0]["voidReason"], "Mistyped");
}

#[tokio::test]
async fn repeated_void_changes_nothing() {
    let (shop, _, payment_id) = spawn_with_payment().await;
    let order = shop.post_void(payment_id).await.expect_success();

    assert_eq!(shop.post_void(payment_id).await.body, order);
}

#[tokio::test]
async fn void_requires_a_reason() {
    let (shop, _, payment_id) = spawn_with_payment().await;
    let path = format!("/payments/{payment_id}/void");

    let response = shop.api.post(&path, json!({"reason": " "})).await;

    response.assert_invalid_field("reason");
}

#[tokio::test]
async fn storefront_payment_cannot_be_voided() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    shop.insert_storefront_payment(&shop.app.pool, order_id, 500)
        .await
        .unwrap();
    let payment_id = parse_id(&shop.get_order(order_id).await["payments"][0]);

    let response = shop.post_void(payment_id).await;

    response.assert_error(409, "paymentNotVoidable");
}

#[tokio::test]
async fn refunded_payment_stays_listed_and_stops_counting() {
    let (shop, payment_id) = spawn_with_refund_due().await;

    let order = shop.post_refund(payment_id).await.expect_success();

    assert_eq!(order["paidMinor"], 0);
    assert!(order["payments"][0]["refundedAt"].is_string());
}

#[tokio::test]
async fn repeated_refund_changes_nothing() {
    let (shop, payment_id) = spawn_with_refund_due().await;
    let order = shop.post_refund(payment_id).await.expect_success();

    assert_eq!(shop.post_refund(payment_id).await.body, order);
}

#[tokio::test]
async fn refund_requires_a_cancelled_order() {
    let (shop, _, payment_id) = spawn_with_payment().await;

    let response = shop.post_refund(payment_id).await;

    response.assert_error(409, "paymentNotRefundable");
}

#[tokio::test]
async fn voided_payment_cannot_be_refunded() {
    let (shop, payment_id) = spawn_with_refund_due().await;
    shop.post_void(payment_id).await.expect_success();

    let response = shop.post_refund(payment_id).await;

    response.assert_error(409, "paymentNotRefundable");
}

#[tokio::test]
async fn refunded_payment_cannot_be_voided() {
    let (shop, payment_id) = spawn_with_refund_due().await;
    shop.post_refund(payment_id).await.expect_success();

    let response = shop.post_void(payment_id).await;

    response.assert_error(409, "paymentNotVoidable");
}
