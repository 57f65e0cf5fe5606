use axum::{
    extract::{State, WebSocketUpgrade, ws::rejection::WebSocketUpgradeRejection},
    response::Response,
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{model::LiveEvent, socket::serve_socket};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const MAX_CLIENT_MESSAGE_BYTES: usize = 4 * 1024;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_live_socket))
}

/// Open a WebSocket that carries the shop's `LiveEvent`s.
///
/// The client sends `{"token": …}` within 5 seconds and receives `resync`. The server closes with
/// 4401 for an invalid or ended session, 4404 when the vendor has no shop, 4408 when the token is
/// late, 1008 for an invalid or oversized message, and 1013 when the database is down.
#[utoipa::path(
    get, path = "/live", tag = "live",
    security(()),
    responses((status = SWITCHING_PROTOCOLS, body = LiveEvent, description = "Each message")),
)]
async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let response = upgrade
        .map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?
        .read_buffer_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_frame_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_message_size(MAX_CLIENT_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(socket, state));
    Ok(response)
}
