//! Vendor accounts and their sessions.

mod account;
mod account_routes;
mod model;
mod password;
mod queries;
mod reset_code;
mod session;
mod session_routes;
mod throttle;

pub use session::{CurrentSession, CurrentShop, SESSION_IDLE_TIMEOUT, authenticate_token};
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    session_routes::build_routes().merge(account_routes::build_routes())
}
