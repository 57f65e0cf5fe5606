use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    ledger::change_stock,
    model::{CreateStockChangeRequest, ManualStockReason, NewStockChange, StockReason},
    queries,
};
use crate::{
    error::{ApiError, ApiResult},
    http::input::MAX_PACK_COUNT,
    products::lock_product,
};

/// Applies a manual stock change, unless its idempotency key repeats an earlier one.
pub async fn adjust_stock(
    connection: &mut PgConnection,
    shop_id: Uuid,
    product_id: Uuid,
    request: CreateStockChangeRequest,
) -> ApiResult<()> {
    if request.packs == 0 && request.reason != ManualStockReason::StockCount {
        return Err(ApiError::from_field("packs", "Enter at least 1 pack"));
    }
    let stock_packs = lock_product(connection, shop_id, product_id).await?;
    let (reason, delta_packs) = match request.reason {
        ManualStockReason::Restock => (StockReason::Restock, request.packs),
        ManualStockReason::StockCount => (StockReason::StockCount, request.packs - stock_packs),
        ManualStockReason::Spoilage => (StockReason::Spoilage, -request.packs),
    };

    let key = request.idempotency_key.as_deref();
    match queries::find_adjustment(connection, product_id, key).await? {
        Some(saved) if saved.reason == reason && saved.packs == request.packs => return Ok(()),
        // The form was edited after a lost response, so success would misreport what was saved.
        Some(_) => return Err(ApiError::AlreadySaved { stock_packs }),
        None => {}
    }
    if delta_packs > 0 && stock_packs + delta_packs > MAX_PACK_COUNT {
        return Err(ApiError::from_field(
            "packs",
            "Stock cannot go above 1,000,000 packs",
        ));
    }

    let change = NewStockChange {
        note: request.note,
        idempotency_key: request.idempotency_key,
        ..NewStockChange::new(reason, [(product_id, delta_packs)])
    };
    change_stock(connection, &change).await
}
