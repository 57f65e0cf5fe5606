use serde_json::{Value, json};

use crate::support::{TestShop, assert_fields, collect_field};

/// Order 1001 owes 1,400.00, 1002 is paid, 1003 is owed 1,000.00, and 1004 is cancelled unpaid.
async fn spawn_with_balances() -> TestShop {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for (amount_minor, status) in [
        (100_000, "Confirmed"),
        (240_000, "Confirmed"),
        (100_000, "Cancelled"),
    ] {
        let order_id = shop.place_order(&[(product_id, 2)]).await;
        shop.create_payment(order_id, json!({"amountMinor": amount_minor}))
            .await;
        shop.transition_order(order_id, &[status]).await;
    }
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    shop.transition_order(order_id, &["Cancelled"]).await;
    shop
}

fn collect_amounts(page: &Value) -> Value {
    collect_field(&page["items"], "amountMinor")
}

#[tokio::test]
async fn row_names_its_order() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let payment_id = shop.create_payment(order_id, json!({})).await;

    let page = shop.api.get_json("/payments").await;

    assert_fields(
        &page["items"][0],
        json!({"id": payment_id, "orderNo": 1001, "customerName": "Meera Nair"}),
    );
}

#[tokio::test]
async fn payments_are_paged_latest_first() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    for amount_minor in [1, 2, 3] {
        shop.create_payment(order_id, json!({"amountMinor": amount_minor}))
            .await;
    }

    let pages = shop.api.get_all_pages("/payments?limit=2").await;

    let amounts: Value = pages.iter().map(collect_amounts).collect();
    assert_eq!(amounts, json!([[3, 2], [1]]));
}

#[tokio::test]
async fn date_range_is_inclusive_in_the_shop_time_zone() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    for (amount_minor, received_at) in [
        (1, "2026-05-31 23:59:59+05:30"),
        (2, "2026-06-01 00:00:00+05:30"),
        (4, "2026-06-02 23:59:59+05:30"),
        (8, "2026-06-03 00:00:00+05:30"),
    ] {
        let payment_id = shop
            .create_payment(order_id, json!({"amountMinor": amount_minor}))
            .await;
        shop.set_received_at(payment_id, received_at).await;
    }

    let page = shop
        .api
        .get_json("/payments?from=2026-06-01&to=2026-06-02")
        .await;

    assert_eq!(collect_amounts(&page), json!([4, 2]));
    assert_eq!(page["receivedMinor"], 6);
}

#[tokio::test]
async fn method_filters_the_rows_and_the_total() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    shop.create_payment(order_id, json!({})).await;
    shop.create_payment(order_id, json!({"amountMinor": 500, "method": "card"}))
        .await;

    let page = shop.api.get_json("/payments?method=card").await;

    assert_eq!(collect_amounts(&page), json!([500]));
    assert_eq!(page["receivedMinor"], 500);
}

#[tokio::test]
async fn voided_payment_is_listed_but_not_received() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let payment_id = shop.create_payment(order_id, json!({})).await;
    shop.post_void(payment_id).await.expect_success();

    let page = shop.api.get_json("/payments").await;

    assert_eq!(collect_amounts(&page), json!([100_000]));
    assert_eq!(page["receivedMinor"], 0);
}

#[tokio::test]
async fn refund_counts_on_its_own_date_and_leaves_the_past_unchanged() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let payment_id = shop.create_payment(order_id, json!({})).await;
    shop.set_received_at(payment_id, "2020-01-15 12:00Z").await;
    shop.transition_order(order_id, &["Cancelled"]).await;

    shop.post_refund(payment_id).await.expect_success();

    assert_fields(
        &shop.api.get_json("/payments?to=2020-01-31").await,
        json!({"receivedMinor": 100_000, "refundedMinor": 0}),
    );
    assert_fields(
        &shop.api.get_json("/payments?from=2020-02-01").await,
        json!({"receivedMinor": 0, "refundedMinor": 100_000}),
    );
}

#[tokio::test]
async fn balances_ignore_the_filters() {
    let shop = spawn_with_balances().await;

    let page = shop.api.get_json("/payments?to=2020-01-01").await;

    assert_fields(
        &page,
        json!({"outstandingMinor": 140_000, "refundDueMinor": 100_000}),
    );
}

#[tokio::test]
async fn dashboard_shows_the_outstanding_balance() {
    let shop = spawn_with_balances().await;

    let dashboard = shop.api.get_json("/dashboard").await;

    assert_fields(
        &dashboard,
        json!({"outstandingMinor": 140_000, "outstandingOrderCount": 1}),
    );
}

#[tokio::test]
async fn balance_filters_the_order_list() {
    let shop = spawn_with_balances().await;

    for (query, expected) in [
        ("balance=due", json!([1001])),
        ("balance=refundDue", json!([1003])),
        ("balance=refundDue&search=meera", json!([1003])),
        ("balance=due&status=Pending", json!([])),
    ] {
        let page = shop.api.get_json(&format!("/orders?{query}")).await;

        assert_eq!(
            collect_field(&page["items"], "orderNo"),
            expected,
            "{query}"
        );
    }
}

#[tokio::test]
async fn invalid_date_range_is_rejected() {
    let shop = TestShop::spawn().await;

    for query in [
        "from=2026-02-30",
        "from=0001-01-01",
        "to=9999-12-31",
        "from=2026-06-02&to=2026-06-01",
    ] {
        let response = shop.api.get(&format!("/payments?{query}")).await;

        response.assert_error(422, "validationFailed");
    }
}
