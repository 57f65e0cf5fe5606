use std::io::{IsTerminal, stdout};

use anjeer_server::{Config, Server};
use clap::Parser;
use mimalloc::MiMalloc;
use tokio::signal::unix::{SignalKind, signal};

/// glibc keeps the freed blocks of password hashing: 650 MiB after a burst of 100 sign-ins.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    tracing_subscriber::fmt()
        .with_env_filter(&config.log_filter)
        .with_ansi(stdout().is_terminal())
        .init();

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown_signal = async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    };

    let server = Server::bind(&config).await?;
    tracing::info!("listening on http://{}", server.local_addr()?);
    server.run_until(shutdown_signal).await?;
    Ok(())
}
