//! HTTP and WebSocket API of the Anjeer vendor app.

mod auth;
mod blocking;
mod config;
mod dashboard;
mod error;
mod health;
mod http;
mod images;
mod live;
mod notices;
mod orders;
mod products;
mod router;
mod server;
mod shops;
mod state;
mod stock;
mod time;

pub use config::Config;
pub use router::build_openapi;
pub use server::Server;
