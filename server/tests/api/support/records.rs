use serde_json::json;
use uuid::Uuid;

use super::{json::parse_id, shop::TestShop};

pub struct ShopRecords {
    pub product_id: Uuid,
    pub image_file_name: String,
    pub order_id: Uuid,
    pub payment_id: Uuid,
    pub thread_id: Uuid,
    pub message_id: Uuid,
    pub notice_id: Uuid,
}

impl TestShop {
    /// Creates one record of every kind that a shop can own.
    pub async fn create_all_records(&self) -> ShopRecords {
        let product_id = self.create_product(json!({})).await;
        let image_url = self.add_image(product_id).await;
        self.deliver_order(self.place_order(&[(product_id, 1)]).await)
            .await;
        let order_id = self.place_confirmed_order(&[(product_id, 8)]).await;
        let thread_id = self.insert_thread().await;
        self.patch_thread(thread_id, json!({"orderId": order_id}))
            .await
            .expect_success();

        ShopRecords {
            product_id,
            image_file_name: image_url.as_str().unwrap().replace("/images/", ""),
            order_id,
            payment_id: self.create_payment(order_id, json!({})).await,
            thread_id,
            message_id: self.insert_customer_message(thread_id, "Hello").await,
            notice_id: parse_id(&self.list_notices("newOrder").await[0]),
        }
    }
}
