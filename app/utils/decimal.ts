import { normalizeDigits } from './digits';

export type DecimalSeparator = '.' | ',';

export interface DecimalFormat {
  decimalSeparator: DecimalSeparator;
  fractionDigits: number;
}

export type DecimalError = 'empty' | 'negative' | 'malformed' | 'tooManyDecimals';

/** `scaledValue` is the number times 10 to the power of `fractionDigits`. */
export type DecimalResult = { scaledValue: number } | { error: DecimalError };

// The integer part is plain, or grouped in thousands (1,200,000) or lakhs (12,00,000).
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,٬'’ ]\d{2,3})*[,٬'’ ]\d{3})(?:[.٫](\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.٬'’ ]\d{2,3})*[.٬'’ ]\d{3})(?:[,٫](\d*))?$/,
};

const GROUP_LENGTH = 3;

export function getDecimalSeparator(languageTag: string): DecimalSeparator {
  return new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ',' : '.';
}

function hasExcessDecimals(fraction: string, fractionDigits: number): boolean {
  const excessDigits = fraction.slice(fractionDigits);
  // "1.200" may mean 1200, so its trailing zero is not dropped silently.
  const isAmbiguous = excessDigits !== '' && fraction.length === GROUP_LENGTH;
  return isAmbiguous || /[1-9]/.test(excessDigits);
}

/**
 * Parses a typed number without floating point. The locale's separator wins; the other one applies
 * only to text that the locale cannot read, such as "12,50" in English.
 */
export function parseDecimal(text: string, format: DecimalFormat): DecimalResult {
  const normalizedText = normalizeDigits(text).trim();
  if (normalizedText === '') {
    return { error: 'empty' };
  }
  if (/^[-−]/.test(normalizedText)) {
    return { error: 'negative' };
  }

  const otherSeparator = format.decimalSeparator === '.' ? ',' : '.';
  const match =
    NUMBER_PATTERNS[format.decimalSeparator].exec(normalizedText) ??
    NUMBER_PATTERNS[otherSeparator].exec(normalizedText);
  const [, integer = '', fraction = ''] = match ?? [];
  if (integer === '' && fraction === '') {
    return { error: 'malformed' };
  }
  if (hasExcessDecimals(fraction, format.fractionDigits)) {
    return { error: 'tooManyDecimals' };
  }

  const scaledFraction = fraction
    .slice(0, format.fractionDigits)
    .padEnd(format.fractionDigits, '0');
  return { scaledValue: Number(integer.replace(/\D/g, '') + scaledFraction) };
}

/** Formats a scaled integer as the ungrouped text of an input field. */
export function formatDecimal(scaledValue: number, format: DecimalFormat): string {
  if (format.fractionDigits === 0) {
    return String(scaledValue);
  }
  const digits = String(scaledValue).padStart(format.fractionDigits + 1, '0');
  const integer = digits.slice(0, -format.fractionDigits);
  return integer + format.decimalSeparator + digits.slice(-format.fractionDigits);
}
