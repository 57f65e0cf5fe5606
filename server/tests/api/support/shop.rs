use std::sync::Arc;

use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    app::TestApp,
    client::{ApiClient, TestResponse},
    factories::{EMAIL, build_product_request, build_shop_request},
    json::parse_id,
};

/// A signed-in vendor with a shop.
pub struct TestShop {
    pub id: Uuid,
    pub api: ApiClient,
    pub app: Arc<TestApp>,
}

impl TestShop {
    /// Starts a server and creates the first shop on it.
    pub async fn spawn() -> Self {
        Self::register(Arc::new(TestApp::spawn().await), EMAIL).await
    }

    /// As `spawn`, with the default product: 10 packs at 1,200.00, and a threshold of 3.
    pub async fn spawn_with_product() -> (Self, Uuid) {
        let shop = Self::spawn().await;
        let product_id = shop.create_product(json!({})).await;
        (shop, product_id)
    }

    pub async fn create_other_shop(&self) -> Self {
        let email = format!("{}@example.com", Uuid::new_v4());
        Self::register(self.app.clone(), &email).await
    }

    async fn register(app: Arc<TestApp>, email: &str) -> Self {
        let api = app.register_vendor(email).await;
        let response = api.put("/shop", build_shop_request(json!({}))).await;
        let id = parse_id(&response.expect_success());
        Self { id, api, app }
    }

    pub async fn put_shop(&self, overrides: Value) -> TestResponse {
        self.api.put("/shop", build_shop_request(overrides)).await
    }

    pub async fn post_product(&self, overrides: Value) -> TestResponse {
        let request = build_product_request(overrides);
        self.api.post("/products", request).await
    }

    pub async fn create_product(&self, overrides: Value) -> Uuid {
        parse_id(&self.post_product(overrides).await.expect_success())
    }

    pub async fn get_product(&self, product_id: Uuid) -> Value {
        self.api.get_json(&format!("/products/{product_id}")).await
    }

    pub async fn get_stock(&self, product_id: Uuid) -> i64 {
        let product = self.get_product(product_id).await;
        product["stockPacks"].as_i64().unwrap()
    }

    pub async fn patch_product(&self, product_id: Uuid, changes: Value) -> TestResponse {
        let path = format!("/products/{product_id}");
        self.api.patch(&path, changes).await
    }

    pub async fn update_product(&self, product_id: Uuid, changes: Value) -> Value {
        let response = self.patch_product(product_id, changes).await;
        response.expect_success()
    }

    pub async fn delete_product(&self, product_id: Uuid) -> Value {
        let path = format!("/products/{product_id}");
        self.api.delete(&path).await.expect_success()
    }

    pub async fn post_stock_change(&self, product_id: Uuid, request: Value) -> TestResponse {
        let path = format!("/products/{product_id}/stock-changes");
        self.api.post(&path, request).await
    }

    pub async fn list_stock_changes(&self, product_id: Uuid) -> Value {
        let path = format!("/products/{product_id}/stock-changes");
        self.api.get_json(&path).await["items"].take()
    }

    pub async fn get_order(&self, order_id: Uuid) -> Value {
        self.api.get_json(&format!("/orders/{order_id}")).await
    }

    pub async fn post_transition(&self, order_id: Uuid, request: Value) -> TestResponse {
        let path = format!("/orders/{order_id}/status");
        self.api.post(&path, request).await
    }

    pub async fn post_status(&self, order_id: Uuid, status: &str) -> TestResponse {
        let request = json!({"status": status, "cancelReason": "Ordered by mistake"});
        self.post_transition(order_id, request).await
    }

    /// Transitions the order through `statuses`, each of which must succeed.
    pub async fn transition_order(&self, order_id: Uuid, statuses: &[&str]) {
        for status in statuses {
            self.post_status(order_id, status).await.expect_success();
        }
    }

    pub async fn deliver_order(&self, order_id: Uuid) {
        let statuses = ["Confirmed", "Dispatched", "Delivered"];
        self.transition_order(order_id, &statuses).await;
    }

    pub async fn list_notices(&self, notice_type: &str) -> Vec<Value> {
        let page = self.api.get_json("/notices?limit=100").await;
        let mut notices = page["items"].as_array().unwrap().clone();
        notices.retain(|notice| notice["type"] == notice_type);
        notices
    }
}
