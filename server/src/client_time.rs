use chrono::{DateTime, TimeDelta, Utc};

/// When an action occurred and when its request was sent, both by the client's clock.
#[derive(Clone, Copy)]
pub struct ClientTimestamps {
    pub occurred_at: Option<DateTime<Utc>>,
    pub sent_at: Option<DateTime<Utc>>,
}

impl ClientTimestamps {
    /// Converts `occurred_at` to the server's clock, clamped between `earliest` and `now`.
    pub fn to_server_time(self, earliest: DateTime<Utc>, now: DateTime<Utc>) -> DateTime<Utc> {
        let queued_duration = match self.occurred_at {
            Some(occurred_at) => self.sent_at.unwrap_or(now) - occurred_at,
            None => TimeDelta::zero(),
        };
        // Not `clamp`, which panics when clock skew between servers puts `earliest` after `now`.
        let queued_duration = queued_duration.max(TimeDelta::zero()).min(now - earliest);
        now - queued_duration
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const EARLIEST: &str = "2026-06-01T08:00:00Z";
    const NOW: &str = "2026-06-01T12:00:00Z";

    fn parse_time(text: &str) -> DateTime<Utc> {
        text.parse().unwrap()
    }

    fn convert_time(occurred_at: &str, sent_at: &str) -> DateTime<Utc> {
        let timestamps = ClientTimestamps {
            occurred_at: Some(parse_time(occurred_at)),
            sent_at: Some(parse_time(sent_at)),
        };
        timestamps.to_server_time(parse_time(EARLIEST), parse_time(NOW))
    }

    #[test]
    fn client_clock_offset_is_removed() {
        let server_time = convert_time("2026-06-02T11:30:00Z", "2026-06-02T12:00:00Z");

        assert_eq!(server_time, parse_time("2026-06-01T11:30:00Z"));
    }

    #[test]
    fn time_before_earliest_is_clamped() {
        let server_time = convert_time("0001-01-01T00:00:00Z", "9999-12-31T00:00:00Z");

        assert_eq!(server_time, parse_time(EARLIEST));
    }

    #[test]
    fn future_time_is_clamped() {
        let server_time = convert_time("9999-12-31T00:00:00Z", NOW);

        assert_eq!(server_time, parse_time(NOW));
    }
}
