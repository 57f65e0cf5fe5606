use std::{future::pending, net::SocketAddr, sync::Arc};

use anjeer_server::{AppState, Config, Job, Server};
use clap::Parser;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool, postgres::PgPoolOptions};
use tempfile::TempDir;

use super::{
    client::{ApiClient, TestResponse},
    database::TestDatabase,
    factories::{PASSWORD, build_credentials},
    polling::wait_until,
    smtp::FakeSmtpServer,
};

/// The real server on a free port, with a database, image directory and SMTP server of its own.
pub struct TestApp {
    pub address: SocketAddr,
    /// Sends no token.
    pub api: ApiClient,
    pub pool: PgPool,
    pub database: TestDatabase,
    pub image_directory: TempDir,
    pub smtp: Arc<FakeSmtpServer>,
    pub config: Config,
    state: AppState,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with_config(|_| {}).await
    }

    pub async fn spawn_with_config(edit_config: impl FnOnce(&mut Config)) -> Self {
        let database = TestDatabase::create().await;
        let image_directory = TempDir::new().unwrap();
        let smtp = FakeSmtpServer::spawn().await;
        let mut config = Config::parse_from([
            "anjeer-server",
            "--bind-address=127.0.0.1:0",
            "--database-pool-size=4",
            &format!("--database-url={}", database.url),
            &format!("--image-directory={}", image_directory.path().display()),
            &format!("--smtp-url={}", smtp.url),
        ]);
        edit_config(&mut config);

        let (address, state) = start_server(&config).await;

        let pool = PgPoolOptions::new()
            .max_connections(4)
            .connect_lazy(&database.url)
            .unwrap();
        Self {
            address,
            api: ApiClient::new(address, None),
            pool,
            database,
            image_directory,
            smtp,
            config,
            state,
        }
    }

    pub async fn register_vendor(&self, email: &str) -> ApiClient {
        let credentials = build_credentials(email, PASSWORD);
        self.create_client(self.api.post("/auth/register", credentials).await)
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.api
            .post("/auth/login", build_credentials(email, password))
            .await
    }

    pub async fn request_password_reset(&self, email: &str) -> TestResponse {
        let request = json!({"email": email});
        self.api.post("/auth/password-reset", request).await
    }

    /// Creates a client that sends the token in `auth_response`.
    pub fn create_client(&self, auth_response: TestResponse) -> ApiClient {
        let session = auth_response.expect_success();
        ApiClient::new(self.address, session["token"].as_str())
    }

    pub async fn run_job(&self, job: Job) {
        job.run(&self.state).await.unwrap();
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    pub async fn assert_invariants(&self) {
        let violations: Vec<String> = sqlx::query_scalar(include_str!("invariants.sql"))
            .fetch_all(&self.pool)
            .await
            .unwrap();
        assert!(violations.is_empty(), "{violations:#?}");
    }

    /// Returns once a query on this database is waiting for a lock.
    pub async fn wait_for_blocked_query(&self) {
        let select_blocked = r#"
            SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'
        "#;
        wait_until(async || {
            let row = sqlx::query(select_blocked).fetch_optional(&self.pool).await;
            row.unwrap().is_some()
        })
        .await;
    }
}

pub async fn start_server(config: &Config) -> (SocketAddr, AppState) {
    let server = Server::bind(config).await.unwrap();
    let address = server.local_addr().unwrap();
    let state = server.state.clone();
    tokio::spawn(server.run_until(pending()));
    (address, state)
}
