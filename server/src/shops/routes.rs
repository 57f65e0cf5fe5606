use axum::{Json, extract::State};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    model::{SaveShopRequest, Shop, UpdateNotificationPrefsRequest},
    options::{ShopOptions, build_shop_options, parse_currency, parse_time_zone},
    queries,
};
use crate::{
    auth::CurrentSession,
    error::{ApiError, ApiResult},
    http::{error_response::ErrorBody, extract::ValidatedJson},
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_shop, save_shop))
        .routes(routes!(get_shop_options))
        .routes(routes!(update_notification_prefs))
}

/// Get the vendor's shop.
#[utoipa::path(
    get, path = "/shop", tag = "shop",
    responses(
        (status = OK, body = Shop),
        (status = NOT_FOUND, body = ErrorBody, description = "shopNotFound"),
    ),
)]
async fn get_shop(State(state): State<AppState>, session: CurrentSession) -> ApiResult<Json<Shop>> {
    let shop = queries::find_shop(&state.pool, session.vendor_id).await?;
    shop.map(Json).ok_or(ApiError::ShopNotFound)
}

/// Create the vendor's shop, or replace its profile.
#[utoipa::path(
    put, path = "/shop", tag = "shop",
    request_body = SaveShopRequest,
    responses(
        (status = OK, body = Shop),
        (status = CONFLICT, body = ErrorBody, description = "currencyLocked"),
    ),
)]
async fn save_shop(
    State(state): State<AppState>,
    session: CurrentSession,
    ValidatedJson(request): ValidatedJson<SaveShopRequest>,
) -> ApiResult<Json<Shop>> {
    let vendor_id = session.vendor_id;
    let currency = parse_currency(&request.currency)?;
    let time_zone = parse_time_zone(&request.time_zone)?;
    if request.lat.is_some() != request.lng.is_some() {
        return Err(ApiError::from_field(
            "lat",
            "A map pin needs both latitude and longitude",
        ));
    }

    let mut transaction = state.pool.begin().await?;
    queries::lock_shop_exclusively(&mut transaction, vendor_id).await?;
    let previous_shop = queries::find_shop(&mut *transaction, vendor_id).await?;
    if previous_shop.is_some_and(|shop| shop.currency_locked && shop.currency != currency.code) {
        return Err(ApiError::CurrencyLocked);
    }
    queries::upsert_shop(&mut transaction, vendor_id, &request, currency, time_zone).await?;
    let shop = queries::find_shop(&mut *transaction, vendor_id).await?;
    transaction.commit().await?;
    shop.map(Json).ok_or(ApiError::ShopNotFound)
}

/// List the currencies and time zones to choose from.
#[utoipa::path(
    get, path = "/shop/options", tag = "shop",
    responses((status = OK, body = ShopOptions)),
)]
async fn get_shop_options(_session: CurrentSession) -> Json<ShopOptions> {
    Json(build_shop_options())
}

/// Turn the alerts for types of notice on or off.
#[utoipa::path(
    patch, path = "/shop/notification-prefs", tag = "shop",
    request_body = UpdateNotificationPrefsRequest,
    responses((status = OK, body = Shop)),
)]
async fn update_notification_prefs(
    State(state): State<AppState>,
    session: CurrentSession,
    ValidatedJson(request): ValidatedJson<UpdateNotificationPrefsRequest>,
) -> ApiResult<Json<Shop>> {
    queries::update_notification_prefs(&state.pool, session.vendor_id, &request).await?;
    let shop = queries::find_shop(&state.pool, session.vendor_id).await?;
    shop.map(Json).ok_or(ApiError::ShopNotFound)
}
