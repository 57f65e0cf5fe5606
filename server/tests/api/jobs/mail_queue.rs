use anjeer_server::Job;

use crate::support::{EMAIL, TestShop};

#[tokio::test]
async fn scheduler_sends_queued_mail_to_the_vendor() {
    let shop = TestShop::spawn().await;

    shop.app.enqueue_mail(1, "1 hour").await;

    let message = shop.app.smtp.receive_message().await;
    assert!(message.contains(&format!("To: {EMAIL}")), "{message}");
}

#[tokio::test]
async fn failed_mail_is_sent_when_its_retry_is_due() {
    let app = TestShop::spawn().await.app;
    app.smtp
        .reject_connection(app.enqueue_mail(1, "1 hour"))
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
    shop.app.enqueue_mail(1, "0 seconds").await;

    shop.app.run_job(Job::SendMail).await;

    assert!(shop.app.smtp.get_messages().is_empty());
}
