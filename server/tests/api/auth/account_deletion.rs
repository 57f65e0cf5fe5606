use reqwest::Method;
use serde_json::json;

use crate::support::{EMAIL, PASSWORD, TestApp, TestResponse, TestShop};

async fn delete_account(shop: &TestShop, password: &str) -> TestResponse {
    let request = shop.api.build_request(Method::DELETE, "/auth/account");
    TestResponse::fetch(request.json(&json!({"password": password}))).await
}

/// Returns the name and row count of each table that has rows.
async fn list_nonempty_tables(app: &TestApp) -> Vec<(String, i64)> {
    let tables: Vec<String> = sqlx::query_scalar(
        r#"
        SELECT tablename::text
        FROM pg_tables
        WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations'
        "#,
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();

    let mut row_counts = Vec::new();
    for table in tables {
        let row_count = app.count_rows(&table).await;
        if row_count > 0 {
            row_counts.push((table, row_count));
        }
    }
    row_counts
}

#[tokio::test]
async fn nothing_of_a_deleted_account_remains() {
    let shop = TestShop::spawn().await;
    shop.create_all_records().await;
    shop.app
        .request_password_reset(EMAIL)
        .await
        .expect_success();
    let device = json!({"token": "installation-1", "platform": "ios"});
    shop.api.post("/devices", device).await.expect_success();

    delete_account(&shop, PASSWORD).await.expect_success();

    // The client address's two counters do not belong to the account.
    assert_eq!(
        list_nonempty_tables(&shop.app).await,
        [("throttle_counters".to_owned(), 2)]
    );
    assert_eq!(shop.count_image_files(), 0);
}

#[tokio::test]
async fn another_shop_is_unaffected() {
    let shop = TestShop::spawn().await;
    let other_shop = shop.create_other_shop().await;
    other_shop.create_all_records().await;
    let dashboard = other_shop.api.get_json("/dashboard").await;

    delete_account(&shop, PASSWORD).await.expect_success();

    assert_eq!(other_shop.api.get_json("/dashboard").await, dashboard);
    assert_eq!(other_shop.count_image_files(), 2);
}

#[tokio::test]
async fn deletion_closes_the_sockets() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;

    delete_account(&shop, PASSWORD).await.expect_success();

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn wrong_password_deletes_nothing() {
    let shop = TestShop::spawn().await;

    let response = delete_account(&shop, "wrong").await;

    response.assert_invalid_field("password");
    assert_eq!(shop.api.get("/shop").await.status, 200);
}

#[tokio::test]
async fn deletion_waits_for_a_payment_in_progress() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let mut transaction = shop.app.pool.begin().await.unwrap();
    shop.insert_storefront_payment(&mut *transaction, order_id, 500)
        .await
        .unwrap();

    let (response, ()) = tokio::join!(delete_account(&shop, PASSWORD), async {
        shop.app.wait_for_blocked_query().await;
        transaction.commit().await.unwrap();
    });

    assert_eq!(response.status, 204);
    assert_eq!(shop.app.count_rows("payments").await, 0);
}
