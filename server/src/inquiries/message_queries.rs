//! The caller has checked that `thread_id` belongs to its shop.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{CreateMessageRequest, Message};
use crate::error::{ApiError, ApiResult};

pub async fn list_messages(
    connection: &mut PgConnection,
    thread_id: Uuid,
    before_message_no: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        Message,
        r#"
        SELECT id, thread_id, message_no, sender AS "sender: _", text, sent_at, idempotency_key
        FROM inquiry_messages
        WHERE thread_id = $1 AND message_no < $2
        ORDER BY message_no DESC
        LIMIT $3
        "#,
        thread_id,
        before_message_no,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns the new reply, or the one that the request repeats. Requires the thread's lock.
pub async fn insert_reply(
    connection: &mut PgConnection,
    thread_id: Uuid,
    request: &CreateMessageRequest,
) -> sqlx::Result<Message> {
    let inserted_id = sqlx::query_scalar!(
        r#"
        INSERT INTO inquiry_messages (thread_id, text, idempotency_key, sender)
        VALUES ($1, $2, $3, 'vendor')
        RETURNING id
        "#,
        thread_id,
        request.text,
        request.idempotency_key,
    )
    .fetch_optional(&mut *connection)
    .await?;

    sqlx::query_as!(
        Message,
        r#"
        SELECT id, thread_id, message_no, sender AS "sender: _", text, sent_at, idempotency_key
        FROM inquiry_messages
        WHERE id = $1 OR (thread_id = $2 AND idempotency_key = $3)
        "#,
        inserted_id,
        thread_id,
        request.idempotency_key,
    )
    .fetch_one(connection)
    .await
}

/// Marks the messages up to `last_message_id` as read. Requires the thread's lock.
pub async fn mark_messages_read(
    connection: &mut PgConnection,
    thread_id: Uuid,
    last_message_id: Uuid,
) -> ApiResult<()> {
    // `least` keeps a delayed request from making read messages unread again.
    sqlx::query!(
        r#"
        UPDATE inquiry_threads
        SET unread_for_vendor = least(unread_for_vendor, (
            SELECT count(*)
            FROM inquiry_messages
            WHERE thread_id = $1 AND sender = 'customer' AND message_no > last_read.message_no
        ))
        FROM inquiry_messages AS last_read
        WHERE inquiry_threads.id = $1 AND last_read.thread_id = $1 AND last_read.id = $2
        RETURNING inquiry_threads.id
        "#,
        thread_id,
        last_message_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("message"))?;
    Ok(())
}
