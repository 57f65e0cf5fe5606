use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestResponse, TestShop, assert_fields, collect_field};

async fn mark_read(shop: &TestShop, thread_id: Uuid, message_id: Uuid) -> TestResponse {
    let path = format!("/threads/{thread_id}/read");
    shop.api
        .post(&path, json!({"lastMessageId": message_id}))
        .await
}

#[tokio::test]
async fn customer_message_is_unread_and_previewed() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;

    shop.insert_customer_message(thread_id, " Hello\n").await;

    assert_fields(
        &shop.get_thread(thread_id).await,
        json!({"unreadForVendor": 1, "lastMessage": {"from": "customer", "text": "Hello"}}),
    );
}

#[tokio::test]
async fn customer_message_reopens_a_resolved_thread() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;
    shop.patch_thread(thread_id, json!({"status": "Resolved"}))
        .await
        .expect_success();

    shop.insert_customer_message(thread_id, "Hello").await;

    assert_eq!(shop.get_thread(thread_id).await["status"], "Open");
}

#[tokio::test]
async fn customer_message_creates_a_notice_with_its_start() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;

    shop.insert_customer_message(thread_id, &"🌰".repeat(2000))
        .await;

    let expected = json!({
        "refId": thread_id,
        "text": "Question from Meera Nair",
        "detail": "🌰".repeat(120) + "…",
    });
    assert_fields(&shop.list_notices("inquiry").await[0], expected);
}

#[tokio::test]
async fn customer_message_publishes_a_thread_event() {
    let shop = TestShop::spawn().await;
    let mut socket = shop.open_socket().await;
    let thread_id = shop.insert_thread().await;
    socket.wait_for_event("thread").await;

    shop.insert_customer_message(thread_id, "Hello").await;

    assert_eq!(
        socket.wait_for_event("thread").await["id"],
        json!(thread_id)
    );
}

#[tokio::test]
async fn reply_is_from_the_vendor() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;

    let response = shop.post_reply(thread_id, json!({"text": "Yes"})).await;

    assert_fields(&response.body, json!({"from": "vendor", "text": "Yes"}));
}

#[tokio::test]
async fn reply_does_not_alert_the_vendor() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;

    shop.post_reply(thread_id, json!({"text": "Yes"}))
        .await
        .expect_success();

    assert_eq!(shop.get_thread(thread_id).await["unreadForVendor"], 0);
    assert!(shop.list_notices("inquiry").await.is_empty());
}

#[tokio::test]
async fn repeated_idempotency_key_returns_the_same_reply() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;
    let request = json!({"text": "Yes", "idempotencyKey": "key"});
    let first_response = shop.post_reply(thread_id, request.clone()).await;

    let second_response = shop.post_reply(thread_id, request).await;

    assert_eq!(second_response.body, first_response.expect_success());
}

#[tokio::test]
async fn blank_or_oversized_reply_is_rejected() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;

    for text in [" \n", &"x".repeat(2001)] {
        let response = shop.post_reply(thread_id, json!({"text": text})).await;

        response.assert_invalid_field("text");
    }
}

#[tokio::test]
async fn messages_are_paged_newest_first() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;
    for text in ["A", "B", "C"] {
        shop.insert_customer_message(thread_id, text).await;
    }
    let path = format!("/threads/{thread_id}/messages?limit=2");

    let pages = shop.api.get_all_pages(&path).await;

    let texts: Value = pages
        .iter()
        .map(|page| collect_field(&page["items"], "text"))
        .collect();
    assert_eq!(texts, json!([["C", "B"], ["A"]]));
}

#[tokio::test]
async fn message_after_the_last_one_shown_stays_unread() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;
    let shown_id = shop.insert_customer_message(thread_id, "Hello").await;
    shop.insert_customer_message(thread_id, "Anyone?").await;

    let response = mark_read(&shop, thread_id, shown_id).await;

    assert_eq!(response.body["unreadForVendor"], 1);
}

#[tokio::test]
async fn delayed_request_does_not_make_messages_unread_again() {
    let (shop, thread_id) = TestShop::spawn_with_thread().await;
    let first_id = shop.insert_customer_message(thread_id, "Hello").await;
    let second_id = shop.insert_customer_message(thread_id, "Anyone?").await;
    mark_read(&shop, thread_id, second_id)
        .await
        .expect_success();

    let response = mark_read(&shop, thread_id, first_id).await;

    assert_eq!(response.body["unreadForVendor"], 0);
}
