import { getDateRange } from './dateFilter';

it.each([
  ['today', '2027-01-03', '2027-01-03', '2027-01-03'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-03', '2027-01-01', '2027-01-03'],
  ['lastMonth', '2027-01-03', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
] as const)('resolves %s on %s to %s – %s', (preset, today, from, to) => {
  expect(getDateRange(preset, today)).toEqual({ from, to });
});
