//! HTTP and WebSocket API of the Anjeer vendor app.

mod auth;
mod blocking;
mod calendar;
mod client_time;
mod config;
mod customers;
mod dashboard;
mod database;
mod devices;
mod error;
mod health;
mod http;
mod images;
mod inquiries;
mod jobs;
mod live;
mod mail;
mod money;
mod notices;
mod orders;
mod payments;
mod products;
mod reports;
mod router;
mod server;
mod shops;
mod state;
mod stock;

pub use config::Config;
pub use jobs::Job;
pub use router::build_openapi;
pub use server::Server;
pub use state::AppState;
