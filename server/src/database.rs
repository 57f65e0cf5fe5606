use std::time::Duration;

use anyhow::Context;
use sqlx::{
    Connection, PgConnection, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_UNCHECKED_IDLE_TIME: Duration = Duration::from_secs(1);

/// Applies the migrations and opens the connection pool.
pub async fn connect_database(config: &Config) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config
        .database_url
        .parse()
        .context("invalid DATABASE_URL")?;
    apply_migrations(&options).await?;

    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size.get() + 1)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(ping_if_idle(connection, metadata.idle_for))
        })
        // JIT compilation takes longer than any of these queries takes to run.
        .connect_lazy_with(options.options([("jit", "off")]));
    Ok(pool)
}

/// Connects directly, because a pool reports a refused connection only as a timeout.
async fn apply_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection = PgConnection::connect_with(options)
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the migrations")?;
    Ok(connection.close().await?)
}

/// By default SQLx pings before every use, which adds a round trip to each query under load.
async fn ping_if_idle(connection: &mut PgConnection, idle_time: Duration) -> sqlx::Result<bool> {
    if idle_time > MAX_UNCHECKED_IDLE_TIME {
        connection.ping().await?;
    }
    Ok(true)
}
