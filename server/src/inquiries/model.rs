use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::http::input::{trim_text, validate_customer_name, validate_idempotency_key};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "thread_status")]
pub enum ThreadStatus {
    Open,
    Resolved,
}

#[derive(Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "message_sender", rename_all = "camelCase")]
pub enum MessageSender {
    Customer,
    Vendor,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: Uuid,
    pub customer_name: String,
    #[schema(required)]
    pub order_id: Option<Uuid>,
    pub status: ThreadStatus,
    pub unread_for_vendor: i32,
    pub last_message_at: DateTime<Utc>,
    #[schema(required, value_type = Option<MessagePreview>)]
    pub last_message: Option<Json<MessagePreview>>,
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct MessagePreview {
    from: MessageSender,
    text: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadPage {
    pub items: Vec<Thread>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub thread_id: Uuid,
    #[serde(skip)]
    pub message_no: i64,
    #[serde(rename = "from")]
    pub sender: MessageSender,
    pub text: String,
    pub sent_at: DateTime<Utc>,
    #[schema(required)]
    pub idempotency_key: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePage {
    pub items: Vec<Message>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ThreadFilter {
    pub status: Option<ThreadStatus>,
    pub order_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateThreadRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(custom(function = validate_customer_name))]
    pub customer_name: String,
    pub order_id: Option<Uuid>,
}

/// Omitted fields keep their values.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateThreadRequest {
    pub status: Option<ThreadStatus>,
    /// Null removes the link.
    #[serde(default, deserialize_with = "deserialize_present_id")]
    #[schema(value_type = Option<Uuid>)]
    pub order_id: Option<Option<Uuid>>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct MarkThreadReadRequest {
    /// The newest message that the vendor was shown. Later messages stay unread.
    pub last_message_id: Uuid,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateMessageRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = 2000, message = "Write up to 2,000 characters"))]
    pub text: String,
    #[validate(custom(function = validate_idempotency_key))]
    pub idempotency_key: Option<String>,
}

/// Distinguishes an explicit null, `Some(None)`, from an omitted field.
fn deserialize_present_id<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<Uuid>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}
