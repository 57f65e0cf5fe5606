use axum::{Json, extract::State, http::StatusCode};
use axum_client_ip::ClientIp;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    account::{delete_account_rows, reauthenticate_vendor},
    model::{
        AuthSession, ChangePasswordRequest, ConfirmPasswordResetRequest, DeleteAccountRequest,
        PasswordResetRequest,
    },
    password::{hash_password, validate_new_password},
    queries::update_password_hash,
    reset_code::{consume_code, issue_code, verify_code},
    session::{CurrentSession, create_session, delete_vendor_sessions},
    throttle::{ThrottledAction, clear_account_throttle},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{error_response::ErrorBody, extract::ValidatedJson},
    images::delete_orphans,
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(change_password))
        .routes(routes!(request_password_reset))
        .routes(routes!(confirm_password_reset))
        .routes(routes!(delete_account))
}

/// Change the password and end the vendor's other sessions.
#[utoipa::path(
    post, path = "/auth/password", tag = "auth",
    request_body = ChangePasswordRequest,
    responses((status = NO_CONTENT)),
)]
async fn change_password(
    State(state): State<AppState>,
    session: CurrentSession,
    ClientIp(client_ip): ClientIp,
    ValidatedJson(request): ValidatedJson<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    validate_new_password("newPassword", &request.new_password)?;
    reauthenticate_vendor(
        &state.pool,
        &session,
        client_ip,
        "currentPassword",
        request.current_password,
    )
    .await?;
    let password_hash = hash_password(request.new_password).await?;

    let mut transaction = state.pool.begin().await?;
    update_password_hash(&mut transaction, session.vendor_id, &password_hash).await?;
    delete_vendor_sessions(&mut transaction, session.vendor_id, Some(&session)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mail a reset code. The response is the same whether or not the address has an account.
#[utoipa::path(
    post, path = "/auth/password-reset", tag = "auth",
    security(()),
    request_body = PasswordResetRequest,
    responses(
        (status = NO_CONTENT),
        (status = CONFLICT, body = ErrorBody, description = "mailUnavailable"),
    ),
)]
async fn request_password_reset(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    ValidatedJson(request): ValidatedJson<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    if state.mailer.is_none() {
        return Err(ApiError::MailUnavailable);
    }
    // Successful requests count too, so that nobody can flood an inbox.
    ThrottledAction::RequestResetCode
        .begin_attempt(&state.pool, &request.email, client_ip)
        .await?;
    issue_code(&state.pool, &request.email).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Set a new password with a reset code, end all sessions and start a new one.
#[utoipa::path(
    post, path = "/auth/password-reset/confirm", tag = "auth",
    security(()),
    request_body = ConfirmPasswordResetRequest,
    responses((status = OK, body = AuthSession)),
)]
async fn confirm_password_reset(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    ValidatedJson(request): ValidatedJson<ConfirmPasswordResetRequest>,
) -> ApiResult<Json<AuthSession>> {
    validate_new_password("newPassword", &request.new_password)?;
    let code = verify_code(&state.pool, &request.email, &request.code, client_ip).await?;
    let password_hash = hash_password(request.new_password).await?;

    let mut transaction = state.pool.begin().await?;
    consume_code(&mut transaction, &code).await?;
    let vendor = update_password_hash(&mut transaction, code.vendor_id, &password_hash).await?;
    delete_vendor_sessions(&mut transaction, vendor.id, None).await?;
    // Lets the owner back in after someone else's guesses have throttled the account.
    clear_account_throttle(&mut transaction, &vendor.email).await?;
    let auth_session = create_session(&mut *transaction, vendor).await?;
    transaction.commit().await?;
    Ok(Json(auth_session))
}

/// Delete the account with its shop, records, photos and sessions.
#[utoipa::path(
    delete, path = "/auth/account", tag = "auth",
    request_body = DeleteAccountRequest,
    responses((status = NO_CONTENT)),
)]
async fn delete_account(
    State(state): State<AppState>,
    session: CurrentSession,
    ClientIp(client_ip): ClientIp,
    ValidatedJson(request): ValidatedJson<DeleteAccountRequest>,
) -> ApiResult<StatusCode> {
    let vendor = reauthenticate_vendor(
        &state.pool,
        &session,
        client_ip,
        "password",
        request.password,
    )
    .await?;

    let mut transaction = state.pool.begin().await?;
    let image_ids = delete_account_rows(&mut transaction, &vendor).await?;
    transaction.commit().await?;

    delete_orphans(&state, &image_ids).await;
    Ok(StatusCode::NO_CONTENT)
}
