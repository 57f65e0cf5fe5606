use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::http::input::{normalize_email, validate_email};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Vendor {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub created_at: DateTime<Utc>,
    #[serde(skip)]
    pub password_hash: String,
}

#[derive(Serialize, ToSchema)]
pub struct AuthSession {
    /// Bearer token. It expires after 90 days without use.
    pub token: String,
    pub vendor: Vendor,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct Credentials {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(custom(function = validate_email))]
    #[schema(format = Email)]
    pub email: String,
    /// 8 to 128 characters.
    #[schema(format = Password)]
    pub password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    pub current_password: String,
    pub new_password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PasswordResetRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(custom(function = validate_email))]
    #[schema(format = Email)]
    pub email: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ConfirmPasswordResetRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(custom(function = validate_email))]
    #[schema(format = Email)]
    pub email: String,
    /// The six digits from the mail. Spaces are ignored.
    pub code: String,
    pub new_password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct DeleteAccountRequest {
    pub password: String,
}
