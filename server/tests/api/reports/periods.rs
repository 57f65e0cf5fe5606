use serde_json::json;

use crate::support::{TestShop, assert_fields};

#[tokio::test]
async fn local_midnight_separates_day_week_and_month() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.record_sale(&[(product_id, 1)], "2026-05-31T18:29:59Z")
        .await;
    shop.record_sale(&[(product_id, 2)], "2026-05-31T18:30:00Z")
        .await;
    shop.record_sale(&[(product_id, 4)], "2026-05-31T18:30:01Z")
        .await;

    // 1 June 2026 is a Monday, so all three periods start at 18:30 UTC in Asia/Kolkata.
    for period in ["day", "week", "month"] {
        let may_report = shop.get_report(period, "2026-05-31").await;
        let june_report = shop.get_report(period, "2026-06-01").await;

        assert_eq!(may_report["revenueMinor"], 120_000, "{period}");
        assert_eq!(june_report["revenueMinor"], 720_000, "{period}");
    }
}

#[tokio::test]
async fn hour_buckets_follow_local_hours_in_a_half_hour_zone() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.record_sale(&[(product_id, 1)], "2026-05-31T18:45:00Z")
        .await;
    shop.record_sale(&[(product_id, 1)], "2026-05-31T19:15:00Z")
        .await;

    let report = shop.get_report("day", "2026-06-01").await;

    assert_fields(
        &report["revenueBuckets"][0],
        json!({"startsAt": "2026-05-31T18:30:00Z", "date": "2026-06-01", "orderCount": 2}),
    );
}

#[tokio::test]
async fn daylight_saving_days_have_23_and_25_buckets() {
    let shop = TestShop::spawn().await;
    shop.put_shop(json!({"timeZone": "Europe/London"}))
        .await
        .expect_success();

    for (date, expected_count) in [("2025-03-30", 23), ("2025-06-01", 24), ("2025-10-26", 25)] {
        let report = shop.get_report("day", date).await;

        let buckets = report["revenueBuckets"].as_array().unwrap();
        assert_eq!(buckets.len(), expected_count, "{date}");
    }
}

#[tokio::test]
async fn week_runs_monday_to_sunday_across_new_year() {
    let shop = TestShop::spawn().await;

    let report = shop.get_report("week", "2026-01-01").await;

    assert_fields(
        &report,
        json!({"startDate": "2025-12-29", "endDate": "2026-01-04"}),
    );
}

#[tokio::test]
async fn leap_february_has_a_29th_bucket() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.record_sale(&[(product_id, 1)], "2024-02-29 12:00Z")
        .await;

    let report = shop.get_report("month", "2024-02-01").await;

    assert_fields(
        &report["revenueBuckets"][28],
        json!({"date": "2024-02-29", "orderCount": 1}),
    );
}

#[tokio::test]
async fn month_steps_from_31_january_to_its_neighbours() {
    let shop = TestShop::spawn().await;

    let report = shop.get_report("month", "2026-01-31").await;

    assert_fields(
        &report,
        json!({"previousDate": "2025-12-01", "nextDate": "2026-02-01"}),
    );
}

#[tokio::test]
async fn present_period_has_no_next_date() {
    let shop = TestShop::spawn().await;

    for period in ["day", "week", "month"] {
        let report = shop
            .api
            .get_json(&format!("/reports?period={period}"))
            .await;

        assert_fields(&report, json!({"nextDate": null}));
    }
}

#[tokio::test]
async fn invalid_or_future_period_is_rejected() {
    let shop = TestShop::spawn().await;

    for query in [
        "",
        "period=year",
        "period=day&date=2025-02-29",
        "period=week&date=0001-01-01",
        "period=month&date=2199-01-01",
        "period=month&date=%2B262142-12-31",
    ] {
        let response = shop.api.get(&format!("/reports?{query}")).await;

        response.assert_error(422, "validationFailed");
    }
}
