use sqlx::{Postgres, migrate::MigrateDatabase};

use crate::support::TestApp;

#[tokio::test]
async fn health_check_passes_while_the_database_answers() {
    let app = TestApp::spawn().await;

    assert_eq!(app.api.get("/health").await.status, 200);
}

#[tokio::test]
async fn health_check_reports_an_unavailable_database() {
    let app = TestApp::spawn().await;

    Postgres::force_drop_database(&app.database.url)
        .await
        .unwrap();

    let response = app.api.get("/health").await;
    response.assert_error(503, "serviceUnavailable");
}
