use std::{env, thread};

use sqlx::{Postgres, migrate::MigrateDatabase};
use tokio::runtime::Runtime;
use url::Url;
use uuid::Uuid;

/// An empty database on the `DATABASE_URL` server, dropped with this value.
///
/// `#[sqlx::test]` derives the name from the test's path, so two runs at once would collide.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let server_url = env::var("DATABASE_URL").expect("DATABASE_URL must be set");
        let mut url = Url::parse(&server_url).unwrap();
        url.set_path(&format!("anjeer_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str()).await.unwrap();
        Self { url: url.into() }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's runtime cannot be blocked on from its own thread.
        thread::scope(|scope| {
            scope.spawn(|| {
                let drop_database = Postgres::force_drop_database(&self.url);
                Runtime::new().unwrap().block_on(drop_database).unwrap();
            });
        });
    }
}
