use serde_json::json;

use crate::support::{ApiClient, EMAIL, NEW_PASSWORD, PASSWORD, TestResponse, TestShop};

async fn post_password(
    api: &ApiClient,
    current_password: &str,
    new_password: &str,
) -> TestResponse {
    let request = json!({"currentPassword": current_password, "newPassword": new_password});
    api.post("/auth/password", request).await
}

#[tokio::test]
async fn new_password_replaces_the_old_one() {
    let shop = TestShop::spawn().await;

    post_password(&shop.api, PASSWORD, NEW_PASSWORD)
        .await
        .expect_success();

    assert_eq!(shop.app.log_in(EMAIL, PASSWORD).await.status, 401);
    assert_eq!(shop.app.log_in(EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn wrong_current_password_is_a_field_error() {
    let shop = TestShop::spawn().await;

    let response = post_password(&shop.api, "wrong", NEW_PASSWORD).await;

    response.assert_invalid_field("currentPassword");
}

#[tokio::test]
async fn short_new_password_is_a_field_error() {
    let shop = TestShop::spawn().await;

    let response = post_password(&shop.api, PASSWORD, "short").await;

    response.assert_invalid_field("newPassword");
}

#[tokio::test]
async fn only_the_other_sessions_end() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;
    let second_client = shop
        .app
        .create_client(shop.app.log_in(EMAIL, PASSWORD).await);

    post_password(&second_client, PASSWORD, NEW_PASSWORD)
        .await
        .expect_success();

    assert_eq!(socket.receive_close_code().await, 4401);
    assert_eq!(shop.api.get("/shop").await.status, 401);
    assert_eq!(second_client.get("/shop").await.status, 200);
}
