use serde_json::{Value, json};

use crate::support::{TestShop, collect_field};

/// Creates orders 1001 to 1004, of which 1002 is Confirmed and the others are Pending.
async fn spawn_with_orders() -> TestShop {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_order(&[(product_id, 1)]).await;
    shop.place_confirmed_order(&[(product_id, 1)]).await;
    shop.place_order(&[(product_id, 1)]).await;
    shop.place_order(&[(product_id, 1)]).await;
    shop
}

fn collect_order_numbers(page: &Value) -> Value {
    collect_field(&page["items"], "orderNo")
}

#[tokio::test]
async fn orders_are_listed_newest_first() {
    let shop = spawn_with_orders().await;

    let page = shop.api.get_json("/orders").await;

    assert_eq!(
        collect_order_numbers(&page),
        json!([1004, 1003, 1002, 1001])
    );
}

#[tokio::test]
async fn status_filters_the_list() {
    let shop = spawn_with_orders().await;

    let page = shop.api.get_json("/orders?status=Pending").await;

    assert_eq!(collect_order_numbers(&page), json!([1004, 1003, 1001]));
}

#[tokio::test]
async fn cursor_continues_to_the_last_page() {
    let shop = spawn_with_orders().await;

    let pages = shop.api.get_all_pages("/orders?limit=2").await;

    let order_numbers: Value = pages.iter().map(collect_order_numbers).collect();
    assert_eq!(order_numbers, json!([[1004, 1003], [1002, 1001]]));
}

#[tokio::test]
async fn list_row_is_the_whole_order() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;

    let page = shop.api.get_json("/orders").await;

    assert_eq!(page["items"][0], shop.get_order(order_id).await);
}

#[tokio::test]
async fn counts_cover_every_status() {
    let shop = spawn_with_orders().await;

    let counts = shop.api.get_json("/orders/counts").await;

    assert_eq!(
        counts,
        json!({"Pending": 3, "Confirmed": 1, "Dispatched": 0, "Delivered": 0, "Cancelled": 0})
    );
}
