use std::net::SocketAddr;

use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;

pub struct ApiClient {
    pub token: Option<String>,
    address: SocketAddr,
    client: Client,
}

impl ApiClient {
    pub fn new(address: SocketAddr, token: Option<&str>) -> Self {
        Self {
            token: token.map(str::to_owned),
            address,
            client: Client::new(),
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::DELETE, path)).await
    }

    /// Returns the body of a GET request that must succeed.
    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.expect_success()
    }

    /// Follows `nextCursor` to the last page. `path` must have a query string.
    pub async fn get_all_pages(&self, path: &str) -> Vec<Value> {
        let mut pages = vec![self.get_json(path).await];
        while let Some(cursor) = pages.last().unwrap()["nextCursor"].as_str() {
            pages.push(self.get_json(&format!("{path}&cursor={cursor}")).await);
        }
        pages
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.address);
        let request = self.client.request(method, url);
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }
}

#[derive(Debug)]
#[must_use]
pub struct TestResponse {
    pub status: u16,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            body: response.json().await.unwrap_or_default(),
        }
    }

    pub fn is_success(&self) -> bool {
        (200..300).contains(&self.status)
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(self.is_success(), "{self:?}");
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(self.status, status, "{self:?}");
        assert_eq!(self.body["code"], code, "{self:?}");
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(422, "validationFailed");
        self.assert_field_error(field);
    }

    #[track_caller]
    pub fn assert_field_error(&self, field: &str) {
        assert!(self.body["fieldErrors"][field].is_string(), "{self:?}");
    }
}

/// Counts the successful responses, and asserts that the others are 409s with `conflict_code`.
#[track_caller]
pub fn count_successes(responses: &[TestResponse], conflict_code: &str) -> usize {
    let (successes, failures): (Vec<_>, Vec<_>) =
        responses.iter().partition(|response| response.is_success());
    for response in failures {
        response.assert_error(409, conflict_code);
    }
    successes.len()
}
