import { createSearch } from './search';

const NAMES = [
  'İncir',
  'Fındık',
  'بادام',
  'کشمش',
  '100% Cashews',
  '100 Almonds',
  'Crème Dates',
  'काजू',
  'कजरी',
];
const searchNames = createSearch(NAMES, (name) => name);

it.each([
  ['incir', 'İncir'],
  ['FINDIK', 'Fındık'],
  ['بادام', 'بادام'],
  ['بَادَام', 'بادام'],
  ['كشمش', 'کشمش'],
  ['100%', '100% Cashews'],
  ['  dates creme ', 'Crème Dates'],
  ['काजू', 'काजू'],
])('finds with "%s" only "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it('returns every item for an empty query', () => {
  expect(searchNames('')).toEqual(NAMES);
});
