use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::TestShop;

async fn get_days_left(shop: &TestShop, product_id: Uuid) -> Value {
    shop.get_product(product_id).await["stockDaysLeft"].take()
}

#[tokio::test]
async fn low_product_has_days_left_at_its_rate_of_sale() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    shop.place_confirmed_order(&[(product_id, 8)]).await;

    // 2 packs at 8 packs per 30 days last 7.5 days.
    assert_eq!(get_days_left(&shop, product_id).await, 7);
}

#[tokio::test]
async fn product_that_is_not_low_has_no_forecast() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    shop.place_confirmed_order(&[(product_id, 2)]).await;

    assert_eq!(get_days_left(&shop, product_id).await, Value::Null);
}

#[tokio::test]
async fn cancelled_orders_and_spoilage_are_not_sales() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_confirmed_order(&[(product_id, 2)]).await;
    let spoilage = json!({"reason": "spoilage", "packs": 8});

    shop.transition_order(order_id, &["Cancelled"]).await;
    shop.post_stock_change(product_id, spoilage)
        .await
        .expect_success();

    assert_eq!(get_days_left(&shop, product_id).await, Value::Null);
}

#[tokio::test]
async fn sales_older_than_30_days_are_ignored() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_confirmed_order(&[(product_id, 8)]).await;

    shop.app
        .execute_sql("UPDATE stock_changes SET created_at = now() - interval '31 days'")
        .await;

    assert_eq!(get_days_left(&shop, product_id).await, Value::Null);
}
