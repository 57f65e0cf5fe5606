use reqwest::{Method, header};

use crate::support::TestShop;

#[tokio::test]
async fn json_is_compressed_for_a_client_that_accepts_gzip() {
    let shop = TestShop::spawn().await;
    let request = shop.api.build_request(Method::GET, "/shop/options");

    let response = request.header(header::ACCEPT_ENCODING, "gzip").send().await;

    assert_eq!(
        response.unwrap().headers()[header::CONTENT_ENCODING],
        "gzip"
    );
}
