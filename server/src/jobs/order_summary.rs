//! Mails vendors about new orders that they have not seen, since nothing can wake a closed app.

use chrono::{TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{
    mail::{NewMail, enqueue_mail},
    money::{Currency, Money},
};

const MAX_LISTED_ORDERS: usize = 20;
const MAIL_LIFETIME: TimeDelta = TimeDelta::days(1);

struct UnseenOrder {
    vendor_id: Uuid,
    currency: String,
    order_no: i64,
    customer_name: String,
    total_minor: i64,
}

pub async fn queue_summaries(pool: &PgPool) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    // One server at a time, so that a shop's orders are not split over two mails.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext('order_summary'))")
        .execute(&mut *transaction)
        .await?;

    let orders = claim_unseen_orders(&mut transaction).await?;
    for shop_orders in orders.chunk_by(|left, right| left.vendor_id == right.vendor_id) {
        enqueue_mail(&mut transaction, &build_summary(shop_orders)?).await?;
    }
    Ok(transaction.commit().await?)
}

/// Claims the last day's Pending orders whose notice has been unread for ten minutes.
/// A shop that had a summary in the last ten minutes waits for a later run.
async fn claim_unseen_orders(connection: &mut PgConnection) -> sqlx::Result<Vec<UnseenOrder>> {
    sqlx::query_as!(
        UnseenOrder,
        r#"
        WITH unseen AS (
            SELECT notices.id, vendor_id, currency, order_no, customer_name, total_minor
            FROM notices
            JOIN shops ON shops.id = notices.shop_id
            JOIN orders ON orders.id = notices.ref_id
            WHERE notices.type = 'newOrder' AND NOT notices.read AND notices.mailed_at IS NULL
                AND notices.created_at > now() - interval '1 day'
                AND notices.created_at <= now() - interval '10 minutes'
                AND orders.status = 'Pending'
                AND shops.notification_prefs @> '{"newOrder": true}'
                AND NOT EXISTS (
                    SELECT FROM notices AS mailed
                    WHERE mailed.shop_id = shops.id
                        AND mailed.mailed_at > now() - interval '10 minutes'
                )
            FOR KEY SHARE OF shops SKIP LOCKED
            FOR NO KEY UPDATE OF notices SKIP LOCKED
        ),
        claimed AS (
            UPDATE notices
            SET mailed_at = now()
            WHERE id IN (SELECT id FROM unseen)
        )
        SELECT vendor_id, currency, order_no, customer_name, total_minor
        FROM unseen
        ORDER BY vendor_id, order_no
        "#,
    )
    .fetch_all(connection)
    .await
}

/// `orders` are one shop's, and at least one.
fn build_summary(orders: &[UnseenOrder]) -> anyhow::Result<NewMail> {
    let currency = orders[0].currency.parse()?;
    let subject = match orders.len() {
        1 => "1 new order is waiting".to_owned(),
        order_count => format!("{order_count} new orders are waiting"),
    };
    let mut lines: Vec<String> = orders
        .iter()
        .take(MAX_LISTED_ORDERS)
        .map(|order| format_order_line(order, currency))
        .collect();
    if orders.len() > MAX_LISTED_ORDERS {
        lines.push(format!("and {} more", orders.len() - MAX_LISTED_ORDERS));
    }
    let order_list = lines.join("\n");

    Ok(NewMail {
        vendor_id: orders[0].vendor_id,
        body: format!(
            "{subject} for you to confirm in Anjeer:\n\n{order_list}\n\n\
             To stop these emails, turn off new order alerts in Settings.\n"
        ),
        subject,
        expires_at: Utc::now() + MAIL_LIFETIME,
    })
}

fn format_order_line(order: &UnseenOrder, currency: Currency) -> String {
    // A line break in a name must not start a line that looks like ours.
    let customer_name = order.customer_name.replace(char::is_whitespace, " ");
    let total = Money {
        amount_minor: order.total_minor,
        currency,
    };
    format!("#{}, {customer_name}, {total}", order.order_no)
}
