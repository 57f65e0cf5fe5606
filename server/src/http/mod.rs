//! Request parsing and response conventions that every feature shares.

pub mod error_code;
pub mod error_response;
pub mod extract;
pub mod input;
pub mod openapi;
pub mod pagination;
