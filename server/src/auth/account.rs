use std::net::IpAddr;

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    model::Vendor,
    password::verify_password,
    queries,
    session::{CurrentSession, delete_vendor_sessions},
    throttle::{ThrottledAction, clear_account_throttle},
};
use crate::{
    error::{ApiError, ApiResult},
    shops::lock_shop_exclusively,
};

/// Verifies a signed-in vendor's password. A wrong one is an error on `field`, because a 401 would
/// sign the vendor out.
pub async fn reauthenticate_vendor(
    pool: &PgPool,
    session: &CurrentSession,
    client_ip: IpAddr,
    field: &str,
    password: String,
) -> ApiResult<Vendor> {
    let vendor = queries::find_vendor_by_id(pool, session.vendor_id)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    let attempt = ThrottledAction::VerifyPassword
        .begin_attempt(pool, &vendor.email, client_ip)
        .await?;
    if !verify_password(password, Some(&vendor.password_hash)).await? {
        return Err(ApiError::from_field(field, "This password is incorrect"));
    }
    attempt.record_success(pool).await?;
    Ok(vendor)
}

/// Deletes all of the vendor's rows, and returns the images whose files the caller must delete.
pub async fn delete_account_rows(
    connection: &mut PgConnection,
    vendor: &Vendor,
) -> sqlx::Result<Vec<Uuid>> {
    lock_shop_exclusively(connection, vendor.id).await?;
    // Before the shop, which the trigger that closes their sockets reads.
    delete_vendor_sessions(connection, vendor.id, None).await?;
    clear_account_throttle(connection, &vendor.email).await?;
    queries::delete_vendor(connection, vendor.id).await
}
