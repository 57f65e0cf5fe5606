use anjeer_server::Server;
use serde_json::json;
use tokio::{net::TcpStream, sync::oneshot};

use crate::support::{ApiClient, TestShop, wait_until};

#[tokio::test]
async fn shutdown_completes_a_request_in_progress() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let server = Server::bind(&shop.app.config).await.unwrap();
    let address = server.local_addr().unwrap();
    let (shutdown_sender, shutdown_receiver) = oneshot::channel();
    let server_task = tokio::spawn(server.run_until(async { shutdown_receiver.await.unwrap() }));
    // The uncommitted payment holds the order's lock, which keeps the request in progress.
    let mut transaction = shop.app.pool.begin().await.unwrap();
    shop.insert_storefront_payment(&mut *transaction, order_id, 500)
        .await
        .unwrap();
    let api = ApiClient::new(address, shop.api.token.as_deref());
    let path = format!("/orders/{order_id}/status");

    let (response, ()) = tokio::join!(api.post(&path, json!({"status": "Confirmed"})), async {
        shop.app.wait_for_blocked_query().await;
        shutdown_sender.send(()).unwrap();
        wait_until(async || TcpStream::connect(address).await.is_err()).await;
        transaction.commit().await.unwrap();
    });

    assert_eq!(response.status, 200);
    server_task.await.unwrap().unwrap();
}
