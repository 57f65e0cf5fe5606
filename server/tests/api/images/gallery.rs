use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestResponse, TestShop, build_png, build_upload_form, count_successes};

const FILES_PER_IMAGE: usize = 2;

async fn put_image_urls(shop: &TestShop, product_id: Uuid, image_urls: Value) -> TestResponse {
    let path = format!("/products/{product_id}/images");
    shop.api.put(&path, json!({"imageUrls": image_urls})).await
}

#[tokio::test]
async fn uploads_are_appended_in_order() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let first_url = shop.add_image(product_id).await;
    let second_url = shop.add_image(product_id).await;

    let product = shop.get_product(product_id).await;
    assert_eq!(product["imageUrls"], json!([first_url, second_url]));
}

#[tokio::test]
async fn image_is_public_and_immutable() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let url = shop.add_image(product_id).await;

    let response = shop.fetch_image(&url).await;

    let headers = response.headers();
    assert_eq!(headers["content-type"], "image/jpeg");
    assert_eq!(headers["x-content-type-options"], "nosniff");
    assert_eq!(
        headers["cache-control"],
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn removal_and_reordering_persist() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let url_a = shop.add_image(product_id).await;
    let url_b = shop.add_image(product_id).await;
    let url_c = shop.add_image(product_id).await;

    shop.delete_image(product_id, &url_b).await.expect_success();
    put_image_urls(&shop, product_id, json!([url_c, url_a]))
        .await
        .expect_success();

    let product = shop.get_product(product_id).await;
    assert_eq!(product["imageUrls"], json!([url_c, url_a]));
}

#[tokio::test]
async fn reordering_cannot_add_drop_or_repeat_an_image() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let url = shop.add_image(product_id).await;
    shop.add_image(product_id).await;

    for image_urls in [json!([url]), json!([url, url]), json!([url, "/other.jpg"])] {
        let response = put_image_urls(&shop, product_id, image_urls).await;

        response.assert_error(409, "imagesChanged");
    }
}

#[tokio::test]
async fn order_item_shows_the_present_cover() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let first_url = shop.add_image(product_id).await;
    let second_url = shop.add_image(product_id).await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    let previous_product = shop.get_product(product_id).await;

    let response = put_image_urls(&shop, product_id, json!([second_url, first_url])).await;

    let item = &shop.get_order(order_id).await["items"][0];
    assert_eq!(item["thumbnailUrl"], response.body["thumbnailUrl"]);
    assert_ne!(item["thumbnailUrl"], previous_product["thumbnailUrl"]);
}

#[tokio::test]
async fn concurrent_uploads_cannot_exceed_five() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let responses = join_all((0..9).map(|_| shop.post_image(product_id, build_png(8, 8)))).await;

    assert_eq!(count_successes(&responses, "imageLimitReached"), 5);
    assert_eq!(shop.count_image_files(), 5 * FILES_PER_IMAGE);
}

#[tokio::test]
async fn repeated_idempotency_key_stores_one_image() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    for _ in 0..2 {
        let form = build_upload_form(build_png(8, 8)).text("idempotencyKey", "key");
        let response = shop.post_upload_form(product_id, form).await;

        assert_eq!(response.body["imageUrls"].as_array().unwrap().len(), 1);
        assert_eq!(shop.count_image_files(), FILES_PER_IMAGE);
    }
}

#[tokio::test]
async fn upload_publishes_a_product_event() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut socket = shop.open_socket().await;

    shop.add_image(product_id).await;

    assert_eq!(socket.receive_event().await["id"], json!(product_id));
}

#[tokio::test]
async fn removing_an_image_deletes_its_files() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let url = shop.add_image(product_id).await;

    shop.delete_image(product_id, &url).await.expect_success();

    assert_eq!(shop.count_image_files(), 0);
    assert_eq!(shop.fetch_image(&url).await.status(), 404);
}

#[tokio::test]
async fn deleting_a_product_deletes_its_files() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.add_image(product_id).await;

    shop.delete_product(product_id).await;

    assert_eq!(shop.count_image_files(), 0);
}

#[tokio::test]
async fn archiving_a_product_keeps_its_files() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.add_image(product_id).await;
    shop.place_order(&[(product_id, 1)]).await;

    shop.delete_product(product_id).await;

    assert_eq!(shop.count_image_files(), FILES_PER_IMAGE);
}

#[tokio::test]
async fn image_cannot_be_deleted_through_another_product() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let url = shop.add_image(product_id).await;
    let other_shop = shop.create_other_shop().await;
    let other_product_id = other_shop.create_product(json!({})).await;

    other_shop
        .delete_image(other_product_id, &url)
        .await
        .expect_success();

    assert_eq!(shop.fetch_image(&url).await.status(), 200);
}

#[tokio::test]
async fn upload_to_another_shop_leaves_no_file() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let other_shop = shop.create_other_shop().await;

    let response = other_shop.post_image(product_id, build_png(8, 8)).await;

    response.assert_error(404, "notFound");
    assert_eq!(shop.count_image_files(), 0);
}
