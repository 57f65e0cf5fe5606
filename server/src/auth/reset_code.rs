//! Single-use codes that let a vendor choose a new password.

use std::net::IpAddr;

use chrono::{TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    password::{hash_password, verify_password},
    queries::find_vendor_by_email,
    throttle::ThrottledAction,
};
use crate::{
    error::{ApiError, ApiResult},
    mail::{NewMail, enqueue_mail},
};

const CODE_LIFETIME_MINUTES: i64 = 15;
const MAX_ATTEMPTS_PER_CODE: i32 = 5;

pub struct ResetCode {
    pub vendor_id: Uuid,
    code_hash: String,
}

/// Mails a code that replaces any earlier one. Does nothing when `email` has no account.
pub async fn issue_code(pool: &PgPool, email: &str) -> ApiResult<()> {
    // Hashing comes first, so that the response time does not reveal whether the account exists.
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hash = hash_password(code.clone()).await?;
    let Some(vendor) = find_vendor_by_email(pool, email).await? else {
        return Ok(());
    };
    let mail = build_code_mail(vendor.id, &code);

    let mut transaction = pool.begin().await?;
    sqlx::query!(
        r#"
        INSERT INTO password_reset_codes (vendor_id, code_hash, expires_at)
        VALUES ($1, $2, $3)
        ON CONFLICT (vendor_id) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0
        "#,
        vendor.id,
        code_hash,
        mail.expires_at,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_mail(&mut transaction, &mail).await?;
    Ok(transaction.commit().await?)
}

pub async fn verify_code(
    pool: &PgPool,
    email: &str,
    typed_code: &str,
    client_ip: IpAddr,
) -> ApiResult<ResetCode> {
    let attempt = ThrottledAction::VerifyResetCode
        .begin_attempt(pool, email, client_ip)
        .await?;
    let stored_code = sqlx::query_as!(
        ResetCode,
        r#"
        UPDATE password_reset_codes
        SET attempt_count = attempt_count + 1
        WHERE vendor_id = (SELECT id FROM vendors WHERE email = $1)
            AND attempt_count < $2
            AND expires_at > now()
        RETURNING vendor_id, code_hash
        "#,
        email,
        MAX_ATTEMPTS_PER_CODE,
    )
    .fetch_optional(pool)
    .await?;

    let code_hash = stored_code.as_ref().map(|code| code.code_hash.as_str());
    let is_valid = verify_password(typed_code.split_whitespace().collect(), code_hash).await?;
    let code = stored_code
        .filter(|_| is_valid)
        .ok_or_else(build_code_error)?;
    attempt.record_success(pool).await?;
    Ok(code)
}

/// Fails when a concurrent request has used or replaced the code since it was verified.
pub async fn consume_code(connection: &mut PgConnection, code: &ResetCode) -> ApiResult<()> {
    sqlx::query!(
        r#"
        DELETE FROM password_reset_codes
        WHERE vendor_id = $1 AND code_hash = $2
        RETURNING vendor_id
        "#,
        code.vendor_id,
        code.code_hash,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(build_code_error)?;
    Ok(())
}

fn build_code_mail(vendor_id: Uuid, code: &str) -> NewMail {
    NewMail {
        vendor_id,
        subject: "Your Anjeer password reset code".to_owned(),
        body: format!(
            "Enter this code in Anjeer to choose a new password:\n\n{code}\n\n\
             It works once, within {CODE_LIFETIME_MINUTES} minutes.\n\
             If you did not ask for it, you can ignore this email.\n"
        ),
        expires_at: Utc::now() + TimeDelta::minutes(CODE_LIFETIME_MINUTES),
    }
}

fn build_code_error() -> ApiError {
    ApiError::from_field("code", "This code is incorrect or has expired")
}
