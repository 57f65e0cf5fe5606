use crate::support::TestApp;

#[tokio::test]
async fn health_check_passes_while_the_database_answers() {
    let app = TestApp::spawn().await;

    assert_eq!(app.api.get("/health").await.status, 200);
}

#[tokio::test]
async fn health_check_reports_an_unavailable_database() {
    let app = TestApp::spawn().await;

    app.database.set_connections_allowed(false).await;
    app.database.terminate_connections().await;

    let response = app.api.get("/health").await;
    response.assert_error(503, "serviceUnavailable");
}
