//! Catalogue edits. Each runs inside the caller's shop transaction.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    constraints::{check_name_available, check_product_limit, is_on_open_order, lock_catalogue},
    model::{CreateProductRequest, Product, UpdateProductRequest},
    queries,
};
use crate::{
    error::{ApiError, ApiResult},
    images::list_image_ids,
    stock::{NewStockChange, StockReason, change_stock},
};

pub enum RemovalOutcome {
    Archived,
    /// The caller deletes the files of `image_ids` after the commit.
    Deleted {
        image_ids: Vec<Uuid>,
    },
}

pub async fn add_product(
    connection: &mut PgConnection,
    shop_id: Uuid,
    request: &CreateProductRequest,
) -> ApiResult<Product> {
    lock_catalogue(connection, shop_id).await?;
    if let Some(key) = &request.idempotency_key
        && let Some(product_id) =
            queries::find_id_by_idempotency_key(connection, shop_id, key).await?
    {
        return queries::get_product(connection, shop_id, product_id).await;
    }
    check_product_limit(connection, shop_id).await?;
    check_name_available(connection, shop_id, &request.name, None).await?;

    let product_id = queries::insert_product(connection, shop_id, request).await?;
    let change = NewStockChange::new(
        StockReason::OpeningBalance,
        [(product_id, request.stock_packs)],
    );
    change_stock(connection, &change).await?;
    queries::get_product(connection, shop_id, product_id).await
}

pub async fn edit_product(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
    request: &UpdateProductRequest,
) -> ApiResult<Product> {
    lock_catalogue(connection, shop_id).await?;
    let stock_packs = queries::lock_product(connection, shop_id, product_id).await?;
    let delta_packs = get_stock_delta(request, stock_packs)?;
    if let Some(name) = &request.name {
        check_name_available(connection, shop_id, name, Some(product_id)).await?;
    }

    queries::update_product(connection, product_id, request).await?;
    if delta_packs != 0 {
        let change = NewStockChange::new(StockReason::StockCount, [(product_id, delta_packs)]);
        change_stock(connection, &change).await?;
    }
    queries::get_product(connection, shop_id, product_id).await
}

pub async fn remove_product(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
) -> ApiResult<RemovalOutcome> {
    lock_catalogue(connection, shop_id).await?;
    queries::lock_product(connection, shop_id, product_id).await?;

    if is_on_open_order(connection, shop_id, product_id).await? {
        let request = UpdateProductRequest {
            archived: Some(true),
            ..Default::default()
        };
        queries::update_product(connection, product_id, &request).await?;
        return Ok(RemovalOutcome::Archived);
    }
    let image_ids = list_image_ids(connection, product_id).await?;
    queries::delete_product(connection, product_id).await?;
    Ok(RemovalOutcome::Deleted { image_ids })
}

/// Rejects a stock value based on a stale read, which would undo a sale made since.
fn get_stock_delta(request: &UpdateProductRequest, stock_packs: i32) -> ApiResult<i32> {
    let Some(new_stock_packs) = request.stock_packs else {
        return Ok(0);
    };
    match request.expected_stock_packs {
        Some(expected) if expected == stock_packs => Ok(new_stock_packs - stock_packs),
        Some(_) => Err(ApiError::StockChanged { stock_packs }),
        None => Err(ApiError::from_field(
            "expectedStockPacks",
            "expectedStockPacks is required with stockPacks",
        )),
    }
}
