//! Voids and refunds. Repeating either changes nothing, so a client can retry safely.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Payment;
use crate::{
    error::{ApiError, ApiResult},
    orders::{OrderStatus, RecordSource, lock_order},
};

pub struct LockedPayment {
    pub payment: Payment,
    order_status: OrderStatus,
}

/// Locks the payment's order, which guards all of its payments.
pub async fn lock_payment(
    connection: &mut PgConnection,
    shop_id: Uuid,
    payment_id: Uuid,
) -> ApiResult<LockedPayment> {
    let order_id = get_payment(connection, shop_id, payment_id).await?.order_id;
    let order = lock_order(connection, shop_id, order_id).await?;
    // The payment may have changed while this transaction waited for the lock.
    let payment = get_payment(connection, shop_id, payment_id).await?;
    Ok(LockedPayment {
        payment,
        order_status: order.status,
    })
}

pub async fn mark_voided(
    connection: &mut PgConnection,
    locked: &LockedPayment,
    reason: &str,
) -> ApiResult<()> {
    if locked.payment.source != RecordSource::Manual || locked.payment.refunded_at.is_some() {
        return Err(ApiError::PaymentNotVoidable);
    }
    sqlx::query!(
        r#"
        UPDATE payments
        SET voided_at = now(), void_reason = $2
        WHERE id = $1 AND voided_at IS NULL
        "#,
        locked.payment.id,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_refunded(connection: &mut PgConnection, locked: &LockedPayment) -> ApiResult<()> {
    if locked.order_status != OrderStatus::Cancelled || locked.payment.voided_at.is_some() {
        return Err(ApiError::PaymentNotRefundable);
    }
    sqlx::query!(
        r#"
        UPDATE payments
        SET refunded_at = now()
        WHERE id = $1 AND refunded_at IS NULL
        "#,
        locked.payment.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn get_payment(
    connection: &mut PgConnection,
    shop_id: Uuid,
    payment_id: Uuid,
) -> ApiResult<Payment> {
    sqlx::query_scalar!(
        r#"
        SELECT payments AS "payment!: Payment"
        FROM payments
        WHERE shop_id = $1 AND id = $2
        "#,
        shop_id,
        payment_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("payment"))
}
