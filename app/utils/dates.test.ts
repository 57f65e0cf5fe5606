import '@/lang';

import { createDateFormatter } from './dates';

const formatter = createDateFormatter('en-IN', 'Asia/Kolkata');
const NOW = Date.parse('2027-01-08T04:11:00Z');

it('takes the calendar date from the time zone of the shop', () => {
  expect(formatter.getShopDate('2026-05-31T18:45:00Z')).toBe('2026-06-01');
});

it('shows an instant in the time zone of the shop', () => {
  expect(formatter.formatDayAndTime('2026-05-31T18:45:00Z', NOW)).toMatch(
    /^1 Jun,? 2026, 12:15\sam$/,
  );
});

it.each([
  ['2027-01-07T18:30:00Z', 'Today'],
  ['2027-01-07T18:29:59Z', 'Yesterday'],
  ['2027-01-05T06:00:00Z', 'Tue, 5 Jan'],
])('names the day of %s "%s"', (instant, expectedDay) => {
  expect(formatter.formatDay(instant, NOW)).toBe(expectedDay);
});

it.each([
  ['2027-01-08T04:12:00Z', 'now'],
  ['2027-01-08T03:53:00Z', '18 min'],
  ['2027-01-08T01:00:00Z', '3 h'],
  ['2027-01-07T03:00:00Z', 'Thu'],
  ['2027-01-01T06:00:00Z', '1 Jan'],
])('shows the age of %s as "%s"', (instant, expectedAge) => {
  expect(formatter.formatAge(instant, NOW)).toBe(expectedAge);
});
