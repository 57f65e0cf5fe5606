use serde_json::json;

use super::shop::TestShop;

impl TestShop {
    /// Creates one record of every kind that a shop can own.
    pub async fn create_all_records(&self) {
        let product_id = self.create_product(json!({})).await;
        self.add_image(product_id).await;
        let order_id = self.place_confirmed_order(&[(product_id, 8)]).await;
        self.create_payment(order_id, json!({})).await;
        let thread_id = self.insert_thread().await;
        self.insert_customer_message(thread_id, "Hello").await;
        self.patch_thread(thread_id, json!({"orderId": order_id}))
            .await
            .expect_success();
    }
}
