import { daysInYear } from 'date-fns/constants';

import { countDaysBetween, type DateFormatter, isSameYear, type ShopDate } from './dates';

/** Both dates are inclusive. */
export interface DateRange {
  from: ShopDate;
  to: ShopDate;
}

/** "28 Dec – 3 Jan", with years unless it ends this year and starts less than a year ago. */
export function formatDateRange(
  { from, to }: DateRange,
  today: ShopDate,
  formatDate: DateFormatter['formatDate'],
): string {
  const isRecent = isSameYear(to, today) && countDaysBetween(from, today) < daysInYear;
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatDate(date, isRecent ? 'dayMonth' : 'dayMonthYear')).join(' – ');
}
