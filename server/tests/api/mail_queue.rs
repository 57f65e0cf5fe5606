use anjeer_server::Job;
use futures_util::future::join_all;

use crate::support::{EMAIL, TestApp, TestShop};

async fn enqueue_mail(app: &TestApp, mail_count: i32, lifetime: &str) {
    sqlx::query(
        r#"
        INSERT INTO mail_queue (vendor_id, subject, body, expires_at)
        SELECT id, 'Subject', 'Body', now() + $2::interval
        FROM vendors, generate_series(1, $1)
        "#,
    )
    .bind(mail_count)
    .bind(lifetime)
    .execute(&app.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn scheduler_sends_queued_mail_to_the_vendor() {
    let shop = TestShop::spawn().await;

    enqueue_mail(&shop.app, 1, "1 hour").await;

    let message = shop.app.smtp.receive_message().await;
    assert!(message.contains(&format!("To: {EMAIL}")), "{message}");
}

#[tokio::test]
async fn concurrent_jobs_send_each_mail_once() {
    let shop = TestShop::spawn().await;
    enqueue_mail(&shop.app, 20, "1 hour").await;

    join_all((0..4).map(|_| shop.app.run_job(Job::SendMail))).await;

    assert_eq!(shop.app.flush_mail().await.len(), 20);
}

#[tokio::test]
async fn failed_mail_is_sent_when_its_retry_is_due() {
    let app = TestShop::spawn().await.app;
    app.smtp
        .reject_connection(enqueue_mail(&app, 1, "1 hour"))
        .await;
    app.run_job(Job::SendMail).await;
    assert!(app.smtp.get_messages().is_empty());

    app.execute_sql("UPDATE mail_queue SET next_attempt_at = now()")
        .await;

    assert_eq!(app.flush_mail().await.len(), 1);
}

#[tokio::test]
async fn expired_mail_is_not_sent() {
    let shop = TestShop::spawn().await;
    enqueue_mail(&shop.app, 1, "0 seconds").await;

    shop.app.run_job(Job::SendMail).await;

    assert!(shop.app.smtp.get_messages().is_empty());
}
