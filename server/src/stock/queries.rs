use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{StockChange, StockReason};

/// A manual change as the vendor entered it.
pub struct SavedAdjustment {
    pub reason: StockReason,
    pub packs: i32,
}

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

pub async fn find_adjustment(
    connection: &mut PgConnection,
    product_id: Uuid,
    idempotency_key: Option<&str>,
) -> sqlx::Result<Option<SavedAdjustment>> {
    sqlx::query_as!(
        SavedAdjustment,
        r#"
        SELECT reason AS "reason: _",
            CASE reason WHEN 'stockCount' THEN balance_packs ELSE abs(delta_packs) END AS "packs!"
        FROM stock_changes
        WHERE product_id = $1 AND idempotency_key = $2
        "#,
        product_id,
        idempotency_key,
    )
    .fetch_optional(connection)
    .await
}
