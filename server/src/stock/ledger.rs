use sqlx::PgConnection;
use uuid::Uuid;

use super::model::NewStockChange;
use crate::error::{ApiError, ApiResult};

struct StockBalance {
    product_id: Uuid,
    product_name: String,
    stock_packs: i32,
}

/// Applies `change` to all of its products or to none, and records it in the ledger.
///
/// This is the only writer of `products.stock_packs`, so a product's ledger sums to its stock.
/// The caller has checked that the products belong to its shop.
pub async fn change_stock(connection: &mut PgConnection, change: &NewStockChange) -> ApiResult<()> {
    let (product_ids, deltas): (Vec<Uuid>, Vec<i32>) = change.deltas.iter().unzip();

    for balance in lock_balances(connection, &product_ids).await? {
        if balance.stock_packs + change.deltas[&balance.product_id] < 0 {
            return Err(ApiError::InsufficientStock {
                product_id: balance.product_id,
                product_name: balance.product_name,
            });
        }
    }

    sqlx::query!(
        r#"
        WITH updated AS (
            UPDATE products
            SET stock_packs = stock_packs + delta.packs, updated_at = now()
            FROM unnest($1::uuid[], $2::integer[]) AS delta (product_id, packs)
            WHERE products.id = delta.product_id
            RETURNING products.id, delta.packs, products.stock_packs
        )
        INSERT INTO stock_changes (
            product_id, delta_packs, balance_packs, reason,
            order_id, note, idempotency_key, created_at
        )
        SELECT id, packs, stock_packs, $3, $4, nullif($5, ''), $6, $7
        FROM updated
        "#,
        &product_ids,
        &deltas,
        change.reason as _,
        change.order_id,
        change.note,
        change.idempotency_key,
        change.occurred_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn lock_balances(
    connection: &mut PgConnection,
    product_ids: &[Uuid],
) -> sqlx::Result<Vec<StockBalance>> {
    // Lock in id order so that concurrent confirmations cannot deadlock.
    sqlx::query_as!(
        StockBalance,
        r#"
        SELECT id AS product_id, name AS product_name, stock_packs
        FROM products
        WHERE id = ANY($1)
        ORDER BY id
        FOR NO KEY UPDATE
        "#,
        product_ids,
    )
    .fetch_all(connection)
    .await
}
