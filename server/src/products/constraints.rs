//! Rules that span several rows of a catalogue. Their results hold only under `lock_catalogue`.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const MAX_PRODUCTS_PER_SHOP: i64 = 2000;

/// Serializes the shop's catalogue edits with each other and with its order inserts.
pub async fn lock_catalogue(connection: &mut PgConnection, shop_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        SELECT id
        FROM shops
        WHERE id = $1
        FOR NO KEY UPDATE
        "#,
        shop_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

pub async fn check_product_limit(connection: &mut PgConnection, shop_id: Uuid) -> ApiResult<()> {
    let product_count = sqlx::query_scalar!(
        r#"
        SELECT count(*) AS "count!"
        FROM products
        WHERE shop_id = $1
        "#,
        shop_id,
    )
    .fetch_one(connection)
    .await?;

    if product_count >= MAX_PRODUCTS_PER_SHOP {
        return Err(ApiError::ProductLimitReached {
            limit: MAX_PRODUCTS_PER_SHOP,
        });
    }
    Ok(())
}

/// Fails when a product other than `renamed_product_id` has `name`.
pub async fn check_name_available(
    connection: &mut PgConnection,
    shop_id: Uuid,
    name: &str,
    renamed_product_id: Option<Uuid>,
) -> ApiResult<()> {
    let duplicate = sqlx::query!(
        r#"
        SELECT id, archived
        FROM products
        WHERE shop_id = $1
            AND normalize_name(name) = normalize_name($2)
            AND id IS DISTINCT FROM $3
        "#,
        shop_id,
        name,
        renamed_product_id,
    )
    .fetch_optional(connection)
    .await?;

    match duplicate {
        Some(product) if product.archived => Err(ApiError::ArchivedName {
            product_id: product.id,
        }),
        Some(_) => Err(ApiError::DuplicateName),
        None => Ok(()),
    }
}

pub async fn is_on_open_order(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"
        SELECT EXISTS (
            SELECT FROM orders
            WHERE shop_id = $1
                AND status IN ('Pending', 'Confirmed')
                AND items @> jsonb_build_array(jsonb_build_object('productId', $2::uuid))
        ) AS "exists!"
        "#,
        shop_id,
        product_id,
    )
    .fetch_one(connection)
    .await
}
