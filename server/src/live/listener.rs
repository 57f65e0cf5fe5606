use std::time::Duration;

use serde::Deserialize;
use sqlx::{PgPool, postgres::PgListener};
use uuid::Uuid;

use super::{hub::EventHub, model::LiveEvent};
use crate::state::AppState;

const NOTIFY_CHANNEL: &str = "live_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// The payload that the SQL function `publish_event` builds.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ShopEvent {
    shop_id: Uuid,
    #[serde(flatten)]
    event: LiveEvent,
}

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(NOTIFY_CHANNEL).await?;
    Ok(listener)
}

/// Publishes database notifications to the hub until the task is aborted.
pub async fn forward_events(mut listener: PgListener, state: AppState) {
    loop {
        match listener.try_recv().await {
            Ok(Some(notification)) => publish_payload(&state.event_hub, notification.payload()),
            // The listener has reconnected by itself, and notifications in between are lost.
            Ok(None) => state.event_hub.broadcast_resync(),
            Err(error) => {
                tracing::warn!(%error, "LISTEN connection failed");
                listener = reconnect_listener(&state.pool).await;
                state.event_hub.broadcast_resync();
            }
        }
    }
}

fn publish_payload(event_hub: &EventHub, payload: &str) {
    match serde_json::from_str(payload) {
        Ok(ShopEvent { shop_id, event }) => event_hub.publish_event(shop_id, event),
        Err(error) => tracing::warn!(%error, payload, "invalid {NOTIFY_CHANNEL} payload"),
    }
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reconnect for LISTEN"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}
