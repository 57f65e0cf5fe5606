use anjeer_server::Job;
use serde_json::json;

use crate::support::{TestShop, TestSocket, start_server};

#[tokio::test]
async fn change_through_one_server_reaches_a_socket_on_another() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let (second_address, _) = start_server(&shop.app.config).await;
    let mut socket = TestSocket::connect(second_address, shop.api.token.as_deref()).await;
    socket.wait_for_event("resync").await;

    shop.transition_order(order_id, &["Confirmed"]).await;

    assert_eq!(socket.wait_for_event("order").await["id"], json!(order_id));
}

#[tokio::test]
async fn two_servers_send_each_mail_once() {
    let app = TestShop::spawn().await.app;
    let (_, second_state) = start_server(&app.config).await;
    app.enqueue_mail(20, "1 hour").await;

    let ((), result) = tokio::join!(app.run_job(Job::SendMail), Job::SendMail.run(&second_state));

    result.unwrap();
    assert_eq!(app.flush_mail().await.len(), 20);
}
