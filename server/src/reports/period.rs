use chrono::{DateTime, Datelike, Days, Months, NaiveDate, Utc, Weekday};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    calendar::{
        DateRange, TimeRange, get_local_date, get_time_range, split_into_days, split_into_hours,
    },
    error::{ApiError, ApiResult},
};

const ONE_DAY: Days = Days::new(1);

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReportPeriod {
    Day,
    Week,
    Month,
}

impl ReportPeriod {
    fn get_dates_around(self, date: NaiveDate) -> DateRange {
        match self {
            Self::Day => date..=date,
            Self::Week => date.week(Weekday::Mon).days(),
            Self::Month => {
                let first_date = date - Days::new(date.day0().into());
                first_date..=first_date + Months::new(1) - ONE_DAY
            }
        }
    }
}

/// One day, week or month of a shop's calendar, as seen at the instant `now`.
pub struct ReportWindow {
    pub period: ReportPeriod,
    pub dates: DateRange,
    pub time_range: TimeRange,
    time_zone: Tz,
    now: DateTime<Utc>,
}

impl ReportWindow {
    pub fn new(
        period: ReportPeriod,
        date: Option<NaiveDate>,
        time_zone: Tz,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let dates = period.get_dates_around(date.unwrap_or(get_local_date(now, time_zone)));
        let time_range = get_time_range(&dates, time_zone);
        if now < time_range.start {
            return Err(ApiError::from_field("date", "This period has not started"));
        }
        Ok(Self {
            period,
            dates,
            time_range,
            time_zone,
            now,
        })
    }

    pub fn get_previous_dates(&self) -> DateRange {
        self.period.get_dates_around(*self.dates.start() - ONE_DAY)
    }

    pub fn get_next_date(&self) -> Option<NaiveDate> {
        self.is_complete().then(|| *self.dates.end() + ONE_DAY)
    }

    /// Returns the previous period, truncated to the elapsed time of a period in progress.
    pub fn get_comparison_range(&self) -> TimeRange {
        let previous = get_time_range(&self.get_previous_dates(), self.time_zone);
        if self.is_complete() {
            return previous;
        }
        let elapsed = self.now - self.time_range.start;
        previous.start..previous.end.min(previous.start + elapsed)
    }

    pub fn get_bucket_ranges(&self) -> Vec<TimeRange> {
        match self.period {
            ReportPeriod::Day => split_into_hours(&self.time_range),
            ReportPeriod::Week | ReportPeriod::Month => {
                split_into_days(&self.dates, self.time_zone)
            }
        }
    }

    fn is_complete(&self) -> bool {
        self.time_range.end <= self.now
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_time(text: &str) -> DateTime<Utc> {
        text.parse().unwrap()
    }

    fn get_comparison_end(period: ReportPeriod, date: &str, now: &str) -> DateTime<Utc> {
        let window = ReportWindow::new(period, date.parse().ok(), Tz::UTC, parse_time(now));
        window.unwrap().get_comparison_range().end
    }

    #[test]
    fn period_in_progress_is_compared_with_the_same_elapsed_time() {
        let end = get_comparison_end(ReportPeriod::Week, "2026-06-10", "2026-06-10T15:30:00Z");

        assert_eq!(end, parse_time("2026-06-03T15:30:00Z"));
    }

    #[test]
    fn comparison_stops_at_the_end_of_a_shorter_month() {
        let end = get_comparison_end(ReportPeriod::Month, "2026-03-31", "2026-03-31T12:00:00Z");

        assert_eq!(end, parse_time("2026-03-01T00:00:00Z"));
    }

    #[test]
    fn complete_period_is_compared_with_the_whole_of_a_longer_month() {
        let end = get_comparison_end(ReportPeriod::Month, "2026-02-10", "2026-03-01T00:00:00Z");

        assert_eq!(end, parse_time("2026-02-01T00:00:00Z"));
    }
}
