use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    loading::load_orders,
    model::Order,
    requests::{OrderBalance, OrderFilter},
};

/// Returns up to `row_limit` orders numbered below `before_order_no`, newest first.
pub async fn list_orders(
    connection: &mut PgConnection,
    shop_id: Uuid,
    filter: &OrderFilter,
    before_order_no: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<Order>> {
    let query = OrderQuery {
        shop_id,
        filter,
        before_order_no,
        row_limit,
    };
    // One statement per index, because a prepared plan cannot choose one by its parameters.
    let order_ids = if filter.search.is_some() {
        select_by_search(connection, &query).await?
    } else if filter.balance.is_some() {
        select_by_balance(connection, &query).await?
    } else if filter.status.is_some() {
        select_by_status(connection, &query).await?
    } else {
        select_latest(connection, &query).await?
    };
    load_orders(connection, shop_id, &order_ids).await
}

struct OrderQuery<'a> {
    shop_id: Uuid,
    filter: &'a OrderFilter,
    before_order_no: i64,
    row_limit: i64,
}

async fn select_by_search(
    connection: &mut PgConnection,
    query: &OrderQuery<'_>,
) -> sqlx::Result<Vec<Uuid>> {
    // As subqueries, the two functions run once instead of once a row.
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM orders
        WHERE shop_id = $1 AND order_no < $2
            AND (
                order_no = (SELECT parse_order_no($4))
                OR search_text LIKE ALL (ARRAY(SELECT build_search_patterns($4)))
            )
            AND ($5::order_status IS NULL OR status = $5)
            AND ($6::boolean IS NULL OR (balance_minor <> 0 AND (balance_minor > 0) = $6))
        ORDER BY order_no DESC
        LIMIT $3
        "#,
        query.shop_id,
        query.before_order_no,
        query.row_limit,
        query.filter.search,
        query.filter.status as _,
        query.filter.balance.map(OrderBalance::is_positive),
    )
    .fetch_all(connection)
    .await
}

async fn select_by_balance(
    connection: &mut PgConnection,
    query: &OrderQuery<'_>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM orders
        WHERE shop_id = $1 AND order_no < $2
            AND balance_minor <> 0 AND (balance_minor > 0) = $4
            AND ($5::order_status IS NULL OR status = $5)
        ORDER BY order_no DESC
        LIMIT $3
        "#,
        query.shop_id,
        query.before_order_no,
        query.row_limit,
        query.filter.balance.map(OrderBalance::is_positive),
        query.filter.status as _,
    )
    .fetch_all(connection)
    .await
}

async fn select_by_status(
    connection: &mut PgConnection,
    query: &OrderQuery<'_>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM orders
        WHERE shop_id = $1 AND order_no < $2 AND status = $4
        ORDER BY order_no DESC
        LIMIT $3
        "#,
        query.shop_id,
        query.before_order_no,
        query.row_limit,
        query.filter.status as _,
    )
    .fetch_all(connection)
    .await
}

async fn select_latest(
    connection: &mut PgConnection,
    query: &OrderQuery<'_>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM orders
        WHERE shop_id = $1 AND order_no < $2
        ORDER BY order_no DESC
        LIMIT $3
        "#,
        query.shop_id,
        query.before_order_no,
        query.row_limit,
    )
    .fetch_all(connection)
    .await
}
