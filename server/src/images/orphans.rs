//! Tracks image files that no product refers to, so that a crash cannot leak them.

use sqlx::PgPool;
use uuid::Uuid;

use super::model::EncodedImage;
use crate::{error::ApiResult, state::AppState};

/// Writes the image's files and returns its id. It is an orphan until a product refers to it.
pub async fn store_orphan(state: &AppState, image: &EncodedImage) -> ApiResult<Uuid> {
    let image_id = sqlx::query_scalar!("INSERT INTO orphaned_images DEFAULT VALUES RETURNING id")
        .fetch_one(&state.pool)
        .await?;
    state.image_storage.write_image(image_id, image).await?;
    Ok(image_id)
}

/// Deletes the files of those of `image_ids` that are orphans.
/// Only logs a failure, because `delete_stale_orphans` tries again.
pub async fn delete_orphans(state: &AppState, image_ids: &[Uuid]) {
    for &image_id in image_ids {
        if let Err(error) = delete_orphan(state, image_id).await {
            tracing::warn!(%error, %image_id, "cannot delete image files");
        }
    }
}

pub async fn delete_stale_orphans(state: &AppState) -> sqlx::Result<()> {
    delete_orphans(state, &list_stale_orphans(&state.pool).await?).await;
    Ok(())
}

async fn delete_orphan(state: &AppState, image_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!("DELETE FROM orphaned_images WHERE id = $1", image_id)
        .execute(&mut *transaction)
        .await?;
    if result.rows_affected() > 0 {
        state.image_storage.delete_image(image_id).await?;
    }
    Ok(transaction.commit().await?)
}

/// A recent orphan may be an upload in progress.
async fn list_stale_orphans(pool: &PgPool) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM orphaned_images
        WHERE created_at < now() - interval '1 hour'
        "#,
    )
    .fetch_all(pool)
    .await
}
