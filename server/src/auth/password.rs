use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

use crate::{
    blocking::run_blocking_task,
    error::{ApiError, ApiResult},
};

/// A hash takes 19 MiB and a whole core, so a burst of sign-ins has to queue.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(2);

/// Checks the length of a password that is about to be stored. `field` names it in the error.
pub fn validate_new_password(field: &str, password: &str) -> ApiResult<()> {
    if (8..=128).contains(&password.chars().count()) {
        Ok(())
    } else {
        Err(ApiError::from_field(field, "Use 8 to 128 characters"))
    }
}

pub async fn hash_password(password: String) -> anyhow::Result<String> {
    let task = move || Argon2::default().hash_password(password.as_bytes());
    let password_hash = run_blocking_task(&HASHING_PERMITS, task).await??;
    Ok(password_hash.to_string())
}

/// `password_hash` is `None` for an unknown account, which fails after an equally long delay.
pub async fn verify_password(
    password: String,
    password_hash: Option<&str>,
) -> anyhow::Result<bool> {
    let Some(password_hash) = password_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    let password_hash = PasswordHash::new(password_hash)?;
    let task = move || Argon2::default().verify_password(password.as_bytes(), &password_hash);
    Ok(run_blocking_task(&HASHING_PERMITS, task).await?.is_ok())
}
