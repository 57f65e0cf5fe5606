use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ApiError;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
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
    ProductUnavailable,
    Overpayment,
    OrderCancelled,
    PaymentNotVoidable,
    PaymentNotRefundable,
    MailUnavailable,
    AlreadySaved,
    ServiceUnavailable,
    ImageStorageUnavailable,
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
            ApiError::ProductUnavailable => Self::ProductUnavailable,
            ApiError::Overpayment { .. } => Self::Overpayment,
            ApiError::OrderCancelled => Self::OrderCancelled,
            ApiError::PaymentNotVoidable => Self::PaymentNotVoidable,
            ApiError::PaymentNotRefundable => Self::PaymentNotRefundable,
            ApiError::MailUnavailable => Self::MailUnavailable,
            ApiError::AlreadySaved { .. } => Self::AlreadySaved,
            ApiError::DatabaseUnavailable(_) => Self::ServiceUnavailable,
            ApiError::ImageStorageUnavailable(_) => Self::ImageStorageUnavailable,
            ApiError::Internal(_) => Self::InternalError,
        }
    }
}

impl ErrorCode {
    pub fn to_status(self) -> StatusCode {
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
            | Self::ImagesChanged
            | Self::ProductUnavailable
            | Self::Overpayment
            | Self::OrderCancelled
            | Self::PaymentNotVoidable
            | Self::PaymentNotRefundable
            | Self::MailUnavailable
            | Self::AlreadySaved => StatusCode::CONFLICT,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            // Not 503, which the app takes to mean that the whole server is unreachable.
            Self::ImageStorageUnavailable => StatusCode::INSUFFICIENT_STORAGE,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }
}
