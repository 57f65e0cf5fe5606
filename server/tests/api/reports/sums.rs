//! Property tests: reports over random sales add up, whatever the period.

use chrono::{DateTime, TimeDelta, Utc};
use rand::{RngExt, SeedableRng, rngs::StdRng};
use serde_json::json;

use crate::support::{TestShop, sum_field};

const SEED: u64 = 1;
const SALE_COUNT: usize = 60;
const PRICE_MINOR: i64 = 997;
/// A quarter-hour offset, a one-hour clock change, and a half-hour one, all in October 2025.
const TIME_ZONES: [&str; 3] = ["Asia/Kathmandu", "Australia/Sydney", "Australia/Lord_Howe"];

/// Returns the shop and its total revenue, all delivered from 27 September to 8 October 2025.
async fn spawn_with_random_sales() -> (TestShop, i64) {
    let shop = TestShop::spawn().await;
    let product_id = shop
        .create_product(json!({"priceMinor": PRICE_MINOR, "stockPacks": 100_000}))
        .await;
    let start: DateTime<Utc> = "2025-09-27T00:00:00Z".parse().unwrap();
    let mut rng = StdRng::seed_from_u64(SEED);
    let mut total_minor = 0;
    for _ in 0..SALE_COUNT {
        let qty = rng.random_range(1..=1000);
        // Whole quarter hours, so that many sales fall exactly on a bucket boundary.
        let delivered_at = start + TimeDelta::minutes(15 * rng.random_range(0..11 * 24 * 4));
        shop.record_sale(&[(product_id, qty)], &delivered_at.to_rfc3339())
            .await;
        total_minor += PRICE_MINOR * i64::from(qty);
    }
    (shop, total_minor)
}

#[tokio::test]
async fn each_sale_is_in_exactly_one_bucket() {
    let (shop, total_minor) = spawn_with_random_sales().await;

    for time_zone in TIME_ZONES {
        shop.put_shop(json!({"timeZone": time_zone}))
            .await
            .expect_success();
        let months = json!([
            shop.get_report("month", "2025-09-01").await,
            shop.get_report("month", "2025-10-01").await,
        ]);

        assert_eq!(sum_field(&months, "revenueMinor"), total_minor);
        for month in months.as_array().unwrap() {
            assert_eq!(
                month["revenueMinor"],
                sum_field(&month["revenueBuckets"], "revenueMinor")
            );
        }
    }
}

#[tokio::test]
async fn hours_of_the_days_sum_to_their_week_and_month() {
    let (shop, _) = spawn_with_random_sales().await;

    for time_zone in TIME_ZONES {
        shop.put_shop(json!({"timeZone": time_zone}))
            .await
            .expect_success();
        for period in ["week", "month"] {
            let report = shop.get_report(period, "2025-10-01").await;

            let mut total_minor = 0;
            for bucket in report["revenueBuckets"].as_array().unwrap() {
                let day = shop
                    .get_report("day", bucket["date"].as_str().unwrap())
                    .await;
                total_minor += sum_field(&day["revenueBuckets"], "revenueMinor");
            }

            assert_eq!(
                report["revenueMinor"], total_minor,
                "{period} in {time_zone}"
            );
        }
    }
}
