mod app;
mod client;
mod database;
mod factories;
mod images;
mod json;
mod polling;
mod shop;
mod socket;
mod storefront;

pub use app::TestApp;
pub use client::{TestResponse, count_successes};
pub use factories::*;
pub use images::*;
pub use json::*;
pub use shop::TestShop;
pub use socket::TestSocket;
pub use storefront::*;
