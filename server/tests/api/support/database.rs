use std::{env, thread};

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::runtime::Runtime;
use url::Url;
use uuid::Uuid;

/// An empty database on the `DATABASE_URL` server, dropped with this value.
///
/// `#[sqlx::test]` derives the name from the test's path, so two runs at once would collide.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("anjeer_test_{}", Uuid::new_v4().simple());
        execute_admin_sql(format!(
            "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        ))
        .await;
        let mut url = Url::parse(&get_admin_url()).unwrap();
        url.set_path(&name);
        Self {
            url: url.into(),
            name,
        }
    }

    pub async fn set_connections_allowed(&self, is_allowed: bool) {
        let name = &self.name;
        execute_admin_sql(format!(
            "ALTER DATABASE {name} ALLOW_CONNECTIONS {is_allowed}"
        ))
        .await;
    }

    pub async fn terminate_connections(&self) {
        let name = &self.name;
        execute_admin_sql(format!(
            r#"
            SELECT pg_terminate_backend(pid)
            FROM pg_stat_activity
            WHERE datname = '{name}' AND usename = current_user
            "#
        ))
        .await;
    }

    async fn drop_database(&self) {
        self.set_connections_allowed(false).await;
        self.terminate_connections().await;
        execute_admin_sql(format!("DROP DATABASE {}", self.name)).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's runtime cannot be blocked on from its own thread.
        thread::scope(|scope| {
            scope.spawn(|| Runtime::new().unwrap().block_on(self.drop_database()));
        });
    }
}

fn get_admin_url() -> String {
    env::var("DATABASE_URL").expect("DATABASE_URL must be set")
}

async fn execute_admin_sql(sql: String) {
    let mut connection = PgConnection::connect(&get_admin_url()).await.unwrap();
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(&mut connection)
        .await
        .unwrap();
}
