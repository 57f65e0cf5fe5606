use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;

use crate::support::{TestShop, assert_fields, collect_field};

#[tokio::test]
async fn each_transition_is_appended_to_the_history() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;

    shop.deliver_order(order_id).await;

    let order = shop.get_order(order_id).await;
    assert_eq!(order["status"], "Delivered");
    assert_eq!(
        collect_field(&order["history"], "status"),
        json!(["Pending", "Confirmed", "Dispatched", "Delivered"])
    );
}

#[tokio::test]
async fn transition_outside_the_status_flow_is_rejected() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let cases: [(&[&str], &str); 7] = [
        (&[], "Dispatched"),
        (&[], "Delivered"),
        (&["Confirmed"], "Delivered"),
        (&["Confirmed", "Dispatched"], "Cancelled"),
        (&["Confirmed", "Dispatched", "Delivered"], "Cancelled"),
        (&["Cancelled"], "Confirmed"),
        (&["Confirmed", "Cancelled"], "Dispatched"),
    ];

    for (previous_statuses, status) in cases {
        let order_id = shop.place_order(&[(product_id, 1)]).await;
        shop.transition_order(order_id, previous_statuses).await;

        let response = shop.post_status(order_id, status).await;

        response.assert_error(409, "invalidTransition");
    }
}

#[tokio::test]
async fn status_in_the_history_is_reported_as_already_reached() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    shop.deliver_order(order_id).await;

    for status in ["Pending", "Confirmed", "Dispatched", "Delivered"] {
        let response = shop.post_status(order_id, status).await;

        response.assert_error(409, "statusAlreadyReached");
    }
}

#[tokio::test]
async fn cancellation_requires_a_reason() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;

    for reason in [None, Some("  ")] {
        let request = json!({"status": "Cancelled", "cancelReason": reason});

        let response = shop.post_transition(order_id, request).await;

        response.assert_invalid_field("cancelReason");
    }
}

#[tokio::test]
async fn cancellation_stores_its_reason() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    let request = json!({"status": "Cancelled", "cancelReason": " Out of area "});

    let response = shop.post_transition(order_id, request).await;

    assert_eq!(response.body["cancelReason"], "Out of area");
}

#[tokio::test]
async fn courier_and_tracking_are_kept_after_delivery() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_confirmed_order(&[(product_id, 2)]).await;
    let request = json!({"status": "Dispatched", "courier": "City Post", "trackingRef": "CP-17"});
    shop.post_transition(order_id, request)
        .await
        .expect_success();

    let response = shop.post_status(order_id, "Delivered").await;

    assert_fields(
        &response.body,
        json!({"courier": "City Post", "trackingRef": "CP-17"}),
    );
}

#[tokio::test]
async fn blank_courier_is_stored_as_null() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_confirmed_order(&[(product_id, 2)]).await;
    let request = json!({"status": "Dispatched", "courier": " "});

    let response = shop.post_transition(order_id, request).await;

    assert_fields(&response.body, json!({"courier": null}));
}

#[tokio::test]
async fn queued_transition_is_dated_by_how_long_it_was_queued() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    let backdate_order = r#"
        UPDATE orders
        SET history = '[{"status": "Pending", "at": "2020-01-01T00:00:00Z"}]'
    "#;
    shop.app.execute_sql(backdate_order).await;
    let request = json!({
        "status": "Confirmed",
        "occurredAt": "2001-01-01T10:00:00Z",
        "sentAt": "2001-01-01T12:00:00Z",
    });

    let started_at = Utc::now();
    let response = shop.post_transition(order_id, request).await;

    let entry_time = response.body["history"][1]["at"].as_str().unwrap();
    let confirmed_at: DateTime<Utc> = entry_time.parse().unwrap();
    assert!((started_at..Utc::now()).contains(&(confirmed_at + TimeDelta::hours(2))));
}

#[tokio::test]
async fn transition_is_never_dated_before_the_previous_entry() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    let request = json!({"status": "Confirmed", "occurredAt": "0001-01-01T00:00:00Z"});

    let order = shop
        .post_transition(order_id, request)
        .await
        .expect_success();

    assert_eq!(order["history"][1]["at"], order["createdAt"]);
}
