use serde_json::json;

use crate::support::{TestShop, assert_fields, collect_field};

#[tokio::test]
async fn new_shop_has_zeros() {
    let shop = TestShop::spawn().await;

    let dashboard = shop.api.get_json("/dashboard").await;

    let expected = json!({
        "todayRevenueMinor": 0,
        "todayOrderCount": 0,
        "productCount": 0,
        "lowStockCount": 0,
        "latestOrders": [],
    });
    assert_fields(&dashboard, expected);
}

#[tokio::test]
async fn sales_count_only_delivered_orders() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_confirmed_order(&[(product_id, 1)]).await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    shop.deliver_order(order_id).await;

    let dashboard = shop.api.get_json("/dashboard").await;

    assert_fields(
        &dashboard,
        json!({"todayRevenueMinor": 240_000, "todayOrderCount": 1}),
    );
}

#[tokio::test]
async fn today_starts_at_midnight_in_the_shop_time_zone() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    shop.deliver_order(order_id).await;

    for (seconds_after_midnight, expected_count) in [(-1, 0), (0, 1)] {
        sqlx::query(
            r#"
            UPDATE orders
            SET delivered_at = date_trunc('day', now(), 'Asia/Kolkata') + $1 * interval '1 second'
            "#,
        )
        .bind(seconds_after_midnight)
        .execute(&shop.app.pool)
        .await
        .unwrap();

        let dashboard = shop.api.get_json("/dashboard").await;

        assert_eq!(dashboard["todayOrderCount"], expected_count);
    }
}

#[tokio::test]
async fn low_stock_count_includes_hidden_and_out_of_stock_products() {
    let (shop, _) = TestShop::spawn_with_product().await;
    shop.create_product(json!({"name": "Figs", "stockPacks": 3, "visible": false}))
        .await;
    shop.create_product(json!({"name": "Dates", "stockPacks": 0}))
        .await;

    let dashboard = shop.api.get_json("/dashboard").await;

    assert_fields(&dashboard, json!({"productCount": 3, "lowStockCount": 2}));
}

#[tokio::test]
async fn product_counts_exclude_archived_products() {
    let shop = TestShop::spawn().await;
    let product_id = shop.create_product(json!({"stockPacks": 0})).await;
    shop.update_product(product_id, json!({"archived": true}))
        .await;

    let dashboard = shop.api.get_json("/dashboard").await;

    assert_fields(&dashboard, json!({"productCount": 0, "lowStockCount": 0}));
}

#[tokio::test]
async fn latest_orders_are_the_newest_five() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for _ in 0..6 {
        shop.place_order(&[(product_id, 1)]).await;
    }

    let dashboard = shop.api.get_json("/dashboard").await;

    assert_eq!(
        collect_field(&dashboard["latestOrders"], "orderNo"),
        json!([1006, 1005, 1004, 1003, 1002])
    );
}
