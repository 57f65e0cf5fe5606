//! Fixed-window limits on attempts, per account and per client address.

use std::net::IpAddr;

use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};

use crate::error::{ApiError, ApiResult};

const MAX_ATTEMPTS_PER_ACCOUNT: i32 = 10;
/// Higher than the account limit because mobile carriers put many phones behind one address.
const MAX_ATTEMPTS_PER_ADDRESS: i32 = 100;

/// Each action has counters of its own.
#[derive(Clone, Copy, Debug)]
pub enum ThrottledAction {
    VerifyPassword,
    RequestResetCode,
    VerifyResetCode,
}

impl ThrottledAction {
    const ALL: [Self; 3] = [
        Self::VerifyPassword,
        Self::RequestResetCode,
        Self::VerifyResetCode,
    ];

    /// Counts the attempt before its outcome is known, so that parallel ones cannot pass the limit.
    pub async fn begin_attempt(
        self,
        pool: &PgPool,
        email: &str,
        client_ip: IpAddr,
    ) -> ApiResult<Attempt> {
        let address_key = self.hash_key(&client_ip.to_string());
        let account_key = self.hash_key(email);
        let window_minutes = match self {
            Self::VerifyPassword => 15,
            Self::RequestResetCode | Self::VerifyResetCode => 60,
        };

        if increment_counter(pool, &address_key, window_minutes).await? > MAX_ATTEMPTS_PER_ADDRESS
            || increment_counter(pool, &account_key, window_minutes).await?
                > MAX_ATTEMPTS_PER_ACCOUNT
        {
            return Err(ApiError::TooManyAttempts { window_minutes });
        }
        Ok(Attempt {
            key_hashes: [address_key, account_key],
        })
    }

    fn hash_key(self, email_or_address: &str) -> Vec<u8> {
        Sha256::digest(format!("{self:?}:{email_or_address}")).to_vec()
    }
}

/// An attempt that counts towards the limits unless `record_success` is called.
pub struct Attempt {
    key_hashes: [Vec<u8>; 2],
}

impl Attempt {
    pub async fn record_success(self, pool: &PgPool) -> sqlx::Result<()> {
        // One statement per row, so that concurrent sign-ins cannot deadlock.
        for key_hash in self.key_hashes {
            sqlx::query!(
                r#"
                UPDATE throttle_counters
                SET attempt_count = attempt_count - 1
                WHERE key_hash = $1
                "#,
                key_hash,
            )
            .execute(pool)
            .await?;
        }
        Ok(())
    }
}

pub async fn clear_account_throttle(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<()> {
    let key_hashes = ThrottledAction::ALL.map(|action| action.hash_key(email));
    sqlx::query!(
        r#"
        DELETE FROM throttle_counters
        WHERE key_hash = ANY($1)
        "#,
        &key_hashes,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn increment_counter(
    pool: &PgPool,
    key_hash: &[u8],
    window_minutes: i32,
) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        r#"
        INSERT INTO throttle_counters AS counter (key_hash, attempt_count, expires_at)
        VALUES ($1, 1, now() + make_interval(mins => $2))
        ON CONFLICT (key_hash) DO UPDATE
        SET attempt_count =
                CASE WHEN counter.expires_at > now() THEN counter.attempt_count + 1 ELSE 1 END,
            expires_at =
                CASE WHEN counter.expires_at > now() THEN counter.expires_at
                ELSE excluded.expires_at END
        RETURNING attempt_count
        "#,
        key_hash,
        window_minutes,
    )
    .fetch_one(pool)
    .await
}
