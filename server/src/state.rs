use sqlx::PgPool;

use crate::live::EventHub;

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub event_hub: EventHub,
}
