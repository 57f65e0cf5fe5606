use sqlx::PgConnection;
use uuid::Uuid;

pub struct RecordCounts {
    pub product_count: i64,
    pub low_stock_count: i64,
    pub unread_thread_count: i64,
    pub unread_notice_count: i64,
}

pub async fn count_records(
    connection: &mut PgConnection,
    shop_id: Uuid,
) -> sqlx::Result<RecordCounts> {
    sqlx::query_as!(
        RecordCounts,
        r#"
        SELECT count(*) AS "product_count!",
            count(*) FILTER (WHERE stock_packs <= low_stock_threshold) AS "low_stock_count!",
            (
                SELECT count(*) FROM inquiry_threads
                WHERE shop_id = $1 AND unread_for_vendor > 0
            ) AS "unread_thread_count!",
            (
                SELECT count(*) FROM notices
                WHERE shop_id = $1 AND NOT read
            ) AS "unread_notice_count!"
        FROM products
        WHERE shop_id = $1 AND NOT archived
        "#,
        shop_id,
    )
    .fetch_one(connection)
    .await
}
