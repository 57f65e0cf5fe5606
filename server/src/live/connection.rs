//! JSON messages over a WebSocket, with detection of dead and stalled peers.

use std::time::Duration;

use axum::{
    body::Bytes,
    extract::ws::{CloseFrame, Message, WebSocket, close_code},
};
use serde::de::DeserializeOwned;
use serde_json::json;
use tokio::time::timeout;

use super::model::LiveEvent;
use crate::error::ApiError;

/// Bounds how long a client that has stopped reading keeps its socket.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_UNANSWERED_PINGS: u8 = 2;

pub enum CloseReason {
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
            CloseReason::Disconnected => (close_code::AWAY, "no response"),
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

pub struct Connection {
    socket: WebSocket,
    unanswered_ping_count: u8,
}

impl Connection {
    pub fn new(socket: WebSocket) -> Self {
        Self {
            socket,
            unanswered_ping_count: 0,
        }
    }

    pub async fn receive_json<T: DeserializeOwned>(&mut self) -> Result<T, CloseReason> {
        while let Some(message) = self.socket.recv().await {
            self.unanswered_ping_count = 0;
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

    pub async fn send_event(&mut self, event: LiveEvent) -> Result<(), CloseReason> {
        self.send_message(Message::text(json!(event).to_string()))
            .await
    }

    /// Sends a protocol ping, which a phone answers even while the app's timers are suspended.
    pub async fn send_ping(&mut self) -> Result<(), CloseReason> {
        if self.unanswered_ping_count == MAX_UNANSWERED_PINGS {
            return Err(CloseReason::Disconnected);
        }
        self.unanswered_ping_count += 1;
        self.send_message(Message::Ping(Bytes::new())).await
    }

    pub async fn close(mut self, close_reason: CloseReason) {
        // Fails when the peer is already gone, which needs no handling.
        let _ = self
            .send_message(Message::Close(Some(close_reason.into())))
            .await;
    }

    async fn send_message(&mut self, message: Message) -> Result<(), CloseReason> {
        match timeout(SEND_TIMEOUT, self.socket.send(message)).await {
            Ok(Ok(())) => Ok(()),
            Ok(Err(_)) | Err(_) => Err(CloseReason::Disconnected),
        }
    }
}
