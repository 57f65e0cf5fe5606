use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "notice_type", rename_all = "camelCase")]
pub enum NoticeType {
    NewOrder,
    Payment,
    LowStock,
    Inquiry,
}

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notice {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub notice_type: NoticeType,
    /// An order for `newOrder` and `payment`, a product for `lowStock`, a thread for `inquiry`.
    pub ref_id: Uuid,
    pub text: String,
    pub detail: String,
    #[schema(required)]
    pub amount_minor: Option<i64>,
    pub read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NoticePage {
    pub items: Vec<Notice>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}
