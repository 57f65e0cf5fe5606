//! The operations of `openapi.json`, so that the isolation tests cannot miss a new route.

use reqwest::Method;
use serde_json::{Value, json};

use super::{
    client::{ApiClient, TestResponse},
    factories::{PASSWORD, build_order_request, build_product_request, build_shop_request},
    images::{build_png, build_upload_form},
    records::ShopRecords,
};

pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path: String,
    pub is_public: bool,
    has_body: bool,
}

pub fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                id: operation["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_public: operation["security"] == json!([{}]),
                has_body: operation["requestBody"].is_object(),
            });
        }
    }
    operations
}

impl Operation {
    /// Sends a valid request that refers to `records` wherever the operation takes an id.
    pub async fn send_request(&self, api: &ApiClient, records: &ShopRecords) -> TestResponse {
        let request = api.build_request(self.method.clone(), &self.build_path(records));
        let request = match self.id.as_str() {
            "upload_product_image" => request.multipart(build_upload_form(build_png(8, 8))),
            _ if self.has_body => request.json(&self.build_body(records)),
            _ => request,
        };
        TestResponse::fetch(request).await
    }

    fn build_path(&self, records: &ShopRecords) -> String {
        let path = self
            .path
            .replace("products/{id}", &format!("products/{}", records.product_id))
            .replace("orders/{id}", &format!("orders/{}", records.order_id))
            .replace("payments/{id}", &format!("payments/{}", records.payment_id))
            .replace("threads/{id}", &format!("threads/{}", records.thread_id))
            .replace("notices/{id}", &format!("notices/{}", records.notice_id))
            .replace("{fileName}", &records.image_file_name);
        assert!(!path.contains('{'), "no record for a parameter of {path}");
        if path.starts_with("/reports") {
            format!("{path}?period=day&kind=orders")
        } else {
            path
        }
    }

    fn build_body(&self, records: &ShopRecords) -> Value {
        match self.id.as_str() {
            "change_password" => json!({"currentPassword": PASSWORD, "newPassword": PASSWORD}),
            "create_message" => json!({"text": "Hello"}),
            "create_order" => build_order_request(records.product_id, json!({})),
            "create_payment" => json!({"amountMinor": 1, "method": "card"}),
            "create_product" => build_product_request(json!({"name": "Dates"})),
            "create_stock_change" => json!({"reason": "restock", "packs": 1}),
            "create_thread" => json!({"customerName": "Meera", "orderId": records.order_id}),
            "delete_account" => json!({"password": PASSWORD}),
            "mark_thread_read" => json!({"lastMessageId": records.message_id}),
            "register_device" => json!({"token": "installation-1", "platform": "ios"}),
            "reorder_product_images" => {
                json!({"imageUrls": [format!("/images/{}", records.image_file_name)]})
            }
            "save_shop" => build_shop_request(json!({"name": "Fig House"})),
            "update_notification_prefs" => json!({"payment": false}),
            "update_order_status" => json!({"status": "Dispatched"}),
            "update_product" => json!({"priceMinor": 1}),
            "update_thread" => json!({"status": "Resolved"}),
            "void_payment" => json!({"reason": "Mistyped"}),
            id => panic!("no request body for operation {id}"),
        }
    }
}
