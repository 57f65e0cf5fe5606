use axum::{Json, extract::State, http::StatusCode};
use axum_client_ip::ClientIp;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    model::{AuthSession, Credentials},
    password::{hash_password, validate_new_password, verify_password},
    queries,
    session::{CurrentSession, create_session, delete_session},
    throttle::ThrottledAction,
};
use crate::{
    error::{ApiError, ApiResult},
    http::{error_response::ErrorBody, extract::ValidatedJson},
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(register_vendor))
        .routes(routes!(log_in))
        .routes(routes!(log_out))
}

/// Create an account and its first session.
#[utoipa::path(
    post, path = "/auth/register", tag = "auth",
    security(()),
    request_body = Credentials,
    responses(
        (status = CREATED, body = AuthSession),
        (status = CONFLICT, body = ErrorBody, description = "emailTaken"),
    ),
)]
async fn register_vendor(
    State(state): State<AppState>,
    ValidatedJson(credentials): ValidatedJson<Credentials>,
) -> ApiResult<(StatusCode, Json<AuthSession>)> {
    validate_new_password("password", &credentials.password)?;
    let password_hash = hash_password(credentials.password).await?;

    let mut transaction = state.pool.begin().await?;
    let vendor = queries::insert_vendor(&mut transaction, &credentials.email, &password_hash)
        .await?
        .ok_or(ApiError::EmailTaken)?;
    let auth_session = create_session(&mut *transaction, vendor).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(auth_session)))
}

/// Start a session.
#[utoipa::path(
    post, path = "/auth/login", tag = "auth",
    security(()),
    request_body = Credentials,
    responses(
        (status = OK, body = AuthSession),
        (status = UNAUTHORIZED, body = ErrorBody, description = "invalidCredentials"),
        (status = TOO_MANY_REQUESTS, body = ErrorBody, description = "tooManyAttempts"),
    ),
)]
async fn log_in(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    ValidatedJson(credentials): ValidatedJson<Credentials>,
) -> ApiResult<Json<AuthSession>> {
    let attempt = ThrottledAction::VerifyPassword
        .begin_attempt(&state.pool, &credentials.email, client_ip)
        .await?;
    let vendor = queries::find_vendor_by_email(&state.pool, &credentials.email).await?;
    let password_hash = vendor.as_ref().map(|vendor| vendor.password_hash.as_str());
    let is_valid = verify_password(credentials.password, password_hash).await?;
    let vendor = vendor
        .filter(|_| is_valid)
        .ok_or(ApiError::InvalidCredentials)?;
    attempt.record_success(&state.pool).await?;
    Ok(Json(create_session(&state.pool, vendor).await?))
}

/// End the current session and close its sockets.
#[utoipa::path(post, path = "/auth/logout", tag = "auth", responses((status = NO_CONTENT)))]
async fn log_out(State(state): State<AppState>, session: CurrentSession) -> ApiResult<StatusCode> {
    delete_session(&state.pool, &session).await?;
    Ok(StatusCode::NO_CONTENT)
}
