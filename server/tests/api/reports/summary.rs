use serde_json::json;

use crate::support::{TestShop, assert_fields, collect_field};

const DATE: &str = "2026-06-10";
const NOON: &str = "2026-06-10 12:00+05:30";

#[tokio::test]
async fn day_report_defaults_to_today() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for qty in [1, 2] {
        let order_id = shop.place_order(&[(product_id, qty)]).await;
        shop.deliver_order(order_id).await;
    }

    let report = shop.api.get_json("/reports?period=day").await;

    assert_fields(
        &report,
        json!({"revenueMinor": 360_000, "orderCount": 2, "averageOrderValueMinor": 180_000}),
    );
}

#[tokio::test]
async fn period_without_deliveries_is_empty() {
    let (shop, _) = TestShop::spawn_with_order().await;

    let report = shop.api.get_json("/reports?period=day").await;

    assert_fields(
        &report,
        json!({"revenueMinor": 0, "averageOrderValueMinor": null, "topProducts": []}),
    );
}

#[tokio::test]
async fn average_rounds_half_up() {
    let shop = TestShop::spawn().await;
    let product_id = shop.create_product(json!({"priceMinor": 1})).await;
    shop.record_sale(&[(product_id, 2)], NOON).await;
    shop.record_sale(&[(product_id, 3)], NOON).await;

    let report = shop.get_report("day", DATE).await;

    assert_eq!(report["averageOrderValueMinor"], 3);
}

#[tokio::test]
async fn report_includes_the_previous_period_totals() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.record_sale(&[(product_id, 1)], NOON).await;

    let report = shop.get_report("month", "2026-07-01").await;

    assert_fields(
        &report["previous"],
        json!({"revenueMinor": 120_000, "orderCount": 1}),
    );
}

#[tokio::test]
async fn top_five_products_are_ranked_by_packs_then_revenue_then_name() {
    let shop = TestShop::spawn().await;
    for (name, price_minor, qty) in [
        ("Saffron", 900, 1),
        ("Figs", 100, 3),
        ("dates", 100, 3),
        ("Walnuts", 200, 3),
        ("Raisins", 10, 4),
        ("Prunes", 100, 2),
    ] {
        let product_id = shop
            .create_product(json!({"name": name, "priceMinor": price_minor}))
            .await;
        shop.record_sale(&[(product_id, qty)], NOON).await;
    }

    let report = shop.get_report("day", DATE).await;

    assert_eq!(
        collect_field(&report["topProducts"], "name"),
        json!(["Raisins", "Walnuts", "dates", "Figs", "Prunes"])
    );
}

#[tokio::test]
async fn renamed_product_is_one_row_under_its_present_name() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for name in ["Salted Almonds", "Almonds"] {
        shop.record_sale(&[(product_id, 2)], NOON).await;
        shop.update_product(product_id, json!({"name": name})).await;
    }

    let report = shop.get_report("day", DATE).await;

    assert_fields(
        &report["topProducts"][0],
        json!({"name": "Almonds", "qty": 4, "revenueMinor": 480_000}),
    );
}

#[tokio::test]
async fn deleted_product_keeps_its_last_ordered_name() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    for name in ["Salted Almonds", "Almonds"] {
        shop.update_product(product_id, json!({"name": name})).await;
        shop.record_sale(&[(product_id, 2)], NOON).await;
    }
    shop.delete_product(product_id).await;

    let report = shop.get_report("day", DATE).await;

    assert_fields(
        &report["topProducts"][0],
        json!({"name": "Almonds", "qty": 4}),
    );
}

#[tokio::test]
async fn top_product_has_its_thumbnail() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    shop.add_image(product_id).await;
    shop.record_sale(&[(product_id, 1)], NOON).await;

    let report = shop.get_report("day", DATE).await;

    let url = &report["topProducts"][0]["thumbnailUrl"];
    assert_eq!(shop.fetch_image(url).await.status(), 200);
}

#[tokio::test]
async fn payments_are_totalled_by_method_largest_first() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    for (method, amount_minor) in [("card", 300), ("wallet", 200), ("wallet", 200)] {
        let request = json!({"method": method, "amountMinor": amount_minor});
        shop.create_payment(order_id, request).await;
    }

    let report = shop.api.get_json("/reports?period=day").await;

    let expected = json!([
        {"method": "wallet", "amountMinor": 400},
        {"method": "card", "amountMinor": 300},
    ]);
    assert_eq!(report["paymentsByMethod"], expected);
}

#[tokio::test]
async fn refund_is_reported_beside_its_payment() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let payment_id = shop.create_payment(order_id, json!({})).await;
    shop.transition_order(order_id, &["Cancelled"]).await;
    shop.post_refund(payment_id).await.expect_success();

    let report = shop.api.get_json("/reports?period=day").await;

    assert_eq!(report["paymentsByMethod"][0]["amountMinor"], 100_000);
    assert_eq!(report["refundedMinor"], 100_000);
}

#[tokio::test]
async fn dashboard_buckets_cover_seven_days_ending_today() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    shop.deliver_order(order_id).await;

    let dashboard = shop.api.get_json("/dashboard").await;

    let buckets = &dashboard["revenueBuckets"];
    assert_eq!(buckets[6]["date"], dashboard["date"]);
    assert_eq!(
        collect_field(buckets, "revenueMinor"),
        json!([0, 0, 0, 0, 0, 0, 240_000])
    );
}
