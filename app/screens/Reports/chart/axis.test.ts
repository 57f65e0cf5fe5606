import { getAxisMaximum } from './axis';

it.each([
  [0, 10],
  [360000, 400000],
  [1000000, 1000000],
  [1000001, 1200000],
  [2430000, 3000000],
  [9999999, 10000000],
])('rounds a maximum of %d up to %d', (maxValue, expectedMaximum) => {
  expect(getAxisMaximum(maxValue)).toBe(expectedMaximum);
});
