use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

pub struct NewMail {
    pub vendor_id: Uuid,
    pub subject: String,
    pub body: String,
    /// When the content is stale and retries stop.
    pub expires_at: DateTime<Utc>,
}

pub struct QueuedMail {
    pub id: Uuid,
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

pub async fn enqueue_mail(connection: &mut PgConnection, mail: &NewMail) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        INSERT INTO mail_queue (vendor_id, subject, body, expires_at)
        VALUES ($1, $2, $3, $4)
        "#,
        mail.vendor_id,
        mail.subject,
        mail.body,
        mail.expires_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Claims a due mail by scheduling its retry, 1 to 64 minutes ahead. Until then no other server
/// takes it, and a crash during sending needs no recovery.
pub async fn claim_mail(pool: &PgPool) -> sqlx::Result<Option<QueuedMail>> {
    sqlx::query_as!(
        QueuedMail,
        r#"
        UPDATE mail_queue
        SET attempt_count = attempt_count + 1,
            next_attempt_at = now() + interval '1 minute' * 2 ^ least(attempt_count, 6)
        FROM vendors
        WHERE vendors.id = vendor_id AND mail_queue.id = (
            SELECT id
            FROM mail_queue
            WHERE next_attempt_at <= now() AND expires_at > now()
            ORDER BY next_attempt_at
            LIMIT 1
            FOR UPDATE SKIP LOCKED
        )
        RETURNING mail_queue.id, vendors.email AS recipient, subject, body
        "#,
    )
    .fetch_optional(pool)
    .await
}

pub async fn delete_mail(pool: &PgPool, mail_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        DELETE FROM mail_queue
        WHERE id = $1
        "#,
        mail_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}
