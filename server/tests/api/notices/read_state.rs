use serde_json::json;

use crate::support::{TestShop, collect_field, parse_id};

async fn create_two_notices(shop: &TestShop) {
    let product_id = shop.create_product(json!({})).await;
    shop.place_order(&[(product_id, 1)]).await;
    shop.place_order(&[(product_id, 1)]).await;
}

#[tokio::test]
async fn one_notice_can_be_marked_read() {
    let shop = TestShop::spawn().await;
    create_two_notices(&shop).await;
    let notice_id = parse_id(&shop.list_notices("newOrder").await[0]);
    let path = format!("/notices/{notice_id}/read");

    shop.api.post(&path, json!({})).await.expect_success();

    let page = shop.api.get_json("/notices").await;
    assert_eq!(collect_field(&page["items"], "read"), json!([true, false]));
}

#[tokio::test]
async fn marking_all_read_clears_the_dashboard_count() {
    let shop = TestShop::spawn().await;
    create_two_notices(&shop).await;
    assert_eq!(
        shop.api.get_json("/dashboard").await["unreadNoticeCount"],
        2
    );

    shop.api
        .post("/notices/read", json!({}))
        .await
        .expect_success();

    assert_eq!(
        shop.api.get_json("/dashboard").await["unreadNoticeCount"],
        0
    );
}

#[tokio::test]
async fn marking_all_read_publishes_one_event_without_a_notice() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;
    create_two_notices(&shop).await;
    shop.drain_events(&mut socket).await;

    shop.api
        .post("/notices/read", json!({}))
        .await
        .expect_success();

    let events = shop.drain_events(&mut socket).await;
    assert_eq!(collect_field(&events, "type"), json!(["notice"]));
    assert!(events[0]["notice"].is_null());
}
