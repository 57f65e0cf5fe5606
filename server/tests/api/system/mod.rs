//! Guarantees that span several features.

mod concurrency;
mod faults;
mod invariants;
mod isolation;
mod multiple_servers;
mod shutdown;
mod storefront_role;
