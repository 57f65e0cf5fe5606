use serde_json::Value;
use uuid::Uuid;

use super::shop::TestShop;

impl TestShop {
    /// Places an order and delivers it at `delivered_at`, a timestamp with an offset.
    pub async fn record_sale(&self, lines: &[(Uuid, i32)], delivered_at: &str) -> Uuid {
        let order_id = self.place_order(lines).await;
        self.deliver_order_at(order_id, delivered_at).await;
        order_id
    }

    pub async fn deliver_order_at(&self, order_id: Uuid, delivered_at: &str) {
        self.deliver_order(order_id).await;
        sqlx::query(
            r#"
            UPDATE orders
            SET delivered_at = $2::timestamptz, created_at = $2::timestamptz - interval '1 day'
            WHERE id = $1
            "#,
        )
        .bind(order_id)
        .bind(delivered_at)
        .execute(&self.app.pool)
        .await
        .unwrap();
    }

    pub async fn get_report(&self, period: &str, date: &str) -> Value {
        let path = format!("/reports?period={period}&date={date}");
        self.api.get_json(&path).await
    }
}
