//! Integration tests. They form one binary so that the server is linked once.

mod auth;
mod compression;
mod concurrency;
mod dashboard;
mod errors;
mod health;
mod image_processing;
mod live;
mod notices;
mod order_list;
mod order_stock;
mod order_transitions;
mod product_deletion;
mod product_images;
mod product_validation;
mod products;
mod shop;
mod stock_changes;
mod stock_forecast;
mod storefront_orders;
mod support;
mod throttling;
