use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    loading::load_orders,
    model::Order,
    requests::{OrderBalance, OrderFilter},
};

/// Selects up to `row_limit` orders numbered below `before_order_no`, newest first.
pub struct OrderQuery {
    pub shop_id: Uuid,
    pub filter: OrderFilter,
    pub before_order_no: i64,
    pub row_limit: i64,
}

impl OrderQuery {
    pub fn new(shop_id: Uuid, row_limit: i64) -> Self {
        Self {
            shop_id,
            filter: OrderFilter::default(),
            before_order_no: i64::MAX,
            row_limit,
        }
    }
}

pub async fn list_orders(
    connection: &mut PgConnection,
    query: &OrderQuery,
) -> sqlx::Result<Vec<Order>> {
    let order_ids = list_order_ids(connection, query).await?;
    load_orders(connection, query.shop_id, &order_ids).await
}

pub async fn list_order_ids(
    connection: &mut PgConnection,
    query: &OrderQuery,
) -> sqlx::Result<Vec<Uuid>> {
    // One statement per index, because a cached plan cannot choose one by its parameters.
    if query.filter.search.is_some() {
        select_by_search(connection, query).await
    } else if query.filter.balance.is_some() {
        select_by_balance(connection, query).await
    } else if query.filter.status.is_some() {
        select_by_status(connection, query).await
    } else {
        select_latest(connection, query).await
    }
}

async fn select_by_search(
    connection: &mut PgConnection,
    query: &OrderQuery,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id
        FROM orders
        WHERE shop_id = $1 AND order_no < $2
            AND (order_no = parse_order_no($4) OR matches_search(search_text, $4))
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
    // The best index depends on the search term, so the plan must not be cached.
    .persistent(false)
    .fetch_all(connection)
    .await
}

async fn select_by_balance(
    connection: &mut PgConnection,
    query: &OrderQuery,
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
    query: &OrderQuery,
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
    query: &OrderQuery,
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
