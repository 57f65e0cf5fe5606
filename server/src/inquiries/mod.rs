//! Conversations between customers and the vendor. Database triggers keep each thread's state.

mod message_queries;
mod message_routes;
mod model;
mod thread_cursor;
mod thread_queries;
mod thread_routes;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    thread_routes::build_routes().merge(message_routes::build_routes())
}
