//! Writes by SQL, as the storefront does.

use serde_json::{Value, json};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::shop::TestShop;

pub struct StorefrontOrder {
    pub shop_id: Uuid,
    pub customer_name: &'static str,
    pub customer_phone: &'static str,
    pub delivery_fee_minor: i64,
    pub items: Value,
    pub idempotency_key: Option<&'static str>,
}

impl StorefrontOrder {
    /// Returns `None` when the insert repeats an idempotency key.
    pub async fn insert(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<Option<Uuid>> {
        sqlx::query_scalar(
            r#"
            INSERT INTO orders (
                shop_id, customer_name, customer_phone, delivery_address,
                delivery_fee_minor, items, idempotency_key
            )
            VALUES ($1, $2, $3, '4 Lake View, Pune', $4, $5, $6)
            RETURNING id
            "#,
        )
        .bind(self.shop_id)
        .bind(self.customer_name)
        .bind(self.customer_phone)
        .bind(self.delivery_fee_minor)
        .bind(&self.items)
        .bind(self.idempotency_key)
        .fetch_optional(executor)
        .await
    }
}

impl TestShop {
    /// `lines` are pairs of product id and quantity.
    pub fn build_order(&self, lines: &[(Uuid, i32)]) -> StorefrontOrder {
        StorefrontOrder {
            shop_id: self.id,
            customer_name: "Meera Nair",
            customer_phone: "+919000000142",
            delivery_fee_minor: 0,
            items: lines
                .iter()
                .map(|(id, qty)| json!({"productId": id, "qty": qty}))
                .collect(),
            idempotency_key: None,
        }
    }

    pub async fn insert_order(&self, order: &StorefrontOrder) -> Uuid {
        order.insert(&self.app.pool).await.unwrap().unwrap()
    }

    pub async fn place_order(&self, lines: &[(Uuid, i32)]) -> Uuid {
        self.insert_order(&self.build_order(lines)).await
    }

    pub async fn place_confirmed_order(&self, lines: &[(Uuid, i32)]) -> Uuid {
        let order_id = self.place_order(lines).await;
        self.transition_order(order_id, &["Confirmed"]).await;
        order_id
    }
}

#[track_caller]
pub fn assert_constraint_violation<T>(result: sqlx::Result<T>, constraint: &str) {
    let error = result.err().expect("statement succeeded");
    let actual = error
        .as_database_error()
        .and_then(|error| error.constraint());
    assert_eq!(actual, Some(constraint), "{error}");
}
