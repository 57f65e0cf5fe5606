use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::ImageFile;

pub async fn list_image_ids(
    connection: &mut PgConnection,
    product_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM product_images
        WHERE product_id = $1
        "#,
        product_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns the thumbnail URL of each product's cover, by product id.
pub async fn load_thumbnail_urls(
    connection: &mut PgConnection,
    product_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, String>> {
    let covers = sqlx::query!(
        r#"
        SELECT DISTINCT ON (product_id) product_id, thumbnail_url
        FROM product_images
        WHERE product_id = ANY($1)
        ORDER BY product_id, position
        "#,
        product_ids,
    )
    .map(|row| (row.product_id, row.thumbnail_url))
    .fetch_all(connection)
    .await?;
    Ok(covers.into_iter().collect())
}

pub async fn is_idempotency_key_used(
    connection: &mut PgConnection,
    product_id: Uuid,
    idempotency_key: Option<&str>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"
        SELECT EXISTS (
            SELECT FROM product_images
            WHERE product_id = $1 AND idempotency_key = $2
        ) AS "exists!"
        "#,
        product_id,
        idempotency_key,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_image(
    connection: &mut PgConnection,
    product_id: Uuid,
    image_id: Uuid,
    idempotency_key: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        INSERT INTO product_images (product_id, id, url, thumbnail_url, idempotency_key, position)
        SELECT $1, $2, $3, $4, $5, coalesce(max(position), 0) + 1
        FROM product_images
        WHERE product_id = $1
        "#,
        product_id,
        image_id,
        ImageFile::FullSize(image_id).to_url(),
        ImageFile::Thumbnail(image_id).to_url(),
        idempotency_key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_positions(
    connection: &mut PgConnection,
    product_id: Uuid,
    image_urls: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        UPDATE product_images
        SET position = array_position($2, url)
        WHERE product_id = $1
        "#,
        product_id,
        image_urls,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_image(
    connection: &mut PgConnection,
    product_id: Uuid,
    image_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        DELETE FROM product_images
        WHERE product_id = $1 AND id = $2
        "#,
        product_id,
        image_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
