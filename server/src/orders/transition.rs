use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    loading,
    model::{Order, OrderStatus},
    queries::{self, LockedOrder},
    requests::UpdateOrderStatusRequest,
};
use crate::{
    client_time::ClientTimestamps,
    error::{ApiError, ApiResult},
    stock::{NewStockChange, StockDeltas, StockReason, change_stock},
};

/// Moves the order to `request.status` and applies the stock change that the transition implies.
pub async fn transition_order(
    connection: &mut PgConnection,
    shop_id: Uuid,
    order_id: Uuid,
    request: &UpdateOrderStatusRequest,
) -> ApiResult<Order> {
    let order = queries::lock_order(connection, shop_id, order_id).await?;
    check_transition(&order, request)?;

    let previous_entry = order.history.last().context("orders.history is empty")?;
    let timestamps = ClientTimestamps {
        occurred_at: request.occurred_at,
        sent_at: request.sent_at,
    };
    let occurred_at = timestamps.to_server_time(previous_entry.at, Utc::now());

    if let Some(change) = build_stock_change(&order, request.status, occurred_at) {
        change_stock(connection, &change).await?;
    }
    queries::update_status(connection, order_id, request, occurred_at).await?;
    loading::get_order(connection, shop_id, order_id).await
}

fn check_transition(order: &LockedOrder, request: &UpdateOrderStatusRequest) -> ApiResult<()> {
    let next_status = request.status;
    // A distinct error lets a client treat the replay of an applied transition as a success.
    if order
        .history
        .iter()
        .any(|entry| entry.status == next_status)
    {
        return Err(ApiError::StatusAlreadyReached(next_status));
    }
    if !order.status.can_transition_to(next_status) {
        return Err(ApiError::InvalidTransition {
            from: order.status,
            to: next_status,
        });
    }
    let is_reason_missing = request.cancel_reason.as_deref().is_none_or(str::is_empty);
    if next_status == OrderStatus::Cancelled && is_reason_missing {
        return Err(ApiError::from_field(
            "cancelReason",
            "Give a reason for cancelling",
        ));
    }
    Ok(())
}

fn build_stock_change(
    order: &LockedOrder,
    next_status: OrderStatus,
    occurred_at: DateTime<Utc>,
) -> Option<NewStockChange> {
    let (reason, sign) = match (order.status, next_status) {
        (OrderStatus::Pending, OrderStatus::Confirmed) => (StockReason::OrderConfirmed, -1),
        (OrderStatus::Confirmed, OrderStatus::Cancelled) => (StockReason::OrderCancelled, 1),
        _ => return None,
    };

    // One product can be on several lines.
    let mut deltas = StockDeltas::new();
    for item in order.items.iter() {
        *deltas.entry(item.product_id).or_default() += sign * item.qty;
    }
    Some(NewStockChange {
        order_id: Some(order.id),
        occurred_at,
        ..NewStockChange::new(reason, deltas)
    })
}
