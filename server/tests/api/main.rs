//! Integration tests. They form one binary so that the server is linked once.

mod auth;
mod dashboard;
mod health;
mod http;
mod images;
mod inquiries;
mod jobs;
mod live;
mod notices;
mod orders;
mod payments;
mod products;
mod reports;
mod shop;
mod stock;
mod support;
mod system;
