use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{TestShop, assert_fields, collect_field, sum_field};

#[tokio::test]
async fn each_reason_applies_its_packs() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    for (reason, packs, expected_stock) in [
        ("restock", 5, 15),
        ("spoilage", 2, 13),
        ("stockCount", 0, 0),
    ] {
        let request = json!({"reason": reason, "packs": packs});

        let response = shop.post_stock_change(product_id, request).await;

        assert_eq!(response.body["stockPacks"], expected_stock, "{reason}");
    }
}

#[tokio::test]
async fn spoilage_cannot_exceed_the_stock() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let request = json!({"reason": "spoilage", "packs": 11});

    let response = shop.post_stock_change(product_id, request).await;

    response.assert_error(409, "insufficientStock");
}

#[tokio::test]
async fn invalid_values_are_rejected_by_field() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    for (field, reason, packs) in [
        ("packs", "restock", 0),
        ("packs", "spoilage", -1),
        ("packs", "restock", 999_991),
        ("reason", "orderConfirmed", 1),
    ] {
        let request = json!({"reason": reason, "packs": packs});

        let response = shop.post_stock_change(product_id, request).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn repeated_idempotency_key_changes_stock_once() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let request = json!({"reason": "restock", "packs": 5, "idempotencyKey": "key"});

    let requests = (0..4).map(|_| shop.post_stock_change(product_id, request.clone()));

    for response in join_all(requests).await {
        assert_eq!(response.body["stockPacks"], 15);
    }
}

#[tokio::test]
async fn repeat_of_each_reason_succeeds() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    for reason in ["restock", "spoilage", "stockCount"] {
        let request = json!({"reason": reason, "packs": 4, "idempotencyKey": reason});
        let first_response = shop.post_stock_change(product_id, request.clone()).await;

        let second_response = shop.post_stock_change(product_id, request).await;

        assert_eq!(second_response.expect_success(), first_response.body);
    }
}

#[tokio::test]
async fn repeated_idempotency_key_with_other_values_is_rejected() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let build_request =
        |reason, packs| json!({"reason": reason, "packs": packs, "idempotencyKey": "key"});
    shop.post_stock_change(product_id, build_request("restock", 5))
        .await
        .expect_success();

    for request in [build_request("restock", 6), build_request("spoilage", 5)] {
        let response = shop.post_stock_change(product_id, request).await;

        response.assert_error(409, "alreadySaved");
        assert_eq!(shop.get_stock(product_id).await, 15);
    }
}

#[tokio::test]
async fn history_shows_the_note() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let request = json!({"reason": "spoilage", "packs": 2, "note": " Damp sack "});

    shop.post_stock_change(product_id, request)
        .await
        .expect_success();

    let changes = shop.list_stock_changes(product_id).await;
    assert_eq!(changes[0]["note"], "Damp sack");
}

#[tokio::test]
async fn history_links_a_sale_to_its_order() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let order_id = shop.place_confirmed_order(&[(product_id, 2)]).await;

    let changes = shop.list_stock_changes(product_id).await;
    assert_fields(&changes[0], json!({"orderId": order_id, "orderNo": 1001}));
}

#[tokio::test]
async fn history_records_each_change_with_its_balance() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_confirmed_order(&[(product_id, 2)]).await;
    shop.update_product(
        product_id,
        json!({"stockPacks": 5, "expectedStockPacks": 8}),
    )
    .await;
    shop.transition_order(order_id, &["Cancelled"]).await;

    let changes = shop.list_stock_changes(product_id).await;

    assert_eq!(
        collect_field(&changes, "reason"),
        json!([
            "orderCancelled",
            "stockCount",
            "orderConfirmed",
            "openingBalance"
        ])
    );
    assert_eq!(
        collect_field(&changes, "deltaPacks"),
        json!([2, -3, -2, 10])
    );
    assert_eq!(
        collect_field(&changes, "balancePacks"),
        json!([7, 5, 8, 10])
    );
}

#[tokio::test]
async fn history_is_paged_latest_first() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_confirmed_order(&[(product_id, 1)]).await;
    shop.place_confirmed_order(&[(product_id, 1)]).await;
    let path = format!("/products/{product_id}/stock-changes?limit=2");

    let pages = shop.api.get_all_pages(&path).await;

    let balances: Value = pages
        .iter()
        .map(|page| collect_field(&page["items"], "balancePacks"))
        .collect();
    assert_eq!(balances, json!([[8, 9], [10]]));
}

#[tokio::test]
async fn ledger_sums_to_the_stock_after_concurrent_changes() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let reasons = ["restock", "stockCount", "spoilage"].into_iter().cycle();
    let requests = (1..=30)
        .zip(reasons)
        .map(|(packs, reason)| json!({"reason": reason, "packs": packs}));

    join_all(requests.map(|request| shop.post_stock_change(product_id, request))).await;

    let changes = shop.list_stock_changes(product_id).await;
    assert_eq!(
        sum_field(&changes, "deltaPacks"),
        shop.get_stock(product_id).await
    );
}
