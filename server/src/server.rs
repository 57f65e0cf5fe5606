use std::{io, net::SocketAddr, sync::Arc};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use sqlx::postgres::PgListener;
use tokio::net::{TcpListener, TcpStream};

use crate::{
    config::Config,
    database::connect_database,
    images::ImageStorage,
    jobs::start_scheduler,
    live::{self, EventHub},
    mail::Mailer,
    router::build_router,
    state::AppState,
};

pub struct Server {
    tcp_listener: TcpListener,
    event_listener: PgListener,
    router: Router,
    pub state: AppState,
}

impl Server {
    /// Connects to the database, applies the migrations and binds `config.bind_address`.
    pub async fn bind(config: &Config) -> anyhow::Result<Self> {
        let pool = connect_database(config).await?;

        let image_storage = ImageStorage::open(&config.image_directory)
            .await
            .with_context(|| format!("cannot open IMAGE_DIRECTORY {:?}", config.image_directory))?;
        let event_listener = live::connect_listener(&pool).await?;
        let tcp_listener = TcpListener::bind(config.bind_address)
            .await
            .with_context(|| format!("cannot bind BIND_ADDRESS {}", config.bind_address))?;
        let state = AppState {
            pool,
            event_hub: EventHub::default(),
            image_storage,
            mailer: Mailer::from_config(config)?.map(Arc::new),
        };
        let router = build_router(config, state.clone());
        Ok(Self {
            tcp_listener,
            event_listener,
            router,
            state,
        })
    }

    pub fn local_addr(&self) -> io::Result<SocketAddr> {
        self.tcp_listener.local_addr()
    }

    /// Serves until `shutdown_signal` resolves, then completes the requests in progress.
    pub async fn run_until(
        self,
        shutdown_signal: impl Future<Output = ()> + Send + 'static,
    ) -> anyhow::Result<()> {
        let mut scheduler = start_scheduler(&self.state).await?;
        let event_task = tokio::spawn(live::forward_events(
            self.event_listener,
            self.state.clone(),
        ));
        let service = self
            .router
            .into_make_service_with_connect_info::<SocketAddr>();
        axum::serve(self.tcp_listener.tap_io(enable_tcp_nodelay), service)
            .with_graceful_shutdown(shutdown_signal)
            .await?;

        scheduler.shutdown().await?;
        event_task.abort();
        self.state.pool.close().await;
        Ok(())
    }
}

/// Nagle's algorithm would delay the second of two consecutive live events.
fn enable_tcp_nodelay(stream: &mut TcpStream) {
    if let Err(error) = stream.set_nodelay(true) {
        tracing::warn!(%error, "cannot set TCP_NODELAY");
    }
}
