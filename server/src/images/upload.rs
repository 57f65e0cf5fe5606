use axum::{
    extract::{
        FromRequest, Multipart, Request,
        multipart::{Field, MultipartError},
    },
    http::StatusCode,
};
use tokio::io::{AsyncSeekExt, AsyncWriteExt};
use utoipa::ToSchema;
use validator::Validate;

use super::storage::ImageStorage;
use crate::{
    error::{ApiError, ApiResult},
    http::input::validate_idempotency_key,
    state::AppState,
};

const MAX_IMAGE_MIB: usize = 10;
const MAX_IMAGE_BYTES: usize = MAX_IMAGE_MIB * 1024 * 1024;
/// Leaves room for the multipart headers and the other field.
pub const MAX_UPLOAD_BODY_BYTES: usize = MAX_IMAGE_BYTES + 16 * 1024;

const IMAGE_TOO_LARGE: ApiError = ApiError::ImageTooLarge {
    limit_mib: MAX_IMAGE_MIB,
};

#[derive(ToSchema, Validate)]
#[schema(rename_all = "camelCase")]
pub struct ImageUpload {
    /// JPEG, PNG or WebP of up to 10 MiB and 8,000 pixels a side.
    #[schema(value_type = String, format = Binary)]
    pub image: std::fs::File,
    #[validate(custom(function = validate_idempotency_key))]
    #[schema(nullable = false)]
    pub idempotency_key: Option<String>,
}

impl FromRequest<AppState> for ImageUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?;

        let mut image = None;
        let mut idempotency_key = None;
        while let Some(field) = multipart.next_field().await? {
            match field.name() {
                Some("image") => image = Some(spool_field(field, &state.image_storage).await?),
                Some("idempotencyKey") => idempotency_key = Some(field.text().await?),
                _ => {}
            }
        }

        let image = image.ok_or_else(|| ApiError::from_field("image", "Choose a photo"))?;
        let upload = Self {
            image,
            idempotency_key,
        };
        upload.validate()?;
        Ok(upload)
    }
}

/// Writes the field to disk, so that uploads waiting to be decoded take no memory.
async fn spool_field(mut field: Field<'_>, storage: &ImageStorage) -> ApiResult<std::fs::File> {
    let mut file = storage.create_temporary_file().await?;
    let mut byte_count = 0;
    while let Some(chunk) = field.chunk().await? {
        byte_count += chunk.len();
        if byte_count > MAX_IMAGE_BYTES {
            return Err(IMAGE_TOO_LARGE);
        }
        file.write_all(&chunk).await?;
    }
    file.flush().await?;
    file.rewind().await?;
    Ok(file.into_std().await)
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => IMAGE_TOO_LARGE,
            _ => Self::MalformedRequest(error.body_text()),
        }
    }
}
