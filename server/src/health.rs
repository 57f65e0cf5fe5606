use axum::extract::State;
use sqlx::Connection;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiResult, state::AppState};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

/// Check that the server can reach its database.
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = OK)))]
async fn check_health(State(state): State<AppState>) -> ApiResult<()> {
    state.pool.acquire().await?.ping().await?;
    Ok(())
}
