use axum::{
    Json,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, FieldErrors};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    /// Text to show to the vendor.
    message: String,
    /// Messages by request field name.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<BTreeMap<String, String>>, nullable = false)]
    field_errors: Option<FieldErrors>,
    /// Present for `archivedName` and `insufficientStock`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    product_id: Option<Uuid>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ErrorCode {
    Unauthorized,
    InvalidCredentials,
    TooManyAttempts,
    NotFound,
    ShopNotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    ValidationFailed,
    EmailTaken,
    CurrencyLocked,
    DuplicateName,
    ArchivedName,
    ProductLimitReached,
    StockChanged,
    InsufficientStock,
    StatusAlreadyReached,
    InvalidTransition,
    ImageLimitReached,
    ImagesChanged,
    ServiceUnavailable,
    InternalError,
}

impl From<&ApiError> for ErrorCode {
    fn from(error: &ApiError) -> Self {
        match error {
            ApiError::Unauthorized => Self::Unauthorized,
            ApiError::InvalidCredentials => Self::InvalidCredentials,
            ApiError::TooManyAttempts { .. } => Self::TooManyAttempts,
            ApiError::NotFound(_) => Self::NotFound,
            ApiError::ShopNotFound => Self::ShopNotFound,
            ApiError::MethodNotAllowed => Self::MethodNotAllowed,
            ApiError::PayloadTooLarge { .. } => Self::PayloadTooLarge,
            ApiError::MalformedRequest(_) | ApiError::InvalidFields(_) => Self::ValidationFailed,
            ApiError::EmailTaken => Self::EmailTaken,
            ApiError::CurrencyLocked => Self::CurrencyLocked,
            ApiError::DuplicateName => Self::DuplicateName,
            ApiError::ArchivedName { .. } => Self::ArchivedName,
            ApiError::ProductLimitReached { .. } => Self::ProductLimitReached,
            ApiError::StockChanged { .. } => Self::StockChanged,
            ApiError::InsufficientStock { .. } => Self::InsufficientStock,
            ApiError::StatusAlreadyReached(_) => Self::StatusAlreadyReached,
            ApiError::InvalidTransition { .. } => Self::InvalidTransition,
            ApiError::ImageTooLarge { .. } => Self::PayloadTooLarge,
            ApiError::ImageLimitReached { .. } => Self::ImageLimitReached,
            ApiError::ImagesChanged => Self::ImagesChanged,
            ApiError::DatabaseUnavailable(_) | ApiError::ImageStorageUnavailable(_) => {
                Self::ServiceUnavailable
            }
            ApiError::Internal(_) => Self::InternalError,
        }
    }
}

impl ErrorCode {
    fn to_status(self) -> StatusCode {
        match self {
            Self::Unauthorized | Self::InvalidCredentials => StatusCode::UNAUTHORIZED,
            Self::TooManyAttempts => StatusCode::TOO_MANY_REQUESTS,
            Self::NotFound | Self::ShopNotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::ValidationFailed => StatusCode::UNPROCESSABLE_ENTITY,
            Self::EmailTaken
            | Self::CurrencyLocked
            | Self::DuplicateName
            | Self::ArchivedName
            | Self::ProductLimitReached
            | Self::StockChanged
            | Self::InsufficientStock
            | Self::StatusAlreadyReached
            | Self::InvalidTransition
            | Self::ImageLimitReached
            | Self::ImagesChanged => StatusCode::CONFLICT,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let code = ErrorCode::from(&self);
        let status = code.to_status();
        if status.is_server_error() {
            tracing::error!(error = ?self, "request failed");
        }
        let body = ErrorBody {
            code,
            message: self.to_string(),
            field_errors: get_field_errors(&self),
            product_id: get_product_id(&self),
        };
        (status, Json(body)).into_response()
    }
}

fn get_field_errors(error: &ApiError) -> Option<FieldErrors> {
    let field = match error {
        ApiError::InvalidFields(field_errors) => return Some(field_errors.clone()),
        ApiError::EmailTaken => "email",
        ApiError::CurrencyLocked => "currency",
        ApiError::DuplicateName | ApiError::ArchivedName { .. } => "name",
        ApiError::StockChanged { .. } => "stockPacks",
        _ => return None,
    };
    Some(FieldErrors::from([(field.to_owned(), error.to_string())]))
}

fn get_product_id(error: &ApiError) -> Option<Uuid> {
    match error {
        ApiError::ArchivedName { product_id } | ApiError::InsufficientStock { product_id, .. } => {
            Some(*product_id)
        }
        _ => None,
    }
}
