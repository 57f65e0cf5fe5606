use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::requests::CreateOrderRequest;
use crate::error::{ApiError, ApiResult, get_constraint_name};

/// Inserts a manual order and returns its id, or the id of the order that the request repeats.
pub async fn insert_order(
    connection: &mut PgConnection,
    shop_id: Uuid,
    request: &CreateOrderRequest,
) -> ApiResult<Uuid> {
    let inserted_id = sqlx::query_scalar!(
        r#"
        INSERT INTO orders (
            shop_id, customer_name, customer_phone, delivery_address, note,
            delivery_fee_minor, items, idempotency_key, source
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'manual')
        RETURNING id
        "#,
        shop_id,
        request.customer_name,
        request.customer_phone,
        request.delivery_address,
        request.note,
        request.delivery_fee_minor,
        json!(request.items),
        request.idempotency_key,
    )
    .fetch_optional(&mut *connection)
    .await
    .map_err(|error| match get_constraint_name(&error) {
        Some("orders_item_available") => ApiError::ProductUnavailable,
        Some("orders_total_limit") => ApiError::from_field(
            "items",
            "Keep the total within 12 digits, decimals included",
        ),
        _ => error.into(),
    })?;

    match inserted_id {
        Some(order_id) => Ok(order_id),
        None => Ok(get_repeated_order_id(connection, shop_id, request).await?),
    }
}

async fn get_repeated_order_id(
    connection: &mut PgConnection,
    shop_id: Uuid,
    request: &CreateOrderRequest,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM orders
        WHERE shop_id = $1 AND idempotency_key = $2
        "#,
        shop_id,
        request.idempotency_key,
    )
    .fetch_one(connection)
    .await
}
