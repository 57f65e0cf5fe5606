use std::sync::Arc;

use sqlx::PgPool;

use crate::{images::ImageStorage, live::EventHub, mail::Mailer};

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub event_hub: EventHub,
    pub image_storage: ImageStorage,
    /// `None` without `SMTP_URL`.
    pub mailer: Option<Arc<Mailer>>,
}
