use serde_json::json;
use uuid::Uuid;

use crate::support::{TestShop, assert_fields};

/// Returns the shop, the archived product's id and the id of the Pending order that contains it.
async fn spawn_with_archived_product() -> (TestShop, Uuid, Uuid) {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    shop.delete_product(product_id).await;
    (shop, product_id, order_id)
}

#[tokio::test]
async fn product_on_no_open_order_is_deleted() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let deletion = shop.delete_product(product_id).await;

    assert_eq!(deletion, json!({"archived": false}));
    assert_eq!(shop.api.get_json("/products").await["items"], json!([]));
}

#[tokio::test]
async fn product_on_a_pending_order_is_archived_and_hidden() {
    let (shop, product_id, _) = spawn_with_archived_product().await;

    let product = shop.get_product(product_id).await;

    assert_fields(&product, json!({"archived": true, "visible": false}));
}

#[tokio::test]
async fn product_on_a_confirmed_order_is_archived() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_confirmed_order(&[(product_id, 2)]).await;

    let deletion = shop.delete_product(product_id).await;

    assert_eq!(deletion, json!({"archived": true}));
}

#[tokio::test]
async fn past_order_keeps_the_name_of_a_deleted_product() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    shop.deliver_order(order_id).await;

    shop.delete_product(product_id).await;

    let order = shop.get_order(order_id).await;
    assert_eq!(order["items"][0]["nameSnapshot"], "Roasted Almonds");
}

#[tokio::test]
async fn archived_product_keeps_its_name_taken() {
    let (shop, product_id, _) = spawn_with_archived_product().await;

    let response = shop.post_product(json!({})).await;

    response.assert_error(409, "archivedName");
    assert_eq!(response.body["productId"], json!(product_id));
}

#[tokio::test]
async fn archived_product_can_be_restored() {
    let (shop, product_id, _) = spawn_with_archived_product().await;
    let changes = json!({"archived": false, "visible": true});

    let product = shop.update_product(product_id, changes.clone()).await;

    assert_fields(&product, changes);
}

#[tokio::test]
async fn archived_product_can_be_deleted_once_its_order_is_delivered() {
    let (shop, product_id, order_id) = spawn_with_archived_product().await;
    shop.deliver_order(order_id).await;

    let deletion = shop.delete_product(product_id).await;

    assert_eq!(deletion, json!({"archived": false}));
}
