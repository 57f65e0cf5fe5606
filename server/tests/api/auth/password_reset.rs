use anjeer_server::Job;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::{EMAIL, NEW_PASSWORD, TestApp, TestResponse, TestShop};

/// Requests a reset and returns the code in the mail.
async fn obtain_code(app: &TestApp) -> String {
    app.request_password_reset(EMAIL).await.expect_success();
    app.run_job(Job::SendMail).await;
    let message = app.smtp.receive_message().await;
    message.lines().find(|line| line.len() == 6).unwrap().into()
}

async fn post_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let request = json!({"email": email, "code": code, "newPassword": NEW_PASSWORD});
    app.api.post("/auth/password-reset/confirm", request).await
}

#[tokio::test]
async fn mailed_code_sets_the_new_password() {
    let shop = TestShop::spawn().await;
    let code = obtain_code(&shop.app).await;

    post_code(&shop.app, EMAIL, &code).await.expect_success();

    assert_eq!(shop.app.log_in(EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn spaces_in_the_code_are_ignored() {
    let shop = TestShop::spawn().await;
    let mut code = obtain_code(&shop.app).await;
    code.insert(3, ' ');

    assert_eq!(post_code(&shop.app, EMAIL, &code).await.status, 200);
}

#[tokio::test]
async fn reset_replaces_all_sessions_with_a_new_one() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;
    let code = obtain_code(&shop.app).await;

    let response = post_code(&shop.app, EMAIL, &code).await;

    let new_client = shop.app.create_client(response);
    assert_eq!(new_client.get("/shop").await.status, 200);
    assert_eq!(shop.api.get("/shop").await.status, 401);
    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn code_works_once_even_in_parallel() {
    let shop = TestShop::spawn().await;
    let code = obtain_code(&shop.app).await;

    let responses = join_all((0..3).map(|_| post_code(&shop.app, EMAIL, &code))).await;

    let successes = responses.iter().filter(|response| response.is_success());
    assert_eq!(successes.count(), 1);
}

#[tokio::test]
async fn expired_code_is_rejected() {
    let shop = TestShop::spawn().await;
    let code = obtain_code(&shop.app).await;
    shop.app
        .execute_sql("UPDATE password_reset_codes SET expires_at = now()")
        .await;

    let response = post_code(&shop.app, EMAIL, &code).await;

    response.assert_invalid_field("code");
}

#[tokio::test]
async fn code_is_rejected_after_five_wrong_attempts() {
    let shop = TestShop::spawn().await;
    let code = obtain_code(&shop.app).await;
    join_all((0..5).map(|_| post_code(&shop.app, EMAIL, "wrong"))).await;

    let response = post_code(&shop.app, EMAIL, &code).await;

    response.assert_invalid_field("code");
}

#[tokio::test]
async fn code_does_not_work_for_another_account() {
    let shop = TestShop::spawn().await;
    shop.app.register_vendor("other@example.com").await;
    let code = obtain_code(&shop.app).await;

    let response = post_code(&shop.app, "other@example.com", &code).await;

    response.assert_invalid_field("code");
}

#[tokio::test]
async fn reset_clears_the_sign_in_throttle() {
    let shop = TestShop::spawn().await;
    join_all((0..11).map(|_| shop.app.log_in(EMAIL, "wrong"))).await;
    let code = obtain_code(&shop.app).await;

    post_code(&shop.app, EMAIL, &code).await.expect_success();

    assert_eq!(shop.app.log_in(EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn request_for_an_unknown_address_succeeds_without_mail() {
    let app = TestApp::spawn().await;

    let response = app.request_password_reset(EMAIL).await;

    assert_eq!(response.status, 204);
    assert!(app.flush_mail().await.is_empty());
}

#[tokio::test]
async fn requests_for_one_address_are_throttled() {
    let app = TestApp::spawn().await;
    join_all((0..10).map(|_| app.request_password_reset(EMAIL))).await;

    let response = app.request_password_reset(EMAIL).await;

    response.assert_error(429, "tooManyAttempts");
}

#[tokio::test]
async fn reset_is_unavailable_without_an_smtp_server() {
    let app = TestApp::spawn_with_config(|config| config.smtp_url = None).await;

    let response = app.request_password_reset(EMAIL).await;

    response.assert_error(409, "mailUnavailable");
}
