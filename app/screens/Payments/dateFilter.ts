import { endOfMonth, formatISO, parseISO, startOfMonth, subDays, subMonths } from 'date-fns';

import type { DateRange } from '@/utils/dateRange';
import type { ShopDate } from '@/utils/dates';

export const DATE_PRESETS = ['today', 'last7Days', 'thisMonth', 'lastMonth', 'allTime'] as const;

/** A preset is kept by name, so that its dates advance at midnight. */
export type DateFilter = (typeof DATE_PRESETS)[number] | DateRange;

function createRange(start: Date, end: Date): DateRange {
  return {
    from: formatISO(start, { representation: 'date' }),
    to: formatISO(end, { representation: 'date' }),
  };
}

/** Returns undefined for a filter without limits. */
export function getDateRange(filter: DateFilter, today: ShopDate): DateRange | undefined {
  const day = parseISO(today);
  switch (filter) {
    case 'today':
      return createRange(day, day);
    case 'last7Days':
      return createRange(subDays(day, 6), day);
    case 'thisMonth':
      return createRange(startOfMonth(day), day);
    case 'lastMonth':
      return createRange(startOfMonth(subMonths(day, 1)), endOfMonth(subMonths(day, 1)));
    case 'allTime':
      return undefined;
    default:
      return filter;
  }
}
