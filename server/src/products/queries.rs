use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{CreateProductRequest, Product, UpdateProductRequest};
use crate::error::{ApiError, ApiResult};

/// Returns the shop's products by name, or only `product_id` if it is given.
pub async fn list_products(
    executor: impl PgExecutor<'_>,
    shop_id: Uuid,
    product_id: Option<Uuid>,
) -> sqlx::Result<Vec<Product>> {
    sqlx::query_as!(
        Product,
        r#"
        SELECT id, name, description, category AS "category: _", unit AS "unit: _", pack_size,
            price_minor, stock_packs, low_stock_threshold, visible, archived, updated_at,
            ARRAY(
                SELECT url FROM product_images
                WHERE product_id = products.id
                ORDER BY position
            ) AS "image_urls!",
            (
                SELECT thumbnail_url FROM product_images
                WHERE product_id = products.id
                ORDER BY position
                LIMIT 1
            ) AS thumbnail_url,
            CASE WHEN stock_packs <= low_stock_threshold AND NOT archived THEN (
                SELECT stock_packs::bigint * 30 / -sum(delta_packs)
                FROM stock_changes
                WHERE product_id = products.id
                    AND order_id IS NOT NULL
                    AND created_at > now() - interval '30 days'
                HAVING sum(delta_packs) < 0
            ) END AS stock_days_left
        FROM products
        WHERE shop_id = $1 AND ($2::uuid IS NULL OR id = $2)
        ORDER BY name COLLATE "und-x-icu"
        "#,
        shop_id,
        product_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn get_product(
    executor: impl PgExecutor<'_>,
    shop_id: Uuid,
    product_id: Uuid,
) -> ApiResult<Product> {
    let mut products = list_products(executor, shop_id, Some(product_id)).await?;
    products.pop().ok_or(ApiError::NotFound("product"))
}

/// Locks the product against other writers and returns its stock in packs.
pub async fn lock_product(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
) -> ApiResult<i32> {
    sqlx::query_scalar!(
        r#"
        SELECT stock_packs
        FROM products
        WHERE shop_id = $1 AND id = $2
        FOR NO KEY UPDATE
        "#,
        shop_id,
        product_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("product"))
}

pub async fn find_id_by_idempotency_key(
    connection: &mut PgConnection,
    shop_id: Uuid,
    idempotency_key: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM products
        WHERE shop_id = $1 AND idempotency_key = $2
        "#,
        shop_id,
        idempotency_key,
    )
    .fetch_optional(connection)
    .await
}

/// Inserts the product with no stock. The opening balance goes through the ledger.
pub async fn insert_product(
    connection: &mut PgConnection,
    shop_id: Uuid,
    request: &CreateProductRequest,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        r#"
        INSERT INTO products (
            shop_id, name, description, category, unit, pack_size, price_minor,
            low_stock_threshold, visible, idempotency_key
        )
        SELECT id, $2, $3, $4, $5, $6, $7, coalesce($8, default_low_stock), $9, $10
        FROM shops
        WHERE id = $1
        RETURNING id
        "#,
        shop_id,
        request.name,
        request.description,
        request.category as _,
        request.unit as _,
        request.pack_size,
        request.price_minor,
        request.low_stock_threshold,
        request.visible.unwrap_or(true),
        request.idempotency_key,
    )
    .fetch_one(connection)
    .await
}

/// Updates every field of `request` but the stock, which goes through the ledger.
pub async fn update_product(
    connection: &mut PgConnection,
    product_id: Uuid,
    request: &UpdateProductRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        UPDATE products
        SET name = coalesce($2, name),
            description = coalesce($3, description),
            category = coalesce($4, category),
            unit = coalesce($5, unit),
            pack_size = coalesce($6, pack_size),
            price_minor = coalesce($7, price_minor),
            low_stock_threshold = coalesce($8, low_stock_threshold),
            visible = coalesce($9, visible) AND NOT coalesce($10, archived),
            archived = coalesce($10, archived),
            updated_at = now()
        WHERE id = $1
        "#,
        product_id,
        request.name,
        request.description,
        request.category as _,
        request.unit as _,
        request.pack_size,
        request.price_minor,
        request.low_stock_threshold,
        request.visible,
        request.archived,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_product(connection: &mut PgConnection, product_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        DELETE FROM products
        WHERE id = $1
        "#,
        product_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
