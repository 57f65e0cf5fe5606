use chrono::Utc;
use sqlx::PgPool;

use crate::auth::SESSION_IDLE_TIMEOUT;

pub async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        WITH expired_codes AS (DELETE FROM password_reset_codes WHERE expires_at <= now()),
            expired_counters AS (DELETE FROM throttle_counters WHERE expires_at <= now()),
            expired_mail AS (DELETE FROM mail_queue WHERE expires_at <= now())
        DELETE FROM sessions
        WHERE last_used_at <= $1
        "#,
        Utc::now() - SESSION_IDLE_TIMEOUT,
    )
    .execute(pool)
    .await?;
    Ok(())
}
