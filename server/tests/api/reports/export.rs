use std::collections::HashMap;

use serde_json::{Value, json};

use crate::support::{TestShop, assert_fields, collect_field};

const JUNE_ORDERS: &str = "/reports/export?period=month&date=2026-06-10&kind=orders";
const TODAY_PAYMENTS: &str = "/reports/export?period=day&kind=payments";

/// Returns the export's rows as objects keyed by header.
async fn fetch_rows(shop: &TestShop, path: &str) -> Value {
    let export = shop.api.get_json(path).await;
    csv::Reader::from_reader(export["csv"].as_str().unwrap().as_bytes())
        .deserialize::<HashMap<String, String>>()
        .map(|row| json!(row.unwrap()))
        .collect()
}

#[tokio::test]
async fn file_is_named_for_its_kind_and_dates() {
    let shop = TestShop::spawn().await;

    let export = shop.api.get_json(JUNE_ORDERS).await;

    assert_eq!(export["fileName"], "orders-2026-06-01-to-2026-06-30.csv");
}

#[tokio::test]
async fn csv_starts_with_a_byte_order_mark() {
    let shop = TestShop::spawn().await;

    let export = shop.api.get_json(JUNE_ORDERS).await;

    assert!(
        export["csv"]
            .as_str()
            .unwrap()
            .starts_with("\u{feff}Order,")
    );
}

#[tokio::test]
async fn only_orders_delivered_in_the_period_are_exported() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.record_sale(&[(product_id, 1)], "2026-06-30 12:00Z")
        .await;
    shop.record_sale(&[(product_id, 1)], "2026-07-01 12:00Z")
        .await;
    shop.place_order(&[(product_id, 1)]).await;

    let rows = fetch_rows(&shop, JUNE_ORDERS).await;

    assert_eq!(collect_field(&rows, "Order"), json!(["1001"]));
}

#[tokio::test]
async fn amounts_and_times_follow_the_shop_settings() {
    let shop = TestShop::spawn().await;
    shop.put_shop(json!({"currency": "KWD"}))
        .await
        .expect_success();
    let product_id = shop.create_product(json!({"priceMinor": 4_755})).await;
    shop.record_sale(&[(product_id, 1)], "2026-05-31T18:45:00Z")
        .await;

    let rows = fetch_rows(&shop, JUNE_ORDERS).await;

    assert_fields(
        &rows[0],
        json!({"Total": "4.755", "Currency": "KWD", "Delivered": "2026-06-01 00:15:00"}),
    );
}

#[tokio::test]
async fn user_text_stays_text_in_one_cell() {
    let shop = TestShop::spawn().await;
    let product_id = shop.create_product(json!({"name": "بادام, 1 kg"})).await;
    let mut order = shop.build_order(&[(product_id, 2)]);
    order.customer_name = "=1+1";
    let order_id = shop.insert_order(&order).await;
    shop.deliver_order_at(order_id, "2026-06-10 12:00Z").await;

    let rows = fetch_rows(&shop, JUNE_ORDERS).await;

    assert_fields(
        &rows[0],
        json!({"Customer": "'=1+1", "Items": "2 × بادام, 1 kg"}),
    );
}

#[tokio::test]
async fn refund_is_a_row_with_a_negative_amount() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let payment_id = shop.create_payment(order_id, json!({})).await;
    shop.transition_order(order_id, &["Cancelled"]).await;
    shop.post_refund(payment_id).await.expect_success();

    let rows = fetch_rows(&shop, TODAY_PAYMENTS).await;

    assert_fields(&rows[0], json!({"Type": "Payment", "Amount": "1000.00"}));
    assert_fields(&rows[1], json!({"Type": "Refund", "Amount": "-1000.00"}));
}

#[tokio::test]
async fn voided_payment_is_not_exported() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let payment_id = shop.create_payment(order_id, json!({})).await;
    shop.post_void(payment_id).await.expect_success();

    assert_eq!(fetch_rows(&shop, TODAY_PAYMENTS).await, json!([]));
}
