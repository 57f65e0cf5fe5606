//! The currencies and time zones that a shop can use.

use chrono_tz::{TZ_VARIANTS, Tz};
use iso_currency::IntoEnumIterator;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    money::Currency,
};

/// Names outside these areas, such as `US/Eastern`, are accepted but not listed.
const LISTED_TIME_ZONE_PREFIXES: [&str; 9] = [
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
    "UTC",
];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopOptions {
    currencies: Vec<CurrencyOption>,
    time_zones: Vec<&'static str>,
}

#[derive(Serialize, ToSchema)]
struct CurrencyOption {
    code: &'static str,
    name: String,
    symbol: String,
}

pub fn build_shop_options() -> ShopOptions {
    let currencies = iso_currency::Currency::iter()
        .filter(|currency| is_in_circulation(*currency))
        .map(|currency| CurrencyOption {
            code: currency.code(),
            name: currency.name().to_owned(),
            symbol: currency.symbol().to_string(),
        })
        .collect();
    let time_zones = TZ_VARIANTS
        .iter()
        .map(|time_zone| time_zone.name())
        .filter(|name| {
            LISTED_TIME_ZONE_PREFIXES
                .iter()
                .any(|prefix| name.starts_with(prefix))
        })
        .collect();
    ShopOptions {
        currencies,
        time_zones,
    }
}

pub fn parse_currency(code: &str) -> ApiResult<Currency> {
    code.to_ascii_uppercase()
        .parse()
        .map_err(|_| ApiError::from_field("currency", "Choose a currency from the list"))
}

pub fn parse_time_zone(name: &str) -> ApiResult<Tz> {
    TZ_VARIANTS
        .into_iter()
        .find(|time_zone| time_zone.name().eq_ignore_ascii_case(name))
        .ok_or_else(|| ApiError::from_field("timeZone", "Choose a time zone from the list"))
}

fn is_in_circulation(currency: iso_currency::Currency) -> bool {
    !currency.is_fund() && !currency.is_special() && currency.is_superseded().is_none()
}
