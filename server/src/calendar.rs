//! Time zone arithmetic. SQL receives only instants, never zone names.

use std::ops::{Range, RangeInclusive};

use chrono::{DateTime, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::{GapInfo, Tz};

pub type DateRange = RangeInclusive<NaiveDate>;
pub type TimeRange = Range<DateTime<Utc>>;

pub fn get_local_date(instant: DateTime<Utc>, time_zone: Tz) -> NaiveDate {
    instant.with_timezone(&time_zone).date_naive()
}

/// Returns the instants that `dates` cover in `time_zone`.
pub fn get_time_range(dates: &DateRange, time_zone: Tz) -> TimeRange {
    get_day_start(*dates.start(), time_zone)..get_day_start(*dates.end() + Days::new(1), time_zone)
}

pub fn split_into_days(dates: &DateRange, time_zone: Tz) -> Vec<TimeRange> {
    dates
        .start()
        .iter_days()
        .take_while(|date| dates.contains(date))
        .map(|date| get_time_range(&(date..=date), time_zone))
        .collect()
}

/// Counts hours from `time_range.start`, since UTC hours are misaligned in half-hour zones.
pub fn split_into_hours(time_range: &TimeRange) -> Vec<TimeRange> {
    (0..)
        .map(|hour_index| time_range.start + TimeDelta::hours(hour_index))
        .take_while(|start| time_range.contains(start))
        .map(|start| start..time_range.end.min(start + TimeDelta::hours(1)))
        .collect()
}

/// Returns the first instant of `date` in `time_zone`.
fn get_day_start(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    let midnight = date.and_time(NaiveTime::MIN);
    midnight
        .and_local_timezone(time_zone)
        .earliest()
        // Some zones skip midnight when daylight saving time starts.
        .or_else(|| GapInfo::new(&midnight, &time_zone)?.end)
        .expect("a local time either exists or is in a gap that ends")
        .to_utc()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_time(text: &str) -> DateTime<Utc> {
        text.parse().unwrap()
    }

    #[test]
    fn day_starts_at_local_midnight_in_a_half_hour_zone() {
        let day_start = get_day_start("2026-06-01".parse().unwrap(), Tz::Asia__Kolkata);

        assert_eq!(day_start, parse_time("2026-05-31T18:30:00Z"));
    }

    #[test]
    fn day_without_a_midnight_starts_when_the_gap_ends() {
        let day_start = get_day_start("2024-04-26".parse().unwrap(), Tz::Africa__Cairo);

        assert_eq!(day_start, parse_time("2024-04-26T01:00:00+03:00"));
    }
}
