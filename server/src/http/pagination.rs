//! Keyset pagination. A cursor is the sort key of the previous page's last row.

use std::{fmt, str::FromStr};

use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: u16 = 50;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    /// Page size. Defaults to 50.
    #[param(minimum = 1, maximum = 100)]
    #[validate(range(min = 1, max = 100, message = "limit must be from 1 to 100"))]
    limit: Option<u16>,
}

impl PageQuery {
    /// Returns `None` for the first page.
    pub fn parse_cursor<C: FromStr>(&self) -> ApiResult<Option<C>> {
        let cursor = self.cursor.as_deref().map(str::parse).transpose();
        cursor.map_err(|_| ApiError::from_field("cursor", "cursor must be a page's nextCursor"))
    }

    /// The SQL `LIMIT`: one row more than the page size, which shows whether a next page exists.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    /// Truncates `rows` to the page size and returns the next page's cursor, if rows were removed.
    pub fn truncate_rows<T, C: ToString>(
        &self,
        rows: &mut Vec<T>,
        get_cursor: impl Fn(&T) -> C,
    ) -> Option<String> {
        let page_size = usize::from(self.get_page_size());
        if rows.len() <= page_size {
            return None;
        }
        rows.truncate(page_size);
        rows.last().map(|row| get_cursor(row).to_string())
    }

    fn get_page_size(&self) -> u16 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }
}

/// Cursor of a list sorted by descending timestamp, with `id` as the tie-breaker.
pub struct TimeCursor {
    pub timestamp: DateTime<Utc>,
    pub id: Uuid,
}

impl TimeCursor {
    /// Cursor of the first page. Unlike `$1 IS NULL OR …`, a sentinel stays an index condition.
    pub const MAX: Self = Self {
        timestamp: DateTime::<Utc>::MAX_UTC,
        id: Uuid::max(),
    };
}

impl fmt::Display for TimeCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(
            formatter,
            "{}_{}",
            self.timestamp.timestamp_micros(),
            self.id
        )
    }
}

impl FromStr for TimeCursor {
    type Err = anyhow::Error;

    fn from_str(cursor: &str) -> anyhow::Result<Self> {
        let (microseconds, id) = cursor.split_once('_').context("missing separator")?;
        let timestamp = DateTime::from_timestamp_micros(microseconds.parse()?)
            .filter(|timestamp| *timestamp >= DateTime::UNIX_EPOCH)
            .context("timestamp out of range")?;
        Ok(Self {
            timestamp,
            id: id.parse()?,
        })
    }
}
