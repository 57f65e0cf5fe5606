use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{orders::Order, reports::RevenueBucket};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dashboard {
    /// Today in the shop's time zone.
    pub date: NaiveDate,
    /// Total of the orders delivered today.
    pub today_revenue_minor: i64,
    /// Number of orders delivered today.
    pub today_order_count: i64,
    /// Excludes archived products.
    pub product_count: i64,
    /// Includes out-of-stock and hidden products; excludes archived ones.
    pub low_stock_count: i64,
    pub unread_thread_count: i64,
    pub unread_notice_count: i64,
    /// Unpaid balance of all orders that are not Cancelled.
    pub outstanding_minor: i64,
    pub outstanding_order_count: i64,
    /// The last seven days, ending with today.
    pub revenue_buckets: Vec<RevenueBucket>,
    pub latest_orders: Vec<Order>,
}
