use serde_json::{Value, json};

use crate::support::{TestShop, assert_fields, collect_field};

#[tokio::test]
async fn threads_are_paged_unread_first_then_newest_first() {
    let (shop, unread_id) = TestShop::spawn_with_thread().await;
    shop.insert_customer_message(unread_id, "Hello").await;
    let older_id = shop.insert_thread().await;
    let newer_id = shop.insert_thread().await;

    let pages = shop.api.get_all_pages("/threads?limit=1").await;

    let ids: Value = pages
        .iter()
        .map(|page| collect_field(&page["items"], "id"))
        .collect();
    assert_eq!(ids, json!([[unread_id], [newer_id], [older_id]]));
}

#[tokio::test]
async fn status_and_order_filter_the_list() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let thread_id = shop.insert_thread().await;
    shop.insert_thread().await;
    let changes = json!({"status": "Resolved", "orderId": order_id});
    shop.patch_thread(thread_id, changes).await.expect_success();

    for query in ["status=Resolved", &format!("orderId={order_id}")] {
        let page = shop.api.get_json(&format!("/threads?{query}")).await;

        assert_eq!(collect_field(&page["items"], "id"), json!([thread_id]));
    }
}

#[tokio::test]
async fn vendor_can_start_a_thread_about_an_order() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let request = json!({"customerName": "Meera Nair", "orderId": order_id});

    let response = shop.api.post("/threads", request.clone()).await;

    assert_fields(&response.body, request);
}

#[tokio::test]
async fn resolving_keeps_the_linked_order() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let thread_id = shop.insert_thread().await;
    shop.patch_thread(thread_id, json!({"orderId": order_id}))
        .await
        .expect_success();

    let response = shop
        .patch_thread(thread_id, json!({"status": "Resolved"}))
        .await;

    assert_fields(
        &response.body,
        json!({"status": "Resolved", "orderId": order_id}),
    );
}

#[tokio::test]
async fn null_order_id_removes_the_link() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let thread_id = shop.insert_thread().await;
    shop.patch_thread(thread_id, json!({"orderId": order_id}))
        .await
        .expect_success();

    let response = shop.patch_thread(thread_id, json!({"orderId": null})).await;

    assert_fields(&response.body, json!({"orderId": null}));
}

#[tokio::test]
async fn order_of_another_shop_cannot_be_linked() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let other_shop = shop.create_other_shop().await;
    let thread_id = other_shop.insert_thread().await;

    let response = other_shop
        .patch_thread(thread_id, json!({"orderId": order_id}))
        .await;

    response.assert_error(404, "notFound");
}

#[tokio::test]
async fn dashboard_counts_unread_threads_not_messages() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;
    shop.insert_thread().await;
    shop.insert_customer_message(thread_id, "Hello").await;
    shop.insert_customer_message(thread_id, "Anyone?").await;

    let dashboard = shop.api.get_json("/dashboard").await;

    assert_eq!(dashboard["unreadThreadCount"], 1);
}
