use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use crate::support::{TestShop, collect_field};

/// Places one order for each pair of name and phone, numbered from 1001.
async fn spawn_with_customers(customers: &[(&'static str, &'static str)]) -> TestShop {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for &customer in customers {
        let mut order = shop.build_order(&[(product_id, 1)]);
        (order.customer_name, order.customer_phone) = customer;
        shop.insert_order(&order).await;
    }
    shop
}

/// Asserts that each search finds exactly the order of the named customer.
async fn assert_matches(shop: &TestShop, cases: &[(&str, &str)]) {
    for (search, expected_name) in cases {
        let encoded_search: String = byte_serialize(search.as_bytes()).collect();
        let path = format!("/orders?search={encoded_search}");
        let names = list_field(shop, &path, "customerName").await;
        assert_eq!(names, json!([expected_name]), "{search}");
    }
}

async fn list_field(shop: &TestShop, path: &str, field: &str) -> Value {
    collect_field(&shop.api.get_json(path).await["items"], field)
}

#[tokio::test]
async fn name_search_ignores_case_accents_and_letter_variants() {
    let names = ["İncir", "Fındık", "بَادَام", "علي", "José"];
    let shop = spawn_with_customers(&names.map(|name| (name, "55555"))).await;

    let cases = [
        ("incir", "İncir"),
        ("FINDIK", "Fındık"),
        ("بادام", "بَادَام"),
        ("علی", "علي"),
        ("jose", "José"),
    ];
    assert_matches(&shop, &cases).await;
}

#[tokio::test]
async fn name_search_matches_all_words_in_any_order() {
    let shop = spawn_with_customers(&[("Meera Nair", "55555"), ("Meera Shah", "55555")]).await;

    assert_matches(&shop, &[(" nair  mee ", "Meera Nair")]).await;
}

#[tokio::test]
async fn wildcard_characters_are_literal() {
    let names = ["100% Nuts", "1000 Nuts", "A_B", "A-B", r"C\D"];
    let shop = spawn_with_customers(&names.map(|name| (name, "55555"))).await;

    let cases = [("100%", "100% Nuts"), ("a_b", "A_B"), (r"\", r"C\D")];
    assert_matches(&shop, &cases).await;
}

#[tokio::test]
async fn phone_search_matches_by_digits_in_any_format() {
    let shop = spawn_with_customers(&[
        ("Meera", "+919000000142"),
        ("Bilal", "+92 300 1234567"),
        ("Noor", "050-765-4321"),
    ])
    .await;

    let cases = [
        ("90000 00142", "Meera"),
        ("००१४२", "Meera"),
        ("0300 123", "Bilal"),
        ("٠٣٠٠١٢٣٤٥٦٧", "Bilal"),
        ("+971 (50) 765 4321", "Noor"),
    ];
    assert_matches(&shop, &cases).await;
}

#[tokio::test]
async fn order_number_matches_with_or_without_a_hash() {
    let shop = spawn_with_customers(&[("Meera", "55555"), ("Bilal", "51001")]).await;

    let cases = [("1002", "Bilal"), ("#1001", "Meera"), ("#١٠٠١", "Meera")];
    assert_matches(&shop, &cases).await;
}

#[tokio::test]
async fn blank_search_matches_every_order() {
    let shop = spawn_with_customers(&[("Meera", "55555")]).await;

    assert_matches(&shop, &[(" ", "Meera")]).await;
}

#[tokio::test]
async fn status_narrows_a_search() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_order(&[(product_id, 1)]).await;
    shop.place_confirmed_order(&[(product_id, 1)]).await;

    let order_numbers = list_field(&shop, "/orders?search=meera&status=Pending", "orderNo").await;

    assert_eq!(order_numbers, json!([1001]));
}

#[tokio::test]
async fn customers_are_listed_once_per_phone_with_their_latest_details() {
    let shop = spawn_with_customers(&[
        ("Bilal", "+92 300 1234567"),
        ("Meera", "+919000000142"),
        ("Bilal Khan", "0300 1234567"),
    ])
    .await;

    let names = list_field(&shop, "/customers", "name").await;

    assert_eq!(names, json!(["Bilal Khan", "Meera"]));
}

#[tokio::test]
async fn search_filters_the_customers() {
    let shop = spawn_with_customers(&[("Meera", "55555"), ("Bilal", "66666")]).await;

    let names = list_field(&shop, "/customers?search=MEE", "name").await;

    assert_eq!(names, json!(["Meera"]));
}
