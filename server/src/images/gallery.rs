//! Edits of a product's image list. Each runs inside the caller's shop transaction.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{model::ImageFile, queries};
use crate::{
    error::{ApiError, ApiResult},
    products::lock_product,
};

const MAX_IMAGES_PER_PRODUCT: usize = 5;

/// Appends nothing when `idempotency_key` repeats an earlier upload.
pub async fn append_image(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
    image_id: Uuid,
    idempotency_key: Option<&str>,
) -> ApiResult<()> {
    lock_product(connection, shop_id, product_id).await?;
    if queries::is_idempotency_key_used(connection, product_id, idempotency_key).await? {
        return Ok(());
    }
    let image_ids = queries::list_image_ids(connection, product_id).await?;
    if image_ids.len() >= MAX_IMAGES_PER_PRODUCT {
        return Err(ApiError::ImageLimitReached {
            limit: MAX_IMAGES_PER_PRODUCT,
        });
    }
    queries::insert_image(connection, product_id, image_id, idempotency_key).await?;
    Ok(())
}

pub async fn reorder_images(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
    image_urls: &[String],
) -> ApiResult<()> {
    lock_product(connection, shop_id, product_id).await?;
    let image_ids = queries::list_image_ids(connection, product_id).await?;
    let is_permutation = image_urls.len() == image_ids.len()
        && image_ids
            .into_iter()
            .all(|image_id| image_urls.contains(&ImageFile::FullSize(image_id).to_url()));
    if !is_permutation {
        return Err(ApiError::ImagesChanged);
    }
    Ok(queries::update_positions(connection, product_id, image_urls).await?)
}

pub async fn remove_image(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
    image_id: Uuid,
) -> ApiResult<()> {
    lock_product(connection, shop_id, product_id).await?;
    Ok(queries::delete_image(connection, product_id, image_id).await?)
}
