//! Integration tests. They form one binary so that the server is linked once.

mod auth;
mod concurrency;
mod dashboard;
mod errors;
mod health;
mod live;
mod notices;
mod order_list;
mod order_stock;
mod order_transitions;
mod product_deletion;
mod product_validation;
mod products;
mod shop;
mod storefront_orders;
mod support;
mod throttling;
