use std::{fmt, str::FromStr};

use anyhow::Context;

use super::model::Thread;
use crate::http::pagination::TimeCursor;

pub struct ThreadCursor {
    pub is_unread: bool,
    pub last_message: TimeCursor,
}

impl ThreadCursor {
    pub const MAX: Self = Self {
        is_unread: true,
        last_message: TimeCursor::MAX,
    };

    pub fn from_thread(thread: &Thread) -> Self {
        Self {
            is_unread: thread.unread_for_vendor > 0,
            last_message: TimeCursor {
                timestamp: thread.last_message_at,
                id: thread.id,
            },
        }
    }
}

impl fmt::Display for ThreadCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{}_{}", self.is_unread, self.last_message)
    }
}

impl FromStr for ThreadCursor {
    type Err = anyhow::Error;

    fn from_str(cursor: &str) -> anyhow::Result<Self> {
        let (is_unread, last_message) = cursor.split_once('_').context("missing separator")?;
        Ok(Self {
            is_unread: is_unread.parse()?,
            last_message: last_message.parse()?,
        })
    }
}
