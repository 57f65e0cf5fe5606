//! HTTP and WebSocket API of the Anjeer vendor app.

mod auth;
mod config;
mod dashboard;
mod error;
mod health;
mod http;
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
