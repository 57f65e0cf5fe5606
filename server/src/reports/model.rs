use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::period::ReportPeriod;
use crate::{http::input::validate_date, payments::PaymentMethodTotal};

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct ReportQuery {
    pub period: ReportPeriod,
    /// Any date of the period, in the shop's time zone. Defaults to today.
    #[validate(custom(function = validate_date))]
    pub date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub period: ReportPeriod,
    pub start_date: NaiveDate,
    /// Inclusive.
    pub end_date: NaiveDate,
    /// First date of the previous period.
    pub previous_date: NaiveDate,
    /// First date of the next period, unless this is the present one.
    #[schema(required)]
    pub next_date: Option<NaiveDate>,
    #[serde(flatten)]
    pub sales: SalesTotals,
    /// For a period in progress, covers only the same elapsed part of the previous period.
    pub previous: SalesTotals,
    /// Every hour of a day, or every day of a week or month.
    pub revenue_buckets: Vec<RevenueBucket>,
    pub top_products: Vec<TopProduct>,
    /// Payments received in the period, largest total first.
    pub payments_by_method: Vec<PaymentMethodTotal>,
    pub refunded_minor: i64,
}

/// Totals of the orders delivered in a period.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SalesTotals {
    revenue_minor: i64,
    order_count: i64,
    /// Rounded half up.
    #[schema(required)]
    average_order_value_minor: Option<i64>,
}

impl SalesTotals {
    pub fn from_buckets(buckets: &[RevenueBucket]) -> Self {
        let revenue_minor: i64 = buckets.iter().map(|bucket| bucket.revenue_minor).sum();
        let order_count: i64 = buckets.iter().map(|bucket| bucket.order_count).sum();
        Self {
            revenue_minor,
            order_count,
            average_order_value_minor: (revenue_minor + order_count / 2).checked_div(order_count),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevenueBucket {
    pub starts_at: DateTime<Utc>,
    pub date: NaiveDate,
    pub revenue_minor: i64,
    pub order_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TopProduct {
    pub product_id: Uuid,
    /// The present name, or for a deleted product the last name that it was ordered under.
    pub name: String,
    #[schema(required)]
    pub thumbnail_url: Option<String>,
    pub qty: i64,
    pub revenue_minor: i64,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ExportKind {
    Orders,
    Payments,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct ExportQuery {
    #[param(inline)]
    pub kind: ExportKind,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportExport {
    pub file_name: String,
    /// Sent inside JSON because `fetch` strips the byte order mark of a text body.
    pub csv: String,
}
