//! Session tokens and the extractors that authenticate them.

use anyhow::Context;
use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};
use chrono::{TimeDelta, Utc};
use chrono_tz::Tz;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{AuthSession, Vendor};
use crate::{
    error::{ApiError, ApiResult},
    money::Currency,
    state::AppState,
};

pub const SESSION_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
/// `last_used_at` is written at most this often, so that most requests only read it.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::hours(1);

/// The session of the request's bearer token. Rejects with 401.
pub struct CurrentSession {
    pub vendor_id: Uuid,
    token_hash: Vec<u8>,
    shop: Option<CurrentShop>,
}

/// The signed-in vendor's shop. Rejects with 401, or with 404 until the shop is created.
#[derive(Clone, Copy)]
pub struct CurrentShop {
    pub id: Uuid,
    pub currency: Currency,
    pub time_zone: Tz,
}

impl CurrentSession {
    pub fn require_shop(&self) -> ApiResult<CurrentShop> {
        self.shop.ok_or(ApiError::ShopNotFound)
    }
}

impl FromRequestParts<AppState> for CurrentSession {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ApiError::Unauthorized)?;
        authenticate_token(&state.pool, header.token()).await
    }
}

impl FromRequestParts<AppState> for CurrentShop {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = CurrentSession::from_request_parts(parts, state).await?;
        session.require_shop()
    }
}

/// Fails if the password changed since `vendor` was read, so that a sign-in in progress cannot
/// outlive a password change. Only the token's hash is stored.
pub async fn create_session(
    executor: impl PgExecutor<'_>,
    vendor: Vendor,
) -> ApiResult<AuthSession> {
    let token = hex::encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        r#"
        INSERT INTO sessions (token_hash, vendor_id)
        SELECT $1, id
        FROM vendors
        WHERE id = $2 AND password_hash = $3
        FOR SHARE
        RETURNING vendor_id
        "#,
        hash_token(&token),
        vendor.id,
        vendor.password_hash,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::InvalidCredentials)?;
    Ok(AuthSession { token, vendor })
}

pub async fn authenticate_token(pool: &PgPool, token: &str) -> ApiResult<CurrentSession> {
    let token_hash = hash_token(token);
    let now = Utc::now();
    let row = sqlx::query!(
        r#"
        SELECT sessions.vendor_id, sessions.last_used_at,
            shops.id AS "shop_id?", shops.currency AS "currency?", shops.time_zone AS "time_zone?"
        FROM sessions
        LEFT JOIN shops USING (vendor_id)
        WHERE sessions.token_hash = $1 AND sessions.last_used_at > $2
        "#,
        token_hash,
        now - SESSION_IDLE_TIMEOUT,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    if now - row.last_used_at > RENEWAL_INTERVAL {
        renew_session(pool, &token_hash).await?;
    }

    let shop = match (row.shop_id, row.currency, row.time_zone) {
        (Some(id), Some(currency), Some(time_zone)) => Some(parse_shop(id, &currency, &time_zone)?),
        _ => None,
    };
    Ok(CurrentSession {
        vendor_id: row.vendor_id,
        token_hash,
        shop,
    })
}

pub async fn delete_session(pool: &PgPool, session: &CurrentSession) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        DELETE FROM sessions
        WHERE token_hash = $1
        "#,
        session.token_hash,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_vendor_sessions(
    connection: &mut PgConnection,
    vendor_id: Uuid,
    kept_session: Option<&CurrentSession>,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        DELETE FROM sessions
        WHERE vendor_id = $1 AND token_hash IS DISTINCT FROM $2
        "#,
        vendor_id,
        kept_session.map(|session| session.token_hash.as_slice()),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn renew_session(pool: &PgPool, token_hash: &[u8]) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        UPDATE sessions
        SET last_used_at = now()
        WHERE token_hash = $1
        "#,
        token_hash,
    )
    .execute(pool)
    .await?;
    Ok(())
}

fn parse_shop(id: Uuid, currency: &str, time_zone: &str) -> anyhow::Result<CurrentShop> {
    Ok(CurrentShop {
        id,
        currency: currency.parse()?,
        time_zone: time_zone
            .parse()
            .with_context(|| format!("invalid shops.time_zone {time_zone:?}"))?,
    })
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
