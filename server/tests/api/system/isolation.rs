use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Operation, ShopRecords, TestShop, list_operations};

fn list_protected_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| !operation.is_public)
}

/// Returns the response of every protected GET operation, by operation id.
async fn read_all_routes(shop: &TestShop, records: &ShopRecords) -> Value {
    let mut responses = json!({});
    for operation in list_protected_operations().filter(|operation| operation.method == Method::GET)
    {
        responses[&operation.id] = operation.send_request(&shop.api, records).await.body;
    }
    responses
}

#[test]
fn only_the_expected_operations_are_public() {
    let operations = list_operations();

    let public_paths: Vec<&str> = operations
        .iter()
        .filter(|operation| operation.is_public)
        .map(|operation| operation.path.as_str())
        .collect();

    assert_eq!(
        public_paths,
        [
            "/auth/login",
            "/auth/password-reset",
            "/auth/password-reset/confirm",
            "/auth/register",
            "/health",
            "/images/{fileName}",
            "/live"
        ]
    );
}

#[tokio::test]
async fn protected_operations_reject_a_missing_token() {
    let shop = TestShop::spawn().await;
    let records = shop.create_all_records().await;

    for operation in list_protected_operations() {
        let response = operation.send_request(&shop.app.api, &records).await;

        assert_eq!(response.status, 401, "{}", operation.id);
    }
}

#[tokio::test]
async fn record_is_found_only_by_its_own_shop() {
    let other_shop = TestShop::spawn().await;

    for operation in list_protected_operations().filter(|operation| operation.path.contains("{id}"))
    {
        let shop = other_shop.create_other_shop().await;
        let records = shop.create_all_records().await;

        let other_response = operation.send_request(&other_shop.api, &records).await;
        let owner_response = operation.send_request(&shop.api, &records).await;

        assert_eq!(other_response.status, 404, "{}", operation.id);
        assert_ne!(owner_response.status, 404, "{}", operation.id);
    }
}

#[tokio::test]
async fn no_response_depends_on_the_records_of_another_shop() {
    let shop = TestShop::spawn().await;
    let records = shop.create_all_records().await;
    let expected = read_all_routes(&shop, &records).await;

    shop.create_other_shop().await.create_all_records().await;

    assert_eq!(read_all_routes(&shop, &records).await, expected);
}

#[tokio::test]
async fn no_operation_changes_another_shop() {
    let shop = TestShop::spawn().await;
    let records = shop.create_all_records().await;
    let expected = read_all_routes(&shop, &records).await;

    for operation in list_protected_operations().filter(|operation| operation.method != Method::GET)
    {
        // A new vendor each time, because some operations end the session.
        let other_shop = shop.create_other_shop().await;
        let response = operation.send_request(&other_shop.api, &records).await;

        assert_ne!(response.status, 422, "{}", operation.id);
    }

    assert_eq!(read_all_routes(&shop, &records).await, expected);
}

#[tokio::test]
async fn no_event_reaches_another_shop() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;
    let other_shop = shop.create_other_shop().await;

    other_shop.create_all_records().await;
    other_shop
        .api
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    assert_eq!(shop.drain_events(&mut socket).await, json!([]));
}
