import { t } from 'i18next';

import { type DecimalResult, getDecimalSeparator, parseDecimal } from './decimal';

export interface NumberFormatter {
  formatNumber: (value: number) => string;
  formatNumberInput: (value: number) => string;
  /** "34 packs" */
  formatPackCount: (count: number) => string;
  /** "500 g" or "12 pieces" */
  formatPackSize: (pack: { packSize: number; unit: 'g' | 'kg' | 'piece' }) => string;
  parseNumber: (text: string, fractionDigits: number) => DecimalResult;
}

export function createNumberFormatter(languageTag: string): NumberFormatter {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const decimalSeparator = getDecimalSeparator(languageTag);

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatNumberInput: (value) => String(value).replace('.', decimalSeparator),
    formatPackCount: (count) => t('stock.packCount', { count, packs: numberFormat.format(count) }),
    formatPackSize: ({ packSize, unit }) =>
      t(`packSize.${unit}`, { count: packSize, size: numberFormat.format(packSize) }),
    parseNumber: (text, fractionDigits) => parseDecimal(text, { decimalSeparator, fractionDigits }),
  };
}
