use serde_json::json;

use crate::support::{TestShop, assert_constraint_violation, assert_fields};

#[tokio::test]
async fn inserted_order_starts_pending_and_unpaid() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let order_id = shop.place_order(&[(product_id, 2)]).await;

    let order = shop.get_order(order_id).await;
    let expected = json!({
        "status": "Pending",
        "source": "storefront",
        "paidMinor": 0,
        "paymentState": "Unpaid",
        "history": [{"status": "Pending", "at": order["createdAt"]}],
    });
    assert_fields(&order, expected);
}

#[tokio::test]
async fn total_is_the_sum_of_the_lines_and_the_delivery_fee() {
    let (shop, almonds_id) = TestShop::spawn_with_product().await;
    let dates_id = shop
        .create_product(json!({"name": "Dates", "priceMinor": 45_050}))
        .await;
    let mut order = shop.build_order(&[(almonds_id, 2), (dates_id, 1)]);
    order.delivery_fee_minor = 5_000;

    let order_id = shop.insert_order(&order).await;

    assert_fields(
        &shop.get_order(order_id).await,
        json!({"subtotalMinor": 285_050, "totalMinor": 290_050}),
    );
}

#[tokio::test]
async fn items_keep_the_product_values_at_the_time_of_ordering() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;

    shop.update_product(product_id, json!({"name": "Almonds", "priceMinor": 1}))
        .await;

    let expected = json!({
        "productId": product_id,
        "nameSnapshot": "Roasted Almonds",
        "packSize": 500.0,
        "unit": "g",
        "priceMinor": 120_000,
        "qty": 2,
        "lineMinor": 240_000,
    });
    assert_fields(&shop.get_order(order_id).await["items"][0], expected);
}

#[tokio::test]
async fn price_sent_by_the_storefront_is_ignored() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut order = shop.build_order(&[(product_id, 1)]);
    order.items[0]["priceMinor"] = json!(1);

    let order_id = shop.insert_order(&order).await;

    assert_eq!(shop.get_order(order_id).await["totalMinor"], 120_000);
}

#[tokio::test]
async fn each_shop_numbers_its_own_orders() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let other_shop = shop.create_other_shop().await;
    let other_product_id = other_shop.create_product(json!({})).await;
    shop.place_order(&[(product_id, 1)]).await;

    let order_id = other_shop.place_order(&[(other_product_id, 1)]).await;

    assert_eq!(other_shop.get_order(order_id).await["orderNo"], 1001);
}

#[tokio::test]
async fn repeated_idempotency_key_inserts_nothing() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut order = shop.build_order(&[(product_id, 1)]);
    order.idempotency_key = Some("checkout-1");
    shop.insert_order(&order).await;

    let repeated_id = order.insert(&shop.app.pool).await.unwrap();

    assert_eq!(repeated_id, None);
    let next_order_id = shop.place_order(&[(product_id, 1)]).await;
    assert_eq!(shop.get_order(next_order_id).await["orderNo"], 1002);
}

#[tokio::test]
async fn product_that_is_not_on_sale_is_rejected() {
    let (shop, archived_id) = TestShop::spawn_with_product().await;
    shop.update_product(archived_id, json!({"archived": true}))
        .await;
    let hidden_id = shop
        .create_product(json!({"name": "Dates", "visible": false}))
        .await;
    let other_shop = shop.create_other_shop().await;
    let foreign_id = other_shop.create_product(json!({})).await;

    for product_id in [archived_id, hidden_id, foreign_id] {
        let order = shop.build_order(&[(product_id, 1)]);

        assert_constraint_violation(order.insert(&shop.app.pool).await, "orders_item_available");
    }
}

#[tokio::test]
async fn lines_outside_the_limits_are_rejected() {
    let shop = TestShop::spawn().await;
    let product_id = shop
        .create_product(json!({"priceMinor": 1_000_000_000_000_i64}))
        .await;

    for (lines, constraint) in [
        (vec![], "orders_item_count"),
        (vec![(product_id, 1); 201], "orders_item_count"),
        (vec![(product_id, 0)], "orders_item_qty"),
        (vec![(product_id, 1_000_001)], "orders_item_qty"),
        (vec![(product_id, 2)], "orders_total_limit"),
        (vec![(product_id, 1_000_000); 200], "orders_total_limit"),
    ] {
        let order = shop.build_order(&lines);

        assert_constraint_violation(order.insert(&shop.app.pool).await, constraint);
    }
}

#[tokio::test]
async fn blank_customer_name_is_rejected() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut order = shop.build_order(&[(product_id, 1)]);
    order.customer_name = "  ";

    let result = order.insert(&shop.app.pool).await;

    assert_constraint_violation(result, "orders_customer_name_check");
}
