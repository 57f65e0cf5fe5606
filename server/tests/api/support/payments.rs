use serde_json::{Value, json};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    client::TestResponse,
    json::{merge_json, parse_id},
    shop::TestShop,
};

impl TestShop {
    /// As `spawn`, with a Pending order that totals 2,400.00.
    pub async fn spawn_with_order() -> (Self, Uuid) {
        let (shop, product_id) = Self::spawn_with_product().await;
        let order_id = shop.place_order(&[(product_id, 2)]).await;
        (shop, order_id)
    }

    /// Defaults to 1,000.00 in cash.
    pub async fn post_payment(&self, order_id: Uuid, overrides: Value) -> TestResponse {
        let defaults = json!({"amountMinor": 100_000, "method": "cashOnDelivery"});
        let path = format!("/orders/{order_id}/payments");
        self.api.post(&path, merge_json(defaults, overrides)).await
    }

    pub async fn create_payment(&self, order_id: Uuid, overrides: Value) -> Uuid {
        let response = self.post_payment(order_id, overrides).await;
        let order = response.expect_success();
        parse_id(order["payments"].as_array().unwrap().last().unwrap())
    }

    pub async fn post_void(&self, payment_id: Uuid) -> TestResponse {
        let path = format!("/payments/{payment_id}/void");
        self.api.post(&path, json!({"reason": "Mistyped"})).await
    }

    pub async fn post_refund(&self, payment_id: Uuid) -> TestResponse {
        let path = format!("/payments/{payment_id}/refund");
        self.api.post(&path, json!({})).await
    }

    pub async fn insert_storefront_payment(
        &self,
        executor: impl PgExecutor<'_>,
        order_id: Uuid,
        amount_minor: i64,
    ) -> sqlx::Result<()> {
        sqlx::query(
            r#"
            INSERT INTO payments (shop_id, order_id, amount_minor, method)
            VALUES ($1, $2, $3, 'wallet')
            "#,
        )
        .bind(self.id)
        .bind(order_id)
        .bind(amount_minor)
        .execute(executor)
        .await?;
        Ok(())
    }

    pub async fn set_received_at(&self, payment_id: Uuid, received_at: &str) {
        sqlx::query("UPDATE payments SET received_at = $2::timestamptz WHERE id = $1")
            .bind(payment_id)
            .bind(received_at)
            .execute(&self.app.pool)
            .await
            .unwrap();
    }
}
