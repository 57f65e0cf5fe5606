use std::{convert::Infallible, time::Duration};

use axum::extract::ws::WebSocket;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};

use super::{
    connection::{CloseReason, Connection},
    model::{LiveClientMessage, LiveEvent, LiveHandshake},
};
use crate::{auth::authenticate_token, state::AppState};

const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(5);
const PING_INTERVAL: Duration = Duration::from_secs(30);

pub async fn serve_socket(socket: WebSocket, state: AppState) {
    let mut connection = Connection::new(socket);
    let Err(close_reason) = stream_events(&mut connection, &state).await;
    connection.close(close_reason).await;
}

async fn stream_events(
    connection: &mut Connection,
    state: &AppState,
) -> Result<Infallible, CloseReason> {
    let LiveHandshake { token } = timeout(HANDSHAKE_TIMEOUT, connection.receive_json())
        .await
        .map_err(|_| CloseReason::HandshakeTimeout)??;
    let session = authenticate_token(&state.pool, &token).await?;
    let mut subscription = state.event_hub.subscribe(session.require_shop()?.id);
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);

    let mut event = LiveEvent::Resync;
    loop {
        // A sign-out publishes `Resync`, and any other `Resync` may stand for a missed sign-out.
        if event == LiveEvent::Resync {
            authenticate_token(&state.pool, &token).await?;
        }
        connection.send_event(event).await?;

        event = loop {
            tokio::select! {
                event = subscription.receive_event() => break event,
                message = connection.receive_json() => match message? {
                    LiveClientMessage::Ping => break LiveEvent::Pong,
                },
                _ = ping_timer.tick() => connection.send_ping().await?,
            }
        };
    }
}
