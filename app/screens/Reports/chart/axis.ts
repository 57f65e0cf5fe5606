// Multiples of a power of ten whose halves are round too, since the chart labels both.
const ROUND_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round value that is at least `maxValue`. */
export function getAxisMaximum(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxValue, 10)));
  const multiple = ROUND_MULTIPLES.find((candidate) => candidate * magnitude >= maxValue) ?? 10;
  return Math.round(multiple * magnitude);
}
