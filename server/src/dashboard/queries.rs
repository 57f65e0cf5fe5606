use std::ops::Range;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

pub struct SalesTotals {
    pub revenue_minor: i64,
    pub order_count: i64,
}

pub struct ProductCounts {
    pub product_count: i64,
    pub low_stock_count: i64,
}

pub async fn sum_sales(
    connection: &mut PgConnection,
    shop_id: Uuid,
    time_range: &Range<DateTime<Utc>>,
) -> sqlx::Result<SalesTotals> {
    sqlx::query_as!(
        SalesTotals,
        r#"
        SELECT coalesce(sum(total_minor), 0)::bigint AS "revenue_minor!",
            count(*) AS "order_count!"
        FROM orders
        WHERE shop_id = $1 AND delivered_at >= $2 AND delivered_at < $3
        "#,
        shop_id,
        time_range.start,
        time_range.end,
    )
    .fetch_one(connection)
    .await
}

pub async fn count_products(
    connection: &mut PgConnection,
    shop_id: Uuid,
) -> sqlx::Result<ProductCounts> {
    sqlx::query_as!(
        ProductCounts,
        r#"
        SELECT count(*) AS "product_count!",
            count(*) FILTER (WHERE stock_packs <= low_stock_threshold) AS "low_stock_count!"
        FROM products
        WHERE shop_id = $1 AND NOT archived
        "#,
        shop_id,
    )
    .fetch_one(connection)
    .await
}
