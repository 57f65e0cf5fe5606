use serde_json::{Value, json};

use crate::support::TestShop;

fn list_invalid_values() -> Vec<(&'static str, Value)> {
    vec![
        ("name", json!("  ")),
        ("name", json!("x".repeat(81))),
        ("name", json!("Dried\0Figs")),
        ("description", json!("x".repeat(1001))),
        ("category", json!("sweets")),
        ("packSize", json!(0)),
        ("packSize", json!(0.0005)),
        ("packSize", json!(1e300)),
        ("priceMinor", json!(0)),
        ("priceMinor", json!(12.5)),
        ("priceMinor", json!(1_000_000_000_001_i64)),
        ("stockPacks", json!(-1)),
        ("stockPacks", json!(1_000_001)),
        ("lowStockThreshold", json!(u64::MAX)),
    ]
}

#[tokio::test]
async fn creation_rejects_invalid_values_by_field() {
    let shop = TestShop::spawn().await;

    for (field, value) in list_invalid_values() {
        let response = shop.post_product(json!({field: value})).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn update_rejects_invalid_values_by_field() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    for (field, value) in list_invalid_values() {
        let response = shop.patch_product(product_id, json!({field: value})).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn name_is_unique_regardless_of_case_spacing_and_normalization_form() {
    let shop = TestShop::spawn().await;
    shop.create_product(json!({"name": "Kuru Üzüm"})).await;

    for name in ["KURU ÜZÜM", " kuru  üzüm ", "Kuru U\u{308}zu\u{308}m"] {
        let response = shop.post_product(json!({"name": name})).await;

        response.assert_error(409, "duplicateName");
        response.assert_field_error("name");
    }
}

#[tokio::test]
async fn product_cannot_be_renamed_to_a_taken_name() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.create_product(json!({"name": "Dates"})).await;

    let response = shop
        .patch_product(product_id, json!({"name": "dates"}))
        .await;

    response.assert_error(409, "duplicateName");
}

#[tokio::test]
async fn product_can_change_the_case_of_its_own_name() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let product = shop
        .update_product(product_id, json!({"name": "ROASTED ALMONDS"}))
        .await;

    assert_eq!(product["name"], "ROASTED ALMONDS");
}

#[tokio::test]
async fn another_shop_can_use_the_same_name() {
    let (shop, _) = TestShop::spawn_with_product().await;
    let other_shop = shop.create_other_shop().await;

    assert_eq!(other_shop.post_product(json!({})).await.status, 201);
}

#[tokio::test]
async fn shop_is_limited_to_2000_products() {
    let shop = TestShop::spawn().await;
    let insert_products = r#"
        INSERT INTO products (
            shop_id, name, category, unit, pack_size, price_minor, low_stock_threshold
        )
        SELECT shops.id, 'Product ' || number, 'nuts', 'g', 500, 100, 0
        FROM shops, generate_series(1, 1999) AS number
    "#;
    shop.app.execute_sql(insert_products).await;
    shop.create_product(json!({"name": "Product 2000"})).await;

    let response = shop.post_product(json!({"name": "Product 2001"})).await;

    response.assert_error(409, "productLimitReached");
}
