use std::{
    fs::{self, File},
    time::SystemTime,
};

use anjeer_server::Job;
use uuid::Uuid;

use crate::support::{EMAIL, TestShop};

const EXPIRING_TABLES: [&str; 3] = ["sessions", "password_reset_codes", "throttle_counters"];

fn create_file(shop: &TestShop, file_name: &str) {
    File::create(shop.app.image_directory.path().join(file_name)).unwrap();
}

fn backdate_files(shop: &TestShop) {
    for entry in fs::read_dir(&shop.app.image_directory).unwrap() {
        let file = File::open(entry.unwrap().path()).unwrap();
        file.set_modified(SystemTime::UNIX_EPOCH).unwrap();
    }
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
async fn old_image_files_without_a_row_are_deleted() {
    let shop = TestShop::spawn().await;
    for suffix in [".jpg", "-thumbnail.jpg", ".jpg.partial"] {
        create_file(&shop, &format!("{}{suffix}", Uuid::new_v4()));
    }
    backdate_files(&shop);

    shop.app.run_job(Job::DeleteOrphanedImages).await;

    assert_eq!(shop.count_image_files(), 0);
}

#[tokio::test]
async fn referenced_recent_and_unrelated_files_are_kept() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.add_image(product_id).await;
    create_file(&shop, "notes.txt");
    backdate_files(&shop);
    create_file(&shop, &format!("{}.jpg", Uuid::new_v4()));
    let file_count = shop.count_image_files();

    shop.app.run_job(Job::DeleteOrphanedImages).await;

    assert_eq!(shop.count_image_files(), file_count);
}
