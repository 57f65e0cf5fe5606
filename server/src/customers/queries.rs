use sqlx::PgPool;
use uuid::Uuid;

use super::model::Customer;

const MAX_CUSTOMERS: i64 = 20;
/// Only this many of the latest matching orders are grouped, which bounds a broad search.
const MAX_GROUPED_ORDERS: i64 = 500;

/// Returns one customer for each phone number, most recent first.
pub async fn list_customers(
    pool: &PgPool,
    shop_id: Uuid,
    search: &str,
) -> sqlx::Result<Vec<Customer>> {
    sqlx::query_as!(
        Customer,
        r#"
        WITH matching_orders AS (
            SELECT id
            FROM orders
            WHERE shop_id = $1 AND search_text LIKE ALL (ARRAY(SELECT build_search_patterns($2)))
            ORDER BY order_no DESC
            LIMIT $3
        ),
        latest_orders AS (
            SELECT DISTINCT ON (extract_phone_suffix(customer_phone))
                order_no, customer_name, customer_phone, delivery_address
            FROM matching_orders
            JOIN orders USING (id)
            ORDER BY extract_phone_suffix(customer_phone), order_no DESC
        )
        SELECT customer_name AS name, customer_phone AS phone, delivery_address
        FROM latest_orders
        ORDER BY order_no DESC
        LIMIT $4
        "#,
        shop_id,
        search,
        MAX_GROUPED_ORDERS,
        MAX_CUSTOMERS,
    )
    .fetch_all(pool)
    .await
}
