use serde_json::{Value, json};

use crate::support::{TestShop, assert_fields, collect_field};

#[tokio::test]
async fn storefront_order_creates_a_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let order_id = shop.place_order(&[(product_id, 2)]).await;

    let expected = json!({
        "refId": order_id,
        "text": "New order #1001",
        "detail": "Meera Nair",
        "amountMinor": 240_000,
        "read": false,
    });
    assert_fields(&shop.list_notices("newOrder").await[0], expected);
}

#[tokio::test]
async fn reaching_the_threshold_creates_a_low_stock_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    shop.place_confirmed_order(&[(product_id, 7)]).await;

    let expected = json!({
        "refId": product_id,
        "text": "Roasted Almonds is running low",
        "detail": "3 packs left",
    });
    assert_fields(&shop.list_notices("lowStock").await[0], expected);
}

#[tokio::test]
async fn selling_out_creates_a_notice_that_suggests_restocking() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    shop.place_confirmed_order(&[(product_id, 10)]).await;

    let expected = json!({
        "text": "Roasted Almonds is out of stock",
        "detail": "Restock it to keep selling",
    });
    assert_fields(&shop.list_notices("lowStock").await[0], expected);
}

#[tokio::test]
async fn stock_that_stays_low_creates_no_second_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_confirmed_order(&[(product_id, 7)]).await;

    shop.place_confirmed_order(&[(product_id, 3)]).await;

    assert_eq!(shop.list_notices("lowStock").await.len(), 1);
}

#[tokio::test]
async fn stock_that_recovers_and_falls_creates_a_second_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_confirmed_order(&[(product_id, 7)]).await;
    shop.transition_order(order_id, &["Cancelled"]).await;

    shop.place_confirmed_order(&[(product_id, 7)]).await;

    assert_eq!(shop.list_notices("lowStock").await.len(), 2);
}

#[tokio::test]
async fn product_created_low_creates_no_notice() {
    let shop = TestShop::spawn().await;

    shop.create_product(json!({"stockPacks": 1})).await;

    assert!(shop.list_notices("lowStock").await.is_empty());
}

#[tokio::test]
async fn raising_the_threshold_to_the_stock_creates_a_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    shop.update_product(product_id, json!({"lowStockThreshold": 10}))
        .await;

    assert_eq!(shop.list_notices("lowStock").await.len(), 1);
}

#[tokio::test]
async fn raising_threshold_and_stock_together_creates_no_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let changes = json!({"lowStockThreshold": 15, "stockPacks": 40, "expectedStockPacks": 10});

    shop.update_product(product_id, changes).await;

    assert!(shop.list_notices("lowStock").await.is_empty());
}

#[tokio::test]
async fn notices_are_paged_newest_first() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for _ in 0..3 {
        shop.place_order(&[(product_id, 1)]).await;
    }

    let pages = shop.api.get_all_pages("/notices?limit=2").await;

    let texts: Value = pages
        .iter()
        .map(|page| collect_field(&page["items"], "text"))
        .collect();
    assert_eq!(
        texts,
        json!([["New order #1003", "New order #1002"], ["New order #1001"]])
    );
}
