use serde_json::json;

use crate::support::{TestShop, assert_fields};

#[tokio::test]
async fn confirmation_subtracts_stock() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    shop.place_confirmed_order(&[(product_id, 2)]).await;

    assert_eq!(shop.get_stock(product_id).await, 8);
}

#[tokio::test]
async fn product_on_two_lines_is_subtracted_for_both() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    shop.place_confirmed_order(&[(product_id, 4), (product_id, 6)])
        .await;

    assert_eq!(shop.get_stock(product_id).await, 0);
}

#[tokio::test]
async fn insufficient_stock_error_names_the_product() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 11)]).await;

    let response = shop.post_status(order_id, "Confirmed").await;

    response.assert_error(409, "insufficientStock");
    assert_fields(
        &response.body,
        json!({"message": "Not enough stock for Roasted Almonds", "productId": product_id}),
    );
}

#[tokio::test]
async fn rejected_confirmation_changes_nothing() {
    let (shop, almonds_id) = TestShop::spawn_with_product().await;
    let dates_id = shop.create_product(json!({"name": "Dates"})).await;
    let order_id = shop.place_order(&[(almonds_id, 2), (dates_id, 11)]).await;

    let response = shop.post_status(order_id, "Confirmed").await;

    assert_eq!(response.status, 409);
    assert_eq!(shop.get_stock(almonds_id).await, 10);
    assert_eq!(shop.get_order(order_id).await["status"], "Pending");
}

#[tokio::test]
async fn cancelling_a_confirmed_order_returns_its_stock() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_confirmed_order(&[(product_id, 2)]).await;

    shop.transition_order(order_id, &["Cancelled"]).await;

    assert_eq!(shop.get_stock(product_id).await, 10);
}

#[tokio::test]
async fn cancelling_a_pending_order_adds_no_stock() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;

    shop.transition_order(order_id, &["Cancelled"]).await;

    assert_eq!(shop.get_stock(product_id).await, 10);
}
