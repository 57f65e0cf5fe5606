use std::{convert::Infallible, time::Duration};

use axum::{
    body::Bytes,
    extract::ws::{CloseFrame, Message, WebSocket, close_code},
};
use serde::de::DeserializeOwned;
use serde_json::json;
use tokio::time::{sleep, timeout};

use super::{
    hub::Subscription,
    model::{LiveClientMessage, LiveEvent, LiveHandshake},
};
use crate::{auth::authenticate_token, error::ApiError, state::AppState};

const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(5);
/// Bounds how long a client that has stopped reading keeps its socket.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Writing to an idle socket lets TCP detect a peer that disappeared without closing.
const PING_INTERVAL: Duration = Duration::from_secs(30);

enum CloseReason {
    Disconnected,
    Unauthorized,
    ShopNotFound,
    HandshakeTimeout,
    InvalidMessage,
    ServerError,
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        match error {
            ApiError::Unauthorized => Self::Unauthorized,
            ApiError::ShopNotFound => Self::ShopNotFound,
            _ => {
                tracing::error!(?error, "socket authentication failed");
                Self::ServerError
            }
        }
    }
}

impl From<CloseReason> for CloseFrame {
    fn from(close_reason: CloseReason) -> Self {
        let (code, reason) = match close_reason {
            CloseReason::Disconnected => (close_code::NORMAL, ""),
            CloseReason::Unauthorized => (4401, "invalid or ended session"),
            CloseReason::ShopNotFound => (4404, "vendor has no shop"),
            CloseReason::HandshakeTimeout => (4408, "no token within 5 seconds"),
            CloseReason::InvalidMessage => (close_code::POLICY, "invalid message, or over 4 KiB"),
            CloseReason::ServerError => (close_code::AGAIN, "database unavailable"),
        };
        Self {
            code,
            reason: reason.into(),
        }
    }
}

pub async fn serve_socket(mut socket: WebSocket, state: AppState) {
    let Err(close_reason) = stream_events(&mut socket, &state).await;
    // Fails when the peer is already gone, which needs no handling.
    let _ = send_message(&mut socket, Message::Close(Some(close_reason.into()))).await;
}

async fn stream_events(
    socket: &mut WebSocket,
    state: &AppState,
) -> Result<Infallible, CloseReason> {
    let LiveHandshake { token } = timeout(HANDSHAKE_TIMEOUT, receive_json(socket))
        .await
        .map_err(|_| CloseReason::HandshakeTimeout)??;
    let session = authenticate_token(&state.pool, &token).await?;
    let mut subscription = state.event_hub.subscribe(session.require_shop()?.id);

    let mut event = LiveEvent::Resync;
    loop {
        // A sign-out publishes `Resync`, and any other `Resync` may stand for a missed sign-out.
        if event == LiveEvent::Resync {
            authenticate_token(&state.pool, &token).await?;
        }
        send_event(socket, event).await?;
        event = wait_for_event(socket, &mut subscription).await?;
    }
}

async fn wait_for_event(
    socket: &mut WebSocket,
    subscription: &mut Subscription,
) -> Result<LiveEvent, CloseReason> {
    loop {
        tokio::select! {
            event = subscription.receive_event() => return Ok(event),
            message = receive_json(socket) => {
                return message.map(|LiveClientMessage::Ping| LiveEvent::Pong);
            }
            () = sleep(PING_INTERVAL) => send_message(socket, Message::Ping(Bytes::new())).await?,
        }
    }
}

async fn receive_json<T: DeserializeOwned>(socket: &mut WebSocket) -> Result<T, CloseReason> {
    while let Some(message) = socket.recv().await {
        match message {
            Ok(Message::Text(text)) => {
                return serde_json::from_str(&text).map_err(|_| CloseReason::InvalidMessage);
            }
            // axum answers control frames during the next `recv`.
            Ok(Message::Ping(_) | Message::Pong(_) | Message::Close(_)) => {}
            Ok(Message::Binary(_)) | Err(_) => return Err(CloseReason::InvalidMessage),
        }
    }
    Err(CloseReason::Disconnected)
}

async fn send_event(socket: &mut WebSocket, event: LiveEvent) -> Result<(), CloseReason> {
    send_message(socket, Message::text(json!(event).to_string())).await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), CloseReason> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        Ok(Err(_)) | Err(_) => Err(CloseReason::Disconnected),
    }
}
