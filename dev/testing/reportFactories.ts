import type { Report, RevenueBucket } from '@/api/generated';

export function buildRevenueBucket(
  date: string,
  overrides: Partial<RevenueBucket> = {},
): RevenueBucket {
  return { date, startsAt: `${date}T00:00:00+05:30`, revenueMinor: 0, orderCount: 0, ...overrides };
}

/** By default, the present day, Tuesday 3 June 2025, without sales. */
export function buildReport(overrides: Partial<Report> = {}): Report {
  const { startDate = '2025-06-03' } = overrides;
  const emptyTotals = { revenueMinor: 0, orderCount: 0, averageOrderValueMinor: null };
  return {
    ...emptyTotals,
    period: 'day',
    startDate,
    endDate: startDate,
    previousDate: '2025-06-02',
    nextDate: null,
    previous: emptyTotals,
    revenueBuckets: [buildRevenueBucket(startDate)],
    topProducts: [],
    paymentsByMethod: [],
    refundedMinor: 0,
    ...overrides,
  };
}
