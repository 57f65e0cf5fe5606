use sqlx::{PgConnection, PgPool};

use super::model::{Account, Vendor};

/// Returns `None` when `email` is taken.
pub async fn insert_vendor(
    connection: &mut PgConnection,
    email: &str,
    password_hash: &str,
) -> sqlx::Result<Option<Vendor>> {
    sqlx::query_as!(
        Vendor,
        r#"
        INSERT INTO vendors (email, password_hash, display_name)
        VALUES ($1, $2, split_part($1, '@', 1))
        ON CONFLICT (email) DO NOTHING
        RETURNING id, email, display_name, created_at
        "#,
        email,
        password_hash,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_account(pool: &PgPool, email: &str) -> sqlx::Result<Option<Account>> {
    sqlx::query!(
        r#"
        SELECT id, email, display_name, created_at, password_hash
        FROM vendors
        WHERE email = $1
        "#,
        email,
    )
    .map(|row| Account {
        vendor: Vendor {
            id: row.id,
            email: row.email,
            display_name: row.display_name,
            created_at: row.created_at,
        },
        password_hash: row.password_hash,
    })
    .fetch_optional(pool)
    .await
}
