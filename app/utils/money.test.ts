import fc from 'fast-check';

import { createMoneyFormatter } from './money';

const EXPONENTS = { INR: 2, TRY: 2, KWD: 3, PKR: 2, JPY: 0, AED: 2, USD: 2, EUR: 2 };
const LANGUAGE_TAGS = [
  'en-IN',
  'en-US',
  'tr-TR',
  'ur-PK',
  'ar-EG',
  'ar-KW',
  'fa-IR',
  'hi-IN',
  'mr-IN',
  'bn-BD',
  'fr-FR',
  'de-CH',
];

function createFormatter(languageTag, currency) {
  return createMoneyFormatter({ languageTag, currency, currencyExponent: EXPONENTS[currency] });
}

describe('parseMoney', () => {
  it.each([
    ['en-IN', 'INR', '1200', 120000],
    ['en-IN', 'INR', '1,200', 120000],
    ['en-IN', 'INR', '1,200.00', 120000],
    ['en-IN', 'INR', ' ₹1200 ', 120000],
    ['en-IN', 'INR', 'Rs. 1,200/-', 120000],
    ['en-IN', 'INR', '1200 inr', 120000],
    ['en-IN', 'INR', '1,20,000', 12000000],
    ['en-IN', 'INR', '1150.10', 115010],
    ['en-IN', 'INR', '.5', 50],
    ['en-IN', 'INR', '12,50', 1250],
    ['en-IN', 'INR', '١٢٠٠٫٥٠', 120050],
    ['en-IN', 'INR', '१२००.५०', 120050],
    ['tr-TR', 'TRY', '249,90', 24990],
    ['tr-TR', 'TRY', '1.249,90', 124990],
    ['tr-TR', 'TRY', '1.249', 124900],
    ['tr-TR', 'TRY', '249.90 TL', 24990],
    ['en-US', 'KWD', '4.755', 4755],
    ['ur-PK', 'PKR', '1200.50', 120050],
    ['en-US', 'JPY', '1200.00', 1200],
  ])('on %s in %s reads "%s" as %d', (languageTag, currency, text, expectedMinor) => {
    expect(createFormatter(languageTag, currency).parseMoney(text)).toEqual({
      scaledValue: expectedMinor,
    });
  });

  it.each([
    ['INR', ' ', 'empty'],
    ['INR', '-5', 'negative'],
    ['INR', '12k', 'malformed'],
    ['INR', '1.2.3', 'malformed'],
    ['INR', '12 50', 'malformed'],
    ['INR', '12₹50', 'malformed'],
    ['INR', '1e3', 'malformed'],
    ['INR', '12.345', 'tooManyDecimals'],
    ['INR', '1.200', 'tooManyDecimals'],
    ['JPY', '1200.5', 'tooManyDecimals'],
  ])('in %s rejects "%s" as %s', (currency, text, expectedError) => {
    expect(createFormatter('en-IN', currency).parseMoney(text)).toEqual({ error: expectedError });
  });
});

it.each([
  ['en-IN', 'INR', 60000, '₹600'],
  ['en-IN', 'INR', 1500000, '₹15k'],
  ['en-IN', 'INR', 25000000, '₹2.5L'],
  ['en-US', 'USD', 120000000, '$1.2M'],
  ['en-US', 'KWD', 4000000, '4k'],
])('on %s in %s abbreviates %d as %s', (languageTag, currency, amountMinor, expectedText) => {
  expect(createFormatter(languageTag, currency).formatCompactMoney(amountMinor)).toBe(expectedText);
});

describe('formatMoney', () => {
  it.each([
    ['INR', 11248000, '1,12,480.00'],
    ['KWD', 4755, '4.755'],
    ['PKR', 120050, '1,200.50'],
  ])('shows %s with its ISO 4217 decimals', (currency, amountMinor, expectedDigits) => {
    expect(createFormatter('en-IN', currency).formatMoney(amountMinor)).toContain(expectedDigits);
  });
});

it.each(['formatMoney', 'formatMoneyInput'])(
  'parses any amount from %s back to itself',
  (method) => {
    const property = fc.property(
      fc.constantFrom(...LANGUAGE_TAGS),
      fc.constantFrom(...Object.keys(EXPONENTS)),
      fc.integer({ min: 0, max: 10 ** 12 }),
      (languageTag, currency, amountMinor) => {
        const formatter = createFormatter(languageTag, currency);

        expect(formatter.parseMoney(formatter[method](amountMinor))).toEqual({
          scaledValue: amountMinor,
        });
      },
    );

    fc.assert(property, { seed: 20270108, numRuns: 2000 });
  },
);
