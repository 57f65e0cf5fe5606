use sqlx::PgPool;
use uuid::Uuid;

use super::model::Notice;
use crate::http::pagination::TimeCursor;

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
