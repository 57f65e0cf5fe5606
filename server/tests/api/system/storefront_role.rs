use serde_json::json;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgTransaction};
use uuid::Uuid;

use crate::support::{TestShop, assert_constraint_violation};

const GRANTS: &str = include_str!("../../../storefront_grants.sql");
const DOCUMENTATION: &str = include_str!("../../../../docs/storefront.md");
const INSUFFICIENT_PRIVILEGE: &str = "42501";

/// Roles belong to the whole cluster, so this one exists only until the transaction rolls back.
async fn begin_as_storefront(shop: &TestShop) -> PgTransaction<'static> {
    let role = format!("anjeer_test_{}", Uuid::new_v4().simple());
    let grants = GRANTS.replace(r#":"storefront_role""#, &role);
    // The grants run twice because they must be rerunnable.
    let sql =
        format!("CREATE ROLE {role} ROLE current_user; {grants} {grants} SET LOCAL ROLE {role}");

    let mut transaction = shop.app.pool.begin().await.unwrap();
    execute_sql(&mut transaction, &sql).await.unwrap();
    transaction
}

/// Returns the number of rows read or written.
async fn execute_sql(connection: &mut PgConnection, sql: &str) -> sqlx::Result<u64> {
    let result = sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(connection)
        .await?;
    Ok(result.rows_affected())
}

async fn assert_denied(statements: &[&str]) {
    let shop = TestShop::spawn().await;
    let mut transaction = begin_as_storefront(&shop).await;
    for sql in statements {
        let mut savepoint = transaction.begin().await.unwrap();
        let error = execute_sql(&mut savepoint, sql).await.expect_err(sql);
        let sqlstate = error.as_database_error().unwrap().code().unwrap();
        assert_eq!(sqlstate, INSUFFICIENT_PRIVILEGE, "{sql}");
    }
}

fn extract_sql_blocks(markdown: &str) -> Vec<&str> {
    let sections = markdown.split("```");
    sections
        .filter_map(|section| section.strip_prefix("sql\n"))
        .collect()
}

#[tokio::test]
async fn each_documented_example_reads_or_writes_a_row() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let order_id = shop.place_order(&[(product_id, 2)]).await;
    let thread_id = shop.insert_thread().await;
    let documentation = DOCUMENTATION
        .replace(":'shop_id'", &format!("'{}'", shop.id))
        .replace(":'product_id'", &format!("'{product_id}'"))
        .replace(":'thread_id'", &format!("'{thread_id}'"))
        .replace(":'order_id'", &format!("'{order_id}'"));
    let examples = extract_sql_blocks(&documentation);
    let mut transaction = begin_as_storefront(&shop).await;

    assert!(!examples.is_empty());
    for sql in examples {
        let row_count = execute_sql(&mut transaction, sql).await.expect(sql);

        assert!(row_count > 0, "{sql}");
    }
}

#[tokio::test]
async fn role_cannot_read_private_data() {
    assert_denied(&[
        "SELECT email FROM vendors",
        "SELECT token_hash FROM sessions",
        "SELECT customer_phone FROM orders",
        "SELECT search_text FROM orders",
        "SELECT reference FROM payments",
        "SELECT detail FROM notices",
    ])
    .await;
}

#[tokio::test]
async fn role_cannot_change_stock_or_status() {
    assert_denied(&[
        "UPDATE products SET stock_packs = 0",
        "INSERT INTO stock_changes (delta_packs) VALUES (1)",
        "UPDATE orders SET status = 'Confirmed'",
        "DELETE FROM orders",
        "UPDATE payments SET voided_at = now()",
    ])
    .await;
}

#[tokio::test]
async fn role_cannot_insert_columns_outside_the_contract() {
    assert_denied(&[
        "INSERT INTO orders (status) VALUES ('Confirmed')",
        "INSERT INTO orders (paid_minor) VALUES (1)",
        "INSERT INTO orders (source) VALUES ('manual')",
        "INSERT INTO payments (source) VALUES ('manual')",
    ])
    .await;
}

#[tokio::test]
async fn role_cannot_order_the_product_of_another_shop() {
    let shop = TestShop::spawn().await;
    let other_shop = shop.create_other_shop().await;
    let order = shop.build_order(&[(other_shop.create_product(json!({})).await, 1)]);
    let mut transaction = begin_as_storefront(&shop).await;

    let result = order.insert(&mut *transaction).await;

    assert_constraint_violation(result, "orders_item_available");
}

#[tokio::test]
async fn role_cannot_pay_the_order_of_another_shop() {
    let (shop, order_id) = TestShop::spawn_with_order().await;
    let other_shop = shop.create_other_shop().await;
    let mut transaction = begin_as_storefront(&shop).await;

    let result = other_shop
        .insert_storefront_payment(&mut *transaction, order_id, 500)
        .await;

    assert_constraint_violation(result, "payments_order_in_shop");
}
