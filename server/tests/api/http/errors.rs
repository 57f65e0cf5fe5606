use reqwest::{Method, header::CONTENT_TYPE};
use serde_json::json;

use crate::support::{TestApp, TestResponse, TestShop};

#[tokio::test]
async fn unknown_path_is_not_found() {
    let app = TestApp::spawn().await;

    app.api.get("/unknown").await.assert_error(404, "notFound");
}

#[tokio::test]
async fn malformed_id_is_not_found() {
    let shop = TestShop::spawn().await;

    let response = shop.api.get("/orders/42").await;

    response.assert_error(404, "notFound");
}

#[tokio::test]
async fn unsupported_method_is_not_allowed() {
    let app = TestApp::spawn().await;

    let response = app.api.delete("/orders").await;

    response.assert_error(405, "methodNotAllowed");
}

#[tokio::test]
async fn malformed_body_fails_validation() {
    let app = TestApp::spawn().await;

    for body in ["", "{", "{}", "null", r#"["asha@example.com", "password"]"#] {
        let request = app
            .api
            .build_request(Method::POST, "/auth/login")
            .header(CONTENT_TYPE, "application/json")
            .body(body);

        let response = TestResponse::fetch(request).await;

        response.assert_error(422, "validationFailed");
    }
}

#[tokio::test]
async fn oversized_body_is_rejected_with_the_limit() {
    let shop = TestShop::spawn().await;
    let description = "x".repeat(256 * 1024);

    let response = shop.post_product(json!({"description": description})).await;

    response.assert_error(413, "payloadTooLarge");
    assert_eq!(
        response.body["message"],
        "The request is larger than 256 KiB"
    );
}

#[tokio::test]
async fn invalid_query_string_fails_validation() {
    let shop = TestShop::spawn().await;

    for path in [
        "/orders?status=Lost",
        "/orders?limit=0",
        "/orders?limit=101",
        "/orders?cursor=abc",
        "/orders?cursor=99999999999999999999",
        "/notices?cursor=%00",
        "/notices?cursor=-8000000000000000000_00000000-0000-0000-0000-000000000000",
    ] {
        let response = shop.api.get(path).await;

        response.assert_error(422, "validationFailed");
    }
}

#[tokio::test]
async fn live_route_rejects_a_request_without_an_upgrade() {
    let app = TestApp::spawn().await;

    let response = app.api.get("/live").await;

    response.assert_error(422, "validationFailed");
}
