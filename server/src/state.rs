use sqlx::PgPool;

use crate::{images::ImageStorage, live::EventHub};

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub event_hub: EventHub,
    pub image_storage: ImageStorage,
}
