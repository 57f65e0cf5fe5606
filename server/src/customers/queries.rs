use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Customer;
use crate::orders::{OrderQuery, list_order_ids};

const MAX_CUSTOMERS: i64 = 20;
/// Only this many of the latest matching orders are grouped, which bounds a broad search.
const MAX_GROUPED_ORDERS: i64 = 500;

/// Returns one customer for each phone number, most recent first.
pub async fn list_customers(
    connection: &mut PgConnection,
    shop_id: Uuid,
    search: Option<String>,
) -> sqlx::Result<Vec<Customer>> {
    let mut order_query = OrderQuery::new(shop_id, MAX_GROUPED_ORDERS);
    order_query.filter.search = search;
    let order_ids = list_order_ids(connection, &order_query).await?;

    sqlx::query_as!(
        Customer,
        r#"
        WITH latest_orders AS (
            SELECT DISTINCT ON (extract_phone_suffix(customer_phone))
                order_no, customer_name, customer_phone, delivery_address
            FROM orders
            WHERE id = ANY($1)
            ORDER BY extract_phone_suffix(customer_phone), order_no DESC
        )
        SELECT customer_name AS name, customer_phone AS phone, delivery_address
        FROM latest_orders
        ORDER BY order_no DESC
        LIMIT $2
        "#,
        &order_ids,
        MAX_CUSTOMERS,
    )
    .fetch_all(connection)
    .await
}
