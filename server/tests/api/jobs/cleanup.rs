use std::{fs::File, time::SystemTime};

use anjeer_server::Job;
use uuid::Uuid;

use crate::support::{EMAIL, TestShop};

const EXPIRING_TABLES: [&str; 3] = ["sessions", "password_reset_codes", "throttle_counters"];

const BACKDATE_ORPHANS: &str = "UPDATE orphaned_images SET created_at = now() - interval '2 hours'";

/// The state after a crash between the removal of an image's row and that of its files.
async fn spawn_with_orphaned_image() -> TestShop {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.add_image(product_id).await;
    shop.app.execute_sql("DELETE FROM product_images").await;
    shop
}

#[tokio::test]
async fn expired_rows_are_deleted() {
    let app = TestShop::spawn().await.app;
    app.request_password_reset(EMAIL).await.expect_success();
    let expire_rows = r#"
        UPDATE sessions SET last_used_at = now() - interval '91 days';
        UPDATE password_reset_codes SET expires_at = now();
        UPDATE throttle_counters SET expires_at = now();
    "#;
    app.execute_sql(expire_rows).await;

    app.run_job(Job::DeleteExpiredRows).await;

    for table in EXPIRING_TABLES {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn unexpired_rows_are_kept() {
    let app = TestShop::spawn().await.app;
    app.request_password_reset(EMAIL).await.expect_success();

    app.run_job(Job::DeleteExpiredRows).await;

    for table in EXPIRING_TABLES {
        assert!(app.count_rows(table).await > 0, "{table}");
    }
}

#[tokio::test]
async fn stale_orphaned_image_is_deleted() {
    let shop = spawn_with_orphaned_image().await;
    shop.app.execute_sql(BACKDATE_ORPHANS).await;

    shop.app.run_job(Job::DeleteOrphanedImages).await;

    assert_eq!(shop.count_image_files(), 0);
}

#[tokio::test]
async fn recent_orphaned_image_is_kept() {
    let shop = spawn_with_orphaned_image().await;

    shop.app.run_job(Job::DeleteOrphanedImages).await;

    assert_eq!(shop.count_image_files(), 2);
}

#[tokio::test]
async fn image_of_a_product_is_kept() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.add_image(product_id).await;
    shop.app.execute_sql(BACKDATE_ORPHANS).await;

    shop.app.run_job(Job::DeleteOrphanedImages).await;

    assert_eq!(shop.count_image_files(), 2);
}

#[tokio::test]
async fn old_image_unknown_to_the_database_is_kept() {
    let shop = TestShop::spawn().await;
    let file_name = format!("{}.jpg", Uuid::new_v4());
    let file = File::create(shop.app.image_directory.path().join(file_name)).unwrap();
    file.set_modified(SystemTime::UNIX_EPOCH).unwrap();

    shop.app.run_job(Job::DeleteOrphanedImages).await;

    assert_eq!(shop.count_image_files(), 1);
}
