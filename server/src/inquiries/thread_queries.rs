use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    model::{CreateThreadRequest, Thread, ThreadFilter, UpdateThreadRequest},
    thread_cursor::ThreadCursor,
};
use crate::error::{ApiError, ApiResult, get_constraint_name};

const THREAD_NOT_FOUND: ApiError = ApiError::NotFound("inquiry");

pub async fn list_threads(
    connection: &mut PgConnection,
    shop_id: Uuid,
    filter: &ThreadFilter,
    cursor: &ThreadCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Thread>> {
    let thread_ids = sqlx::query_scalar!(
        r#"
        SELECT id
        FROM inquiry_threads
        WHERE shop_id = $1
            AND ($2::thread_status IS NULL OR status = $2)
            AND ($3::uuid IS NULL OR order_id = $3)
            AND (unread_for_vendor > 0, last_message_at, id) < ($4, $5, $6)
        ORDER BY unread_for_vendor > 0 DESC, last_message_at DESC, id DESC
        LIMIT $7
        "#,
        shop_id,
        filter.status as _,
        filter.order_id,
        cursor.is_unread,
        cursor.last_message.timestamp,
        cursor.last_message.id,
        row_limit,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_threads(connection, shop_id, &thread_ids).await
}

pub async fn get_thread(
    connection: &mut PgConnection,
    shop_id: Uuid,
    thread_id: Uuid,
) -> ApiResult<Thread> {
    let mut threads = load_threads(connection, shop_id, &[thread_id]).await?;
    threads.pop().ok_or(THREAD_NOT_FOUND)
}

async fn load_threads(
    connection: &mut PgConnection,
    shop_id: Uuid,
    thread_ids: &[Uuid],
) -> sqlx::Result<Vec<Thread>> {
    sqlx::query_as!(
        Thread,
        r#"
        SELECT id, customer_name, order_id, status AS "status: _", unread_for_vendor,
            last_message_at,
            (
                SELECT json_build_object('from', sender, 'text', text)
                FROM inquiry_messages
                WHERE thread_id = inquiry_threads.id
                ORDER BY message_no DESC
                LIMIT 1
            ) AS "last_message: _"
        FROM inquiry_threads
        WHERE shop_id = $1 AND id = ANY($2)
        ORDER BY array_position($2, id)
        "#,
        shop_id,
        thread_ids,
    )
    .fetch_all(connection)
    .await
}

/// Locks the thread, which also blocks new messages in it.
pub async fn lock_thread(
    connection: &mut PgConnection,
    shop_id: Uuid,
    thread_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        r#"
        SELECT id
        FROM inquiry_threads
        WHERE shop_id = $1 AND id = $2
        FOR NO KEY UPDATE
        "#,
        shop_id,
        thread_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(THREAD_NOT_FOUND)?;
    Ok(())
}

pub async fn insert_thread(
    connection: &mut PgConnection,
    shop_id: Uuid,
    request: &CreateThreadRequest,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"
        INSERT INTO inquiry_threads (shop_id, customer_name, order_id)
        VALUES ($1, $2, $3)
        RETURNING id
        "#,
        shop_id,
        request.customer_name,
        request.order_id,
    )
    .fetch_one(connection)
    .await
    .map_err(map_order_link_error)
}

pub async fn update_thread(
    connection: &mut PgConnection,
    shop_id: Uuid,
    thread_id: Uuid,
    request: &UpdateThreadRequest,
) -> ApiResult<()> {
    sqlx::query!(
        r#"
        UPDATE inquiry_threads
        SET status = coalesce($3, status),
            order_id = CASE WHEN $4 THEN $5 ELSE order_id END
        WHERE shop_id = $1 AND id = $2
        "#,
        shop_id,
        thread_id,
        request.status as _,
        request.order_id.is_some(),
        request.order_id.flatten(),
    )
    .execute(connection)
    .await
    .map_err(map_order_link_error)?;
    Ok(())
}

fn map_order_link_error(error: sqlx::Error) -> ApiError {
    match get_constraint_name(&error) {
        Some("inquiry_threads_order_in_shop") => ApiError::NotFound("order"),
        _ => error.into(),
    }
}
