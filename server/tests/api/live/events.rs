use serde_json::json;

use crate::support::TestShop;

#[tokio::test]
async fn storefront_order_publishes_an_order_event() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut socket = shop.open_socket().await;

    let order_id = shop.place_order(&[(product_id, 2)]).await;

    assert_eq!(socket.wait_for_event("order").await["id"], json!(order_id));
}

#[tokio::test]
async fn notice_event_carries_the_new_notice() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut socket = shop.open_socket().await;

    shop.place_order(&[(product_id, 2)]).await;

    let notices = shop.list_notices("newOrder").await;
    assert_eq!(socket.wait_for_event("notice").await["notice"], notices[0]);
}

#[tokio::test]
async fn confirmation_publishes_product_and_order_events() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut socket = shop.open_socket().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    socket.wait_for_event("order").await;

    shop.transition_order(order_id, &["Confirmed"]).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"type": "product", "id": product_id})
    );
    assert_eq!(
        socket.receive_event().await,
        json!({"type": "order", "id": order_id})
    );
}

#[tokio::test]
async fn events_resume_with_a_resync_after_the_listener_is_disconnected() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;
    let terminate_listener = r#"
        SELECT pg_terminate_backend(pid)
        FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%'
    "#;

    shop.app.execute_sql(terminate_listener).await;

    assert_eq!(socket.receive_event().await, json!({"type": "resync"}));
    let product_id = shop.create_product(json!({})).await;
    assert_eq!(socket.receive_event().await["id"], json!(product_id));
}
