//! Fixed-window limits on failed attempts, per account and per client address.

use std::net::IpAddr;

use sha2::{Digest, Sha256};
use sqlx::PgPool;

use crate::error::{ApiError, ApiResult};

const WINDOW_MINUTES: i32 = 15;
const MAX_FAILURES_PER_ACCOUNT: i32 = 10;
/// Higher than the account limit because mobile carriers put many phones behind one address.
const MAX_FAILURES_PER_ADDRESS: i32 = 100;

/// An attempt that counts as failed unless `record_success` is called.
pub struct Attempt {
    key_hashes: [Vec<u8>; 2],
}

/// Counts the attempt before its outcome is known, so that parallel guesses cannot pass the limit.
pub async fn begin_attempt(pool: &PgPool, email: &str, client_ip: IpAddr) -> ApiResult<Attempt> {
    let address_key = Sha256::digest(format!("address:{client_ip}")).to_vec();
    let account_key = Sha256::digest(format!("account:{email}")).to_vec();

    if increment_counter(pool, &address_key).await? > MAX_FAILURES_PER_ADDRESS
        || increment_counter(pool, &account_key).await? > MAX_FAILURES_PER_ACCOUNT
    {
        return Err(ApiError::TooManyAttempts {
            window_minutes: WINDOW_MINUTES,
        });
    }
    Ok(Attempt {
        key_hashes: [address_key, account_key],
    })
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

async fn increment_counter(pool: &PgPool, key_hash: &[u8]) -> sqlx::Result<i32> {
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
        WINDOW_MINUTES,
    )
    .fetch_one(pool)
    .await
}
