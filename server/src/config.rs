use std::{net::SocketAddr, num::NonZeroU32, path::PathBuf};

use axum_client_ip::ClientIpSource;
use clap::Parser;
use lettre::message::Mailbox;

#[derive(Parser)]
#[command(version, about)]
pub struct Config {
    /// PostgreSQL connection URL. The database must exist and use the UTF8 encoding.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of PostgreSQL connections for requests. LISTEN takes one more.
    #[arg(long, env, default_value = "10")]
    pub database_pool_size: NonZeroU32,

    /// IP address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Directory of product photos, created if missing. All instances must share it.
    #[arg(long, env, default_value = "images")]
    pub image_directory: PathBuf,

    /// SMTP server, e.g. `smtps://user:password@host`. Without it, no mail is sent.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: Option<String>,

    /// Sender of all mail.
    #[arg(long, env, default_value = "Anjeer <anjeer@localhost>")]
    pub mail_from: Mailbox,

    /// Source of the client address for throttling, e.g. RightmostXForwardedFor behind a proxy.
    #[arg(long, env, default_value = "ConnectInfo")]
    pub client_ip_source: ClientIpSource,

    /// Log filter in tracing's EnvFilter syntax.
    #[arg(long, env = "RUST_LOG", default_value = "warn,anjeer_server=info")]
    pub log_filter: String,
}
