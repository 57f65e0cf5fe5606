use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{TestShop, collect_field, count_successes};

#[tokio::test]
async fn competing_confirmations_cannot_oversell() {
    let shop = TestShop::spawn().await;
    let product_id = shop.create_product(json!({"stockPacks": 3})).await;
    let lines = [(product_id, 2)];
    let order_ids = join_all((0..8).map(|_| shop.place_order(&lines))).await;

    let confirmations = order_ids
        .iter()
        .map(|id| shop.post_status(*id, "Confirmed"));
    let responses = join_all(confirmations).await;

    assert_eq!(count_successes(&responses, "insufficientStock"), 1);
    assert_eq!(shop.get_stock(product_id).await, 1);
}

#[tokio::test]
async fn duplicate_confirmations_subtract_stock_once() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;

    let responses = join_all((0..8).map(|_| shop.post_status(order_id, "Confirmed"))).await;

    assert_eq!(count_successes(&responses, "statusAlreadyReached"), 1);
    assert_eq!(shop.get_stock(product_id).await, 8);
}

#[tokio::test]
async fn duplicate_cancellations_return_stock_once() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_confirmed_order(&[(product_id, 2)]).await;

    let responses = join_all((0..8).map(|_| shop.post_status(order_id, "Cancelled"))).await;

    assert_eq!(count_successes(&responses, "statusAlreadyReached"), 1);
    assert_eq!(shop.get_stock(product_id).await, 10);
}

#[tokio::test]
async fn confirmations_with_opposite_line_order_do_not_deadlock() {
    let shop = TestShop::spawn().await;
    let figs_id = shop
        .create_product(json!({"name": "Figs", "stockPacks": 40}))
        .await;
    let dates_id = shop
        .create_product(json!({"name": "Dates", "stockPacks": 40}))
        .await;
    let mut order_ids = Vec::new();
    for _ in 0..20 {
        order_ids.push(shop.place_order(&[(figs_id, 1), (dates_id, 1)]).await);
        order_ids.push(shop.place_order(&[(dates_id, 1), (figs_id, 1)]).await);
    }

    let confirmations = order_ids
        .iter()
        .map(|id| shop.transition_order(*id, &["Confirmed"]));
    join_all(confirmations).await;

    assert_eq!(shop.get_stock(figs_id).await, 0);
    assert_eq!(shop.get_stock(dates_id).await, 0);
}

#[tokio::test]
async fn concurrent_orders_get_consecutive_numbers() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let lines = [(product_id, 1)];

    join_all((0..20).map(|_| shop.place_order(&lines))).await;

    let page = shop.api.get_json("/orders").await;
    let expected: Value = (1001..=1020).rev().collect();
    assert_eq!(collect_field(&page["items"], "orderNo"), expected);
}

#[tokio::test]
async fn concurrent_creations_cannot_share_a_product_name() {
    let shop = TestShop::spawn().await;

    let responses = join_all((0..8).map(|_| shop.post_product(json!({})))).await;

    assert_eq!(count_successes(&responses, "duplicateName"), 1);
}

#[tokio::test]
async fn deletion_archives_a_product_whose_order_is_still_being_inserted() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut transaction = shop.app.pool.begin().await.unwrap();
    let order = shop.build_order(&[(product_id, 1)]);
    order.insert(&mut *transaction).await.unwrap();

    let (deletion, ()) = tokio::join!(shop.delete_product(product_id), async {
        shop.app.wait_for_blocked_query().await;
        transaction.commit().await.unwrap();
    });

    assert_eq!(deletion, json!({"archived": true}));
}
