//! Live updates: trigger → `pg_notify` → `listener` → `hub` → `socket` → client.

mod connection;
mod hub;
mod listener;
mod model;
mod routes;
mod socket;

pub use hub::EventHub;
pub use listener::{connect_listener, forward_events};
pub use model::{LiveClientMessage, LiveEvent};
pub use routes::build_routes;
