import { type DecimalResult, formatDecimal, getDecimalSeparator, parseDecimal } from './decimal';
import { normalizeDigits } from './digits';
import { getRegion } from './locale';

export interface MoneyOptions {
  languageTag: string;
  currency: string;
  /** ISO 4217 minor unit digits. `Intl` disagrees with the standard for some currencies. */
  currencyExponent: number;
}

export interface MoneyFormatter {
  currencySymbol: string;
  currencyExponent: number;
  formatMoney: (amountMinor: number) => string;
  /** "₹30k", for a chart axis. A symbol longer than two characters is left out. */
  formatCompactMoney: (amountMinor: number) => string;
  formatMoneyInput: (amountMinor: number) => string;
  parseMoney: (text: string) => DecimalResult;
}

// As in "Rs. 1200/-" and "250 TL".
const WRITTEN_MARK_PATTERN = /^RS(?!D)\.?|\/-$|TL$/g;

type CompactUnit = [size: number, suffix: string];

// Hermes on iOS has no compact notation.
const MILLION_UNITS: CompactUnit[] = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];
const LAKH_UNITS: CompactUnit[] = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'k'],
];

export function createMoneyFormatter(options: MoneyOptions): MoneyFormatter {
  const { languageTag, currency, currencyExponent } = options;

  function createCurrencyFormat(fractionDigits: number): Intl.NumberFormat {
    return new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  const currencyFormat = createCurrencyFormat(currencyExponent);
  const currencySymbol = normalizeDigits(createCurrencyFormat(0).format(0)).replace('0', '').trim();
  const decimalFormat = {
    decimalSeparator: getDecimalSeparator(languageTag),
    fractionDigits: currencyExponent,
  };

  function formatCompactMoney(amountMinor: number): string {
    const amount = amountMinor / 10 ** currencyExponent;
    const units = getRegion(languageTag) === 'IN' ? LAKH_UNITS : MILLION_UNITS;
    const [unitSize, suffix] = units.find(([size]) => amount >= size) ?? [1, ''];
    const symbol = currencySymbol.length <= 2 ? currencySymbol : '';
    return `${symbol}${Number((amount / unitSize).toPrecision(3))}${suffix}`;
  }

  // A mark becomes a space, so that one between digits ("12€50") is an error and not 1250.
  function removeCurrencyMarks(text: string): string {
    return normalizeDigits(text)
      .trim()
      .toUpperCase()
      .replace(WRITTEN_MARK_PATTERN, ' ')
      .replace(currency, ' ')
      .replace(currencySymbol.toUpperCase(), ' ')
      .replace(/\p{Sc}/u, ' ');
  }

  return {
    currencySymbol,
    currencyExponent,
    formatMoney: (amountMinor) => currencyFormat.format(amountMinor / 10 ** currencyExponent),
    formatCompactMoney,
    formatMoneyInput: (amountMinor) => formatDecimal(amountMinor, decimalFormat),
    parseMoney: (text) => parseDecimal(removeCurrencyMarks(text), decimalFormat),
  };
}
