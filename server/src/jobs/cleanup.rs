use std::{
    collections::HashSet,
    time::{Duration, SystemTime},
};

use chrono::Utc;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{auth::SESSION_IDLE_TIMEOUT, state::AppState};

/// An upload writes its files before its row, so a recent file may be about to get one.
const MIN_ORPHAN_AGE: Duration = Duration::from_secs(24 * 60 * 60);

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

/// Deletes the files that a crash or a failed deletion left without a row.
pub async fn delete_orphaned_images(state: &AppState) -> anyhow::Result<()> {
    let storage = &state.image_storage;
    let files = storage
        .list_files_before(SystemTime::now() - MIN_ORPHAN_AGE)
        .await?;
    let image_ids = sqlx::query_scalar!("SELECT id FROM product_images")
        .fetch_all(&state.pool)
        .await?;
    let image_ids: HashSet<Uuid> = image_ids.into_iter().collect();

    for file in files {
        if !image_ids.contains(&file.image_id) {
            storage.delete_file(&file.file_name).await;
        }
    }
    Ok(())
}
