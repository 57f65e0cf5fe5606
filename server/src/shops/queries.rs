use chrono_tz::Tz;
use serde_json::json;
use sqlx::{PgConnection, PgExecutor, PgPool, PgTransaction};
use uuid::Uuid;

use super::model::{SaveShopRequest, Shop, UpdateNotificationPrefsRequest};
use crate::{
    error::{ApiError, ApiResult},
    money::Currency,
};

/// Begins a transaction that writes the shop's records.
///
/// Every writer locks in the same order: the shop, then an order or thread, then products by id.
/// Without the shop lock, a writer would deadlock with the cascade of a shop deletion.
pub async fn begin_shop_transaction(
    pool: &PgPool,
    shop_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        r#"
        SELECT id
        FROM shops
        WHERE id = $1
        FOR KEY SHARE
        "#,
        shop_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::ShopNotFound)?;
    Ok(transaction)
}

/// Waits for the writers of the vendor's shop, if it exists, and blocks new ones.
pub async fn lock_shop_exclusively(
    connection: &mut PgConnection,
    vendor_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        SELECT id
        FROM shops
        WHERE vendor_id = $1
        FOR UPDATE
        "#,
        vendor_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(())
}

pub async fn find_shop(
    executor: impl PgExecutor<'_>,
    vendor_id: Uuid,
) -> sqlx::Result<Option<Shop>> {
    sqlx::query_as!(
        Shop,
        r#"
        SELECT id, name, phone, email, address_text, lat, lng, currency, currency_exponent,
            time_zone, default_low_stock, notification_prefs AS "notification_prefs: _", created_at,
            EXISTS (SELECT FROM products WHERE shop_id = shops.id)
                OR EXISTS (SELECT FROM orders WHERE shop_id = shops.id) AS "currency_locked!"
        FROM shops
        WHERE vendor_id = $1
        "#,
        vendor_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn upsert_shop(
    connection: &mut PgConnection,
    vendor_id: Uuid,
    request: &SaveShopRequest,
    currency: Currency,
    time_zone: Tz,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        INSERT INTO shops (
            vendor_id, name, phone, email, address_text, lat, lng,
            currency, currency_exponent, time_zone, default_low_stock
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
        ON CONFLICT (vendor_id) DO UPDATE
        SET name = excluded.name,
            phone = excluded.phone,
            email = excluded.email,
            address_text = excluded.address_text,
            lat = excluded.lat,
            lng = excluded.lng,
            currency = excluded.currency,
            currency_exponent = excluded.currency_exponent,
            time_zone = excluded.time_zone,
            default_low_stock = excluded.default_low_stock
        "#,
        vendor_id,
        request.name,
        request.phone,
        request.email,
        request.address_text,
        request.lat,
        request.lng,
        currency.code,
        i32::from(currency.exponent),
        time_zone.name(),
        request.default_low_stock,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_notification_prefs(
    pool: &PgPool,
    vendor_id: Uuid,
    request: &UpdateNotificationPrefsRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        UPDATE shops
        SET notification_prefs = notification_prefs || jsonb_strip_nulls($2)
        WHERE vendor_id = $1
        "#,
        vendor_id,
        json!(request),
    )
    .execute(pool)
    .await?;
    Ok(())
}
