use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::StockChange;

pub async fn list_stock_changes(
    pool: &PgPool,
    product_id: Uuid,
    before_sequence_no: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<StockChange>> {
    sqlx::query_as!(
        StockChange,
        r#"
        SELECT id, sequence_no, reason AS "reason: _", delta_packs, balance_packs, note, order_id,
            (SELECT order_no FROM orders WHERE orders.id = order_id), created_at
        FROM stock_changes
        WHERE product_id = $1 AND sequence_no < $2
        ORDER BY sequence_no DESC
        LIMIT $3
        "#,
        product_id,
        before_sequence_no,
        row_limit,
    )
    .fetch_all(pool)
    .await
}

pub async fn is_idempotency_key_used(
    connection: &mut PgConnection,
    product_id: Uuid,
    idempotency_key: Option<&str>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"
        SELECT EXISTS (
            SELECT FROM stock_changes
            WHERE product_id = $1 AND idempotency_key = $2
        ) AS "exists!"
        "#,
        product_id,
        idempotency_key,
    )
    .fetch_one(connection)
    .await
}
