use std::time::Duration;

use serde_json::json;

use crate::support::{TestApp, TestShop, TestSocket, advance_clock};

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
