use futures_util::future::join_all;

use crate::support::{EMAIL, PASSWORD, TestApp, TestResponse};

#[tokio::test]
async fn account_is_throttled_after_ten_failed_logins() {
    let app = TestApp::spawn().await;
    app.register_vendor(EMAIL).await;
    send_wrong_passwords(&app, 10).await;

    let response = app.log_in(EMAIL, PASSWORD).await;

    response.assert_error(429, "tooManyAttempts");
}

#[tokio::test]
async fn parallel_guesses_cannot_exceed_the_limit() {
    let app = TestApp::spawn().await;

    let responses = send_wrong_passwords(&app, 25).await;

    let verified_guesses = responses.iter().filter(|response| response.status == 401);
    assert_eq!(verified_guesses.count(), 10);
}

#[tokio::test]
async fn throttled_account_does_not_affect_another() {
    let app = TestApp::spawn().await;
    app.register_vendor("other@example.com").await;
    send_wrong_passwords(&app, 11).await;

    let response = app.log_in("other@example.com", PASSWORD).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn throttle_ends_with_its_window() {
    let app = TestApp::spawn().await;
    app.register_vendor(EMAIL).await;
    send_wrong_passwords(&app, 11).await;

    app.execute_sql("UPDATE throttle_counters SET expires_at = now()")
        .await;

    assert_eq!(app.log_in(EMAIL, PASSWORD).await.status, 200);
}

#[tokio::test]
async fn successful_logins_are_not_throttled() {
    let app = TestApp::spawn().await;
    app.register_vendor(EMAIL).await;

    for _ in 0..11 {
        assert_eq!(app.log_in(EMAIL, PASSWORD).await.status, 200);
    }
}

#[tokio::test]
async fn address_is_throttled_after_100_failures_across_accounts() {
    let app = TestApp::spawn().await;
    for index in 0..100 {
        let response = app.log_in(&format!("{index}@example.com"), "wrong").await;
        assert_eq!(response.status, 401);
    }

    let response = app.log_in(EMAIL, PASSWORD).await;

    response.assert_error(429, "tooManyAttempts");
}

async fn send_wrong_passwords(app: &TestApp, attempt_count: usize) -> Vec<TestResponse> {
    join_all((0..attempt_count).map(|_| app.log_in(EMAIL, "wrong"))).await
}
