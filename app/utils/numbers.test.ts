import fc from 'fast-check';

import { createNumberFormatter } from './numbers';

it.each([
  ['en-IN', '١٠', 0, 10],
  ['en-IN', '１０', 0, 10],
  ['en-IN', '1,000', 0, 1000],
  ['tr-TR', '0.250', 3, 250],
  ['tr-TR', '1,5', 3, 1500],
])(
  'on %s reads "%s" with %d fraction digits as %d',
  (languageTag, text, fractionDigits, expectedValue) => {
    expect(createNumberFormatter(languageTag).parseNumber(text, fractionDigits)).toEqual({
      scaledValue: expectedValue,
    });
  },
);

it('rejects a fractional count', () => {
  expect(createNumberFormatter('en-IN').parseNumber('2.5', 0)).toEqual({
    error: 'tooManyDecimals',
  });
});

it.each(['en-IN', 'tr-TR', 'ar-EG'])(
  'on %s parses any pack size input back to itself',
  (languageTag) => {
    const { formatNumberInput, parseNumber } = createNumberFormatter(languageTag);
    const property = fc.property(fc.integer({ min: 1, max: 10 ** 9 }), (scaledValue) => {
      expect(parseNumber(formatNumberInput(scaledValue / 1000), 3)).toEqual({ scaledValue });
    });

    fc.assert(property, { seed: 20270108, numRuns: 500 });
  },
);
