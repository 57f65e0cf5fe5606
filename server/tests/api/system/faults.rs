use std::fs;

use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestShop, build_png, wait_until};

/// Publishes more data than the channel and the TCP buffers of a stalled socket can hold.
const PUBLISH_LARGE_NOTICES: &str = r#"
    INSERT INTO notices (shop_id, type, ref_id, text, detail)
    SELECT id, 'inquiry', id, 'Question', repeat('x', 7000)
    FROM shops, generate_series(1, 3000)
"#;

/// Retries on 503, as the app's outbox does, until the server acknowledges the transition.
async fn confirm_with_retries(shop: &TestShop, order_id: Uuid) {
    wait_until(async || {
        let response = shop.post_status(order_id, "Confirmed").await;
        if !matches!(response.status, 200 | 503) {
            response.assert_error(409, "statusAlreadyReached");
        }
        response.status != 503
    })
    .await;
}

#[tokio::test]
async fn confirmations_take_effect_once_while_connections_are_terminated() {
    let shop = TestShop::spawn().await;
    let product_id = shop.create_product(json!({"stockPacks": 100})).await;
    let lines = [(product_id, 1)];
    let order_ids = join_all((0..60).map(|_| shop.place_order(&lines))).await;

    for batch in order_ids.chunks(12) {
        let confirmations = join_all(batch.iter().map(|id| confirm_with_retries(&shop, *id)));
        tokio::join!(confirmations, shop.app.database.terminate_connections());
    }

    let stock_packs: i32 = sqlx::query_scalar("SELECT stock_packs FROM products")
        .fetch_one(&shop.app.pool)
        .await
        .unwrap();
    assert_eq!(stock_packs, 40);
    shop.app.assert_invariants().await;
}

#[tokio::test]
async fn live_events_resume_after_a_database_outage() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;
    let database = &shop.app.database;
    database.set_connections_allowed(false).await;
    database.terminate_connections().await;
    // As many requests as the pool has connections, so that it discards all the dead ones.
    for response in join_all((0..5).map(|_| shop.api.get("/orders"))).await {
        response.assert_error(503, "serviceUnavailable");
    }

    database.set_connections_allowed(true).await;

    assert_eq!(socket.receive_event().await, json!({"type": "resync"}));
    let product_id = shop.create_product(json!({})).await;
    assert_eq!(socket.receive_event().await["id"], json!(product_id));
}

#[tokio::test]
async fn upload_fails_cleanly_until_the_image_directory_is_writable() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    // Removing the directory, unlike removing its write permission, also stops root.
    fs::remove_dir(&shop.app.image_directory).unwrap();

    let response = shop.post_image(product_id, build_png(8, 8)).await;
    fs::create_dir(&shop.app.image_directory).unwrap();
    let url = shop.add_image(product_id).await;

    response.assert_error(507, "imageStorageUnavailable");
    assert_eq!(
        shop.get_product(product_id).await["imageUrls"],
        json!([url])
    );
}

#[tokio::test]
async fn stalled_socket_does_not_block_another() {
    let shop = TestShop::spawn().await;
    let _stalled_socket = shop.open_socket().await;
    let mut socket = shop.open_socket().await;

    shop.app.execute_sql(PUBLISH_LARGE_NOTICES).await;
    let product_id = shop.create_product(json!({})).await;

    assert_eq!(
        socket.wait_for_event("product").await["id"],
        json!(product_id)
    );
}
