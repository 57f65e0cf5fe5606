use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use validator::Validate;

use crate::{
    auth::CurrentSession,
    error::ApiResult,
    http::{extract::ValidatedJson, input::trim_text},
    state::AppState,
};

#[derive(Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "device_platform", rename_all = "camelCase")]
enum DevicePlatform {
    Android,
    Ios,
}

#[derive(Deserialize, ToSchema, Validate)]
struct RegisterDeviceRequest {
    /// Identifies one installation of the app.
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = 500, message = "token must have 1 to 500 characters"))]
    token: String,
    platform: DevicePlatform,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(register_device))
}

/// Register an installation. It belongs to the vendor who registered it last.
#[utoipa::path(
    post, path = "/devices", tag = "devices",
    request_body = RegisterDeviceRequest,
    responses((status = NO_CONTENT)),
)]
async fn register_device(
    State(state): State<AppState>,
    session: CurrentSession,
    ValidatedJson(request): ValidatedJson<RegisterDeviceRequest>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        r#"
        INSERT INTO device_tokens (token, vendor_id, platform)
        VALUES ($1, $2, $3)
        ON CONFLICT (token) DO UPDATE
        SET vendor_id = excluded.vendor_id, platform = excluded.platform, updated_at = now()
        "#,
        request.token,
        session.vendor_id,
        request.platform as _,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
