use anjeer_server::Job;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::TestShop;

/// Ages all notices by `minutes`, runs the job as two servers would, and returns all mail so far.
async fn run_job_after(shop: &TestShop, minutes: i32) -> Vec<String> {
    sqlx::query(
        r#"
        UPDATE notices
        SET created_at = created_at - make_interval(mins => $1),
            mailed_at = mailed_at - make_interval(mins => $1)
        "#,
    )
    .bind(minutes)
    .execute(&shop.app.pool)
    .await
    .unwrap();
    join_all((0..2).map(|_| shop.app.run_job(Job::QueueOrderSummaries))).await;
    shop.app.flush_mail().await
}

#[tokio::test]
async fn unseen_orders_are_listed_in_one_mail_after_ten_minutes() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.place_order(&[(product_id, 1)]).await;
    shop.place_order(&[(product_id, 2)]).await;

    let messages = run_job_after(&shop, 10).await;

    assert_eq!(messages.len(), 1);
    assert!(messages[0].contains("Subject: 2 new orders are waiting"));
    assert!(messages[0].contains("#1001, Meera Nair, INR 1200.00\n#1002, Meera Nair, INR 2400.00"));
}

#[tokio::test]
async fn order_is_mailed_only_once() {
    let (shop, _) = TestShop::spawn_with_order().await;
    run_job_after(&shop, 10).await;

    assert_eq!(run_job_after(&shop, 60).await.len(), 1);
}

#[tokio::test]
async fn summaries_are_at_least_ten_minutes_apart() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for _ in 0..2 {
        shop.place_order(&[(product_id, 1)]).await;
        run_job_after(&shop, 5).await;
    }

    assert_eq!(run_job_after(&shop, 5).await.len(), 1);
    assert_eq!(run_job_after(&shop, 5).await.len(), 2);
}

#[tokio::test]
async fn recent_order_is_not_mailed() {
    let (shop, _) = TestShop::spawn_with_order().await;

    assert!(run_job_after(&shop, 9).await.is_empty());
}

#[tokio::test]
async fn confirmed_order_is_not_mailed() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    shop.transition_order(order_id, &["Confirmed"]).await;

    assert!(run_job_after(&shop, 10).await.is_empty());
}

#[tokio::test]
async fn order_whose_notice_was_read_is_not_mailed() {
    let (shop, _) = TestShop::spawn_with_order().await;
    shop.api
        .post("/notices/read", json!({}))
        .await
        .expect_success();

    assert!(run_job_after(&shop, 10).await.is_empty());
}

#[tokio::test]
async fn new_order_preference_disables_the_mail() {
    let (shop, _) = TestShop::spawn_with_order().await;
    shop.api
        .patch("/shop/notification-prefs", json!({"newOrder": false}))
        .await
        .expect_success();

    assert!(run_job_after(&shop, 10).await.is_empty());
}

#[tokio::test]
async fn customer_name_cannot_add_a_line() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let mut order = shop.build_order(&[(product_id, 1)]);
    order.customer_name = "Meera\n#9999, Refund";
    shop.insert_order(&order).await;

    let messages = run_job_after(&shop, 10).await;

    assert!(messages[0].contains("#1001, Meera #9999, Refund, INR"));
}
