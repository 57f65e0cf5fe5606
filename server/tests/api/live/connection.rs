use std::time::Duration;

use serde_json::json;

use crate::support::{EMAIL, TestApp, TestShop, TestSocket, advance_clock};

const PING_INTERVAL: Duration = Duration::from_secs(30);

#[tokio::test]
async fn client_that_only_answers_protocol_pings_stays_connected() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;

    for _ in 0..10 {
        advance_clock(PING_INTERVAL).await;
        assert!(socket.receive_message().await.is_ping());
        socket.flush_pong().await;
    }

    let product_id = shop.create_product(json!({})).await;
    assert_eq!(socket.receive_event().await["id"], json!(product_id));
}

#[tokio::test]
async fn client_that_misses_two_pings_is_disconnected() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;

    for _ in 0..3 {
        advance_clock(PING_INTERVAL).await;
    }

    socket.assert_disconnected().await;
}

#[tokio::test]
async fn client_that_sends_no_token_is_disconnected() {
    let app = TestApp::spawn().await;
    let mut socket = TestSocket::connect_without_token(app.address).await;

    advance_clock(Duration::from_secs(5)).await;

    assert_eq!(socket.receive_close_code().await, 4408);
}

#[tokio::test]
async fn ping_is_answered_with_pong() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;

    socket.send_json(json!({"type": "ping"})).await;

    assert_eq!(socket.receive_event().await, json!({"type": "pong"}));
}

#[tokio::test]
async fn invalid_token_closes_the_socket() {
    let app = TestApp::spawn().await;

    let mut socket = TestSocket::connect(app.address, Some("invalid")).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn missing_shop_closes_the_socket() {
    let app = TestApp::spawn().await;
    let api = app.register_vendor(EMAIL).await;

    let mut socket = TestSocket::connect(app.address, api.token.as_deref()).await;

    assert_eq!(socket.receive_close_code().await, 4404);
}

#[tokio::test]
async fn logout_closes_the_socket() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;

    shop.api
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn message_over_4_kib_closes_the_socket() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;

    socket
        .send_json(json!({"type": "ping", "padding": "x".repeat(4096)}))
        .await;

    socket.assert_disconnected().await;
}
