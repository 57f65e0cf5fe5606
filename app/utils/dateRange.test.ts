import { formatDateRange } from './dateRange';
import { createDateFormatter } from './dates';

const { formatDate } = createDateFormatter('en-IN', 'Asia/Kolkata');

it.each([
  ['2027-01-08', '2027-01-08', '8 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2026-12-01', '2026-12-31', '1 Dec 2026 – 31 Dec 2026'],
  ['2025-12-28', '2027-01-03', '28 Dec 2025 – 3 Jan 2027'],
])('formats %s to %s as "%s" on 8 January 2027', (from, to, expectedText) => {
  expect(formatDateRange({ from, to }, '2027-01-08', formatDate)).toBe(expectedText);
});
