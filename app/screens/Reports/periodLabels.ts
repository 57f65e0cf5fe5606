import { differenceInCalendarMonths, parseISO } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { t } from 'i18next';

import type { Report } from '@/api';
import { formatDateRange } from '@/utils/dateRange';
import { countDaysBetween, type DateFormatter, isSameYear, type ShopDate } from '@/utils/dates';

export function formatPeriodTitle(
  { period, startDate, endDate }: Report,
  today: ShopDate,
  { formatDate }: DateFormatter,
): string {
  switch (period) {
    case 'day':
      return formatDate(
        startDate,
        isSameYear(startDate, today) ? 'weekdayDayMonth' : 'dayMonthYear',
      );
    case 'week':
      return formatDateRange({ from: startDate, to: endDate }, today, formatDate);
    case 'month':
      return formatDate(startDate, 'monthYear');
  }
}

function countPeriodsSince({ period, startDate }: Report, today: ShopDate): number {
  switch (period) {
    case 'day':
      return countDaysBetween(startDate, today);
    case 'week':
      return Math.floor(countDaysBetween(startDate, today) / daysInWeek);
    case 'month':
      return differenceInCalendarMonths(parseISO(today), parseISO(startDate));
  }
}

/** "Today", "Last week" or "3 months ago". */
export function formatPeriodAge(report: Report, today: ShopDate): string {
  return t(`reports.age.${report.period}`, {
    count: Math.max(countPeriodsSince(report, today), 0),
  });
}
