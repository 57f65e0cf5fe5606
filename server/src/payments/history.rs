//! Read queries over a shop's payments and balances.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{PaymentListItem, PaymentMethod, PaymentMethodTotal};
use crate::{calendar::TimeRange, http::pagination::TimeCursor};

pub struct PaymentSelection {
    pub shop_id: Uuid,
    pub time_range: TimeRange,
    pub method: Option<PaymentMethod>,
}

pub struct Balances {
    pub outstanding_minor: i64,
    pub outstanding_order_count: i64,
    pub refund_due_minor: i64,
}

pub async fn list_payments(
    connection: &mut PgConnection,
    selection: &PaymentSelection,
    cursor: &TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<PaymentListItem>> {
    sqlx::query_as!(
        PaymentListItem,
        r#"
        SELECT payments AS "payment!: _",
            orders.order_no, orders.customer_name, orders.status AS "order_status: _"
        FROM payments
        JOIN orders ON orders.id = payments.order_id
        WHERE payments.shop_id = $1
            AND received_at >= $2 AND received_at < $3
            AND ($4::payment_method IS NULL OR method = $4)
            AND (received_at, payments.id) < ($5, $6)
        ORDER BY received_at DESC, payments.id DESC
        LIMIT $7
        "#,
        selection.shop_id,
        selection.time_range.start,
        selection.time_range.end,
        selection.method as _,
        cursor.timestamp,
        cursor.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn sum_received_by_method(
    connection: &mut PgConnection,
    selection: &PaymentSelection,
) -> sqlx::Result<Vec<PaymentMethodTotal>> {
    sqlx::query_as!(
        PaymentMethodTotal,
        r#"
        SELECT method AS "method: _", sum(amount_minor)::bigint AS "amount_minor!"
        FROM payments
        WHERE shop_id = $1
            AND received_at >= $2 AND received_at < $3
            AND ($4::payment_method IS NULL OR method = $4)
            AND voided_at IS NULL
        GROUP BY method
        ORDER BY sum(amount_minor) DESC, method
        "#,
        selection.shop_id,
        selection.time_range.start,
        selection.time_range.end,
        selection.method as _,
    )
    .fetch_all(connection)
    .await
}

pub async fn sum_refunded(
    connection: &mut PgConnection,
    selection: &PaymentSelection,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"
        SELECT coalesce(sum(amount_minor), 0)::bigint AS "amount_minor!"
        FROM payments
        WHERE shop_id = $1
            AND refunded_at >= $2 AND refunded_at < $3
            AND ($4::payment_method IS NULL OR method = $4)
        "#,
        selection.shop_id,
        selection.time_range.start,
        selection.time_range.end,
        selection.method as _,
    )
    .fetch_one(connection)
    .await
}

pub async fn sum_balances(connection: &mut PgConnection, shop_id: Uuid) -> sqlx::Result<Balances> {
    sqlx::query_as!(
        Balances,
        r#"
        SELECT coalesce(sum(greatest(balance_minor, 0)), 0)::bigint AS "outstanding_minor!",
            count(*) FILTER (WHERE balance_minor > 0) AS "outstanding_order_count!",
            coalesce(sum(greatest(-balance_minor, 0)), 0)::bigint AS "refund_due_minor!"
        FROM orders
        WHERE shop_id = $1 AND balance_minor <> 0
        "#,
        shop_id,
    )
    .fetch_one(connection)
    .await
}
