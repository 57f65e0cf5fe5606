//! Loads complete orders by id. Every route that returns an order ends here.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Order;
use crate::{
    error::{ApiError, ApiResult},
    images::load_thumbnail_urls,
};

pub async fn get_order(
    connection: &mut PgConnection,
    shop_id: Uuid,
    order_id: Uuid,
) -> ApiResult<Order> {
    let mut orders = load_orders(connection, shop_id, &[order_id]).await?;
    orders.pop().ok_or(ApiError::NotFound("order"))
}

pub async fn load_orders(
    connection: &mut PgConnection,
    shop_id: Uuid,
    order_ids: &[Uuid],
) -> sqlx::Result<Vec<Order>> {
    // The subquery hides the number of ids, so PostgreSQL caches one plan instead of replanning.
    let mut orders = sqlx::query_as!(
        Order,
        r#"
        SELECT id, order_no, customer_name, customer_phone, delivery_address, note,
            status AS "status: _", source AS "source: _", items AS "items: _",
            subtotal_minor, delivery_fee_minor, total_minor, paid_minor,
            payment_state AS "payment_state: _", courier, tracking_ref, cancel_reason,
            history AS "history: _", created_at,
            ARRAY(
                SELECT payments FROM payments
                WHERE order_id = orders.id
                ORDER BY received_at
            ) AS "payments!: _"
        FROM orders
        WHERE shop_id = $1 AND id = ANY((SELECT $2::uuid[])::uuid[])
        ORDER BY order_no DESC
        "#,
        shop_id,
        order_ids,
    )
    .fetch_all(&mut *connection)
    .await?;

    attach_thumbnails(connection, &mut orders).await?;
    Ok(orders)
}

async fn attach_thumbnails(
    connection: &mut PgConnection,
    orders: &mut [Order],
) -> sqlx::Result<()> {
    let items: Vec<_> = orders
        .iter_mut()
        .flat_map(|order| order.items.iter_mut())
        .collect();
    let product_ids: Vec<Uuid> = items.iter().map(|item| item.product_id).collect();
    let thumbnail_urls = load_thumbnail_urls(connection, &product_ids).await?;
    for item in items {
        item.thumbnail_url = thumbnail_urls.get(&item.product_id).cloned();
    }
    Ok(())
}
