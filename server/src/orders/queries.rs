use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, types::Json};
use uuid::Uuid;

use super::{
    model::{OrderCounts, OrderHistoryEntry, OrderItem, OrderStatus},
    requests::UpdateOrderStatusRequest,
};
use crate::error::{ApiError, ApiResult};

pub struct LockedOrder {
    pub id: Uuid,
    pub status: OrderStatus,
    pub items: Json<Vec<OrderItem>>,
    pub history: Json<Vec<OrderHistoryEntry>>,
    pub balance_minor: i64,
    pub created_at: DateTime<Utc>,
}

pub async fn count_orders(pool: &PgPool, shop_id: Uuid) -> sqlx::Result<OrderCounts> {
    sqlx::query_as!(
        OrderCounts,
        r#"
        SELECT count(*) FILTER (WHERE status = 'Pending') AS "pending!",
            count(*) FILTER (WHERE status = 'Confirmed') AS "confirmed!",
            count(*) FILTER (WHERE status = 'Dispatched') AS "dispatched!",
            count(*) FILTER (WHERE status = 'Delivered') AS "delivered!",
            count(*) FILTER (WHERE status = 'Cancelled') AS "cancelled!"
        FROM orders
        WHERE shop_id = $1
        "#,
        shop_id,
    )
    .fetch_one(pool)
    .await
}

pub async fn lock_order(
    connection: &mut PgConnection,
    shop_id: Uuid,
    order_id: Uuid,
) -> ApiResult<LockedOrder> {
    sqlx::query_as!(
        LockedOrder,
        r#"
        SELECT id, status AS "status: _", items AS "items: _", history AS "history: _",
            balance_minor, created_at
        FROM orders
        WHERE shop_id = $1 AND id = $2
        FOR NO KEY UPDATE
        "#,
        shop_id,
        order_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("order"))
}

pub async fn update_status(
    connection: &mut PgConnection,
    order_id: Uuid,
    request: &UpdateOrderStatusRequest,
    occurred_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        UPDATE orders
        SET status = $2::order_status,
            history = history || jsonb_build_object('status', $2, 'at', $3::timestamptz),
            delivered_at = CASE WHEN $2 = 'Delivered' THEN $3 END,
            cancel_reason = CASE WHEN $2 = 'Cancelled' THEN $4 END,
            courier = CASE WHEN $2 = 'Dispatched' THEN nullif($5, '') ELSE courier END,
            tracking_ref = CASE WHEN $2 = 'Dispatched' THEN nullif($6, '') ELSE tracking_ref END
        WHERE id = $1
        "#,
        order_id,
        request.status as _,
        occurred_at,
        request.cancel_reason,
        request.courier,
        request.tracking_ref,
    )
    .execute(connection)
    .await?;
    Ok(())
}
