use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::notices::Notice;

/// A message from the server on `/live`. `id` names a record that was created, changed or deleted.
#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum LiveEvent {
    /// Events may have been missed, so the client must fetch everything again.
    Resync,
    Pong,
    Order {
        id: Uuid,
    },
    Product {
        id: Uuid,
    },
    Notice {
        id: Uuid,
        /// The notice if it is new. Null when this one, and possibly others, were marked as read.
        #[schema(required)]
        notice: Option<Box<Notice>>,
    },
    Thread {
        id: Uuid,
    },
    Shop {
        id: Uuid,
    },
}

/// The client's first message on `/live`.
#[derive(Deserialize)]
pub struct LiveHandshake {
    pub token: String,
}

/// A message from the client on `/live`, after the initial `{token}`.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum LiveClientMessage {
    Ping,
}
