use serde_json::json;

use crate::support::{EMAIL, PASSWORD, TestApp, TestShop, assert_fields, build_credentials};

#[tokio::test]
async fn registration_returns_the_vendor() {
    let app = TestApp::spawn().await;
    let credentials = build_credentials(EMAIL, PASSWORD);

    let response = app.api.post("/auth/register", credentials).await;

    assert_eq!(response.status, 201);
    assert_fields(
        &response.body["vendor"],
        json!({"email": EMAIL, "displayName": "asha"}),
    );
}

#[tokio::test]
async fn registration_rejects_a_taken_email_in_any_case() {
    let app = TestApp::spawn().await;
    app.register_vendor(EMAIL).await;
    let credentials = build_credentials(" Asha@Example.com ", PASSWORD);

    let response = app.api.post("/auth/register", credentials).await;

    response.assert_error(409, "emailTaken");
    response.assert_field_error("email");
}

#[tokio::test]
async fn registration_rejects_invalid_credentials_by_field() {
    let app = TestApp::spawn().await;

    for (field, credentials) in [
        ("email", build_credentials("asha", PASSWORD)),
        ("email", build_credentials("as\0ha@example.com", PASSWORD)),
        ("password", build_credentials(EMAIL, &"x".repeat(7))),
        ("password", build_credentials(EMAIL, &"x".repeat(129))),
    ] {
        let response = app.api.post("/auth/register", credentials).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn login_ignores_case_and_spaces_in_the_email() {
    let shop = TestShop::spawn().await;

    let response = shop.app.log_in(" ASHA@example.com ", PASSWORD).await;

    let api = shop.app.create_client(response);
    assert_eq!(api.get_json("/shop").await["id"], json!(shop.id));
}

#[tokio::test]
async fn login_rejects_a_wrong_password() {
    let app = TestApp::spawn().await;
    app.register_vendor(EMAIL).await;

    let response = app.log_in(EMAIL, "wrong").await;

    response.assert_error(401, "invalidCredentials");
    assert_eq!(response.body["message"], "Email or password is incorrect");
}

#[tokio::test]
async fn login_does_not_reveal_that_an_email_is_unknown() {
    let app = TestApp::spawn().await;

    let response = app.log_in(EMAIL, PASSWORD).await;

    response.assert_error(401, "invalidCredentials");
}

#[tokio::test]
async fn logout_ends_only_the_current_session() {
    let shop = TestShop::spawn().await;
    let second_client = shop
        .app
        .create_client(shop.app.log_in(EMAIL, PASSWORD).await);

    shop.api
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    assert_eq!(shop.api.get("/shop").await.status, 401);
    assert_eq!(second_client.get("/shop").await.status, 200);
}

#[tokio::test]
async fn request_without_a_token_is_unauthorized() {
    let app = TestApp::spawn().await;

    let response = app.api.get("/orders").await;

    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn session_expires_after_90_idle_days() {
    let shop = TestShop::spawn().await;

    backdate_sessions(&shop.app, 91).await;

    assert_eq!(shop.api.get("/shop").await.status, 401);
}

#[tokio::test]
async fn using_a_session_restarts_its_idle_timeout() {
    let shop = TestShop::spawn().await;
    backdate_sessions(&shop.app, 89).await;

    shop.api.get_json("/shop").await;
    backdate_sessions(&shop.app, 89).await;

    assert_eq!(shop.api.get("/shop").await.status, 200);
}

#[tokio::test]
async fn session_token_is_stored_as_its_sha256_hash() {
    let app = TestApp::spawn().await;
    let token = app.register_vendor(EMAIL).await.token.unwrap();

    let is_hashed: bool = sqlx::query_scalar("SELECT token_hash = sha256($1) FROM sessions")
        .bind(token.as_bytes())
        .fetch_one(&app.pool)
        .await
        .unwrap();

    assert!(is_hashed);
}

async fn backdate_sessions(app: &TestApp, day_count: i32) {
    sqlx::query("UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $1)")
        .bind(day_count)
        .execute(&app.pool)
        .await
        .unwrap();
}
