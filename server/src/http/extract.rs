//! Extractors whose rejections are `ApiError`s. axum's own reject with plain text.

use axum::{
    Json,
    extract::{
        FromRequest, FromRequestParts, Query, Request,
        rejection::{JsonRejection, PathRejection},
    },
    http::{StatusCode, request::Parts},
};
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;
use serde_json::Value;
use validator::{Validate, ValidationErrors};

use crate::error::{ApiError, ApiResult};

pub const MAX_JSON_BODY_BYTES: usize = 256 * 1024;

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

pub struct ValidatedJson<T>(pub T);

impl<T: DeserializeOwned + Validate, S: Send + Sync> FromRequest<S> for ValidatedJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let Json(object) = Json::from_request(request, state).await?;
        let body: T = serde_path_to_error::deserialize(Value::Object(object))?;
        body.validate()?;
        Ok(Self(body))
    }
}

pub struct ValidatedQuery<T>(pub T);

impl<T: DeserializeOwned + Validate, S: Send + Sync> FromRequestParts<S> for ValidatedQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let Query(query) = Query::<T>::try_from_uri(&parts.uri)
            .map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?;
        query.validate()?;
        Ok(Self(query))
    }
}

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        Self::NotFound("page")
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge {
                limit_kib: MAX_JSON_BODY_BYTES / 1024,
            },
            _ => Self::MalformedRequest(rejection.body_text()),
        }
    }
}

impl From<serde_path_to_error::Error<serde_json::Error>> for ApiError {
    fn from(error: serde_path_to_error::Error<serde_json::Error>) -> Self {
        match error.path().iter().next() {
            Some(field) => Self::from_field(&field.to_string(), error.to_string()),
            None => Self::MalformedRequest(error.to_string()),
        }
    }
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let field_errors = errors
            .field_errors()
            .into_iter()
            .map(|(field, errors)| (field.to_lower_camel_case(), errors[0].to_string()))
            .collect();
        Self::InvalidFields(field_errors)
    }
}
