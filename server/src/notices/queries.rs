use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::Notice;
use crate::{
    error::{ApiError, ApiResult},
    http::pagination::TimeCursor,
};

pub async fn list_notices(
    pool: &PgPool,
    shop_id: Uuid,
    cursor: &TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Notice>> {
    sqlx::query_as!(
        Notice,
        r#"
        SELECT id, type AS "notice_type: _", ref_id, text, detail, amount_minor, read, created_at
        FROM notices
        WHERE shop_id = $1 AND (created_at, id) < ($2, $3)
        ORDER BY created_at DESC, id DESC
        LIMIT $4
        "#,
        shop_id,
        cursor.timestamp,
        cursor.id,
        row_limit,
    )
    .fetch_all(pool)
    .await
}

pub async fn mark_read(
    connection: &mut PgConnection,
    shop_id: Uuid,
    notice_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        r#"
        UPDATE notices
        SET read = true
        WHERE shop_id = $1 AND id = $2
        RETURNING id
        "#,
        shop_id,
        notice_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("notification"))?;
    Ok(())
}

pub async fn mark_all_read(connection: &mut PgConnection, shop_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        UPDATE notices
        SET read = true
        WHERE shop_id = $1 AND NOT read
        "#,
        shop_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
