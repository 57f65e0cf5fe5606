use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::Vendor;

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
        RETURNING id, email, display_name, created_at, password_hash
        "#,
        email,
        password_hash,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_vendor_by_email(pool: &PgPool, email: &str) -> sqlx::Result<Option<Vendor>> {
    sqlx::query_as!(
        Vendor,
        r#"
        SELECT id, email, display_name, created_at, password_hash
        FROM vendors
        WHERE email = $1
        "#,
        email,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_vendor_by_id(pool: &PgPool, vendor_id: Uuid) -> sqlx::Result<Option<Vendor>> {
    sqlx::query_as!(
        Vendor,
        r#"
        SELECT id, email, display_name, created_at, password_hash
        FROM vendors
        WHERE id = $1
        "#,
        vendor_id,
    )
    .fetch_optional(pool)
    .await
}

/// Also invalidates the vendor's reset code, if there is one.
pub async fn update_password_hash(
    connection: &mut PgConnection,
    vendor_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<Vendor> {
    sqlx::query_as!(
        Vendor,
        r#"
        WITH deleted_code AS (DELETE FROM password_reset_codes WHERE vendor_id = $1)
        UPDATE vendors
        SET password_hash = $2
        WHERE id = $1
        RETURNING id, email, display_name, created_at, password_hash
        "#,
        vendor_id,
        password_hash,
    )
    .fetch_one(connection)
    .await
}

/// Deletes the vendor and, by cascade, all of their rows. Returns the ids of their images.
pub async fn delete_vendor(
    connection: &mut PgConnection,
    vendor_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        WITH deleted_vendor AS (DELETE FROM vendors WHERE id = $1)
        SELECT product_images.id
        FROM product_images
        JOIN products ON products.id = product_id
        JOIN shops ON shops.id = shop_id
        WHERE vendor_id = $1
        "#,
        vendor_id,
    )
    .fetch_all(connection)
    .await
}
