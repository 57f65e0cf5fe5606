use axum::{
    Json,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::error_code::ErrorCode;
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
    /// Present for `overpayment`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    due_minor: Option<i64>,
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
            due_minor: get_due_minor(&self),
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

fn get_due_minor(error: &ApiError) -> Option<i64> {
    match error {
        ApiError::Overpayment { due } => Some(due.amount_minor),
        _ => None,
    }
}
