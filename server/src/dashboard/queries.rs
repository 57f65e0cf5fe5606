use sqlx::PgConnection;
use uuid::Uuid;

pub struct ProductCounts {
    pub product_count: i64,
    pub low_stock_count: i64,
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
