use anjeer_server::Job;

use super::{app::TestApp, polling::wait_until};

impl TestApp {
    /// Queues `mail_count` mails to each vendor. `lifetime` is a PostgreSQL interval.
    pub async fn enqueue_mail(&self, mail_count: i32, lifetime: &str) {
        sqlx::query(
            r#"
            INSERT INTO mail_queue (vendor_id, subject, body, expires_at)
            SELECT id, 'Subject', 'Body', now() + $2::interval
            FROM vendors, generate_series(1, $1)
            "#,
        )
        .bind(mail_count)
        .bind(lifetime)
        .execute(&self.pool)
        .await
        .unwrap();
    }

    /// Waits until the mail queue is empty and returns the messages that were sent.
    pub async fn flush_mail(&self) -> Vec<String> {
        self.run_job(Job::SendMail).await;
        wait_until(async || self.count_rows("mail_queue").await == 0).await;
        self.smtp.get_messages()
    }
}
