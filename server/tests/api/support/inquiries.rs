use serde_json::Value;
use uuid::Uuid;

use super::{client::TestResponse, shop::TestShop};

impl TestShop {
    /// As `spawn`, with a thread that has no messages.
    pub async fn spawn_with_thread() -> (Self, Uuid) {
        let shop = Self::spawn().await;
        let thread_id = shop.insert_thread().await;
        (shop, thread_id)
    }

    pub async fn insert_thread(&self) -> Uuid {
        sqlx::query_scalar(
            r#"
            INSERT INTO inquiry_threads (shop_id, customer_name)
            VALUES ($1, 'Meera Nair')
            RETURNING id
            "#,
        )
        .bind(self.id)
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }

    pub async fn insert_customer_message(&self, thread_id: Uuid, text: &str) -> Uuid {
        sqlx::query_scalar(
            r#"
            INSERT INTO inquiry_messages (thread_id, text)
            VALUES ($1, $2)
            RETURNING id
            "#,
        )
        .bind(thread_id)
        .bind(text)
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }

    pub async fn get_thread(&self, thread_id: Uuid) -> Value {
        self.api.get_json(&format!("/threads/{thread_id}")).await
    }

    pub async fn patch_thread(&self, thread_id: Uuid, changes: Value) -> TestResponse {
        let path = format!("/threads/{thread_id}");
        self.api.patch(&path, changes).await
    }

    pub async fn post_reply(&self, thread_id: Uuid, request: Value) -> TestResponse {
        let path = format!("/threads/{thread_id}/messages");
        self.api.post(&path, request).await
    }
}
