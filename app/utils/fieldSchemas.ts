import { t } from 'i18next';
import { z } from 'zod';

import { limits } from '@/config';

import type { DecimalError, DecimalResult } from './decimal';
import { normalizeDigits } from './digits';
import type { MoneyFormatter } from './money';
import type { NumberFormatter } from './numbers';

/** Validates the text of a form field and converts it to the API's value. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('validation.tooLong', { count: maxLength }));
}

export function createRequiredTextSchema(
  requiredMessage: string,
  { min = 1, max }: { min?: number; max: number },
): z.ZodString {
  return createOptionalTextSchema(max)
    .min(1, requiredMessage)
    .min(min, t('validation.tooShort', { count: min }));
}

export function createEmailSchema(): FieldSchema<string> {
  return z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('validation.email') }));
}

export function createNewPasswordSchema(): FieldSchema<string> {
  const { min, max } = limits.passwordLength;
  return z
    .string()
    .min(min, t('validation.tooShort', { count: min }))
    .max(max, t('validation.tooLong', { count: max }));
}

export function createPhoneSchema(): FieldSchema<string> {
  return z
    .string()
    .transform((text) =>
      normalizeDigits(text)
        .replace(/\p{Pd}/gu, '-')
        .trim(),
    )
    .refine((text) => /^\+?\d{5,15}$/.test(text.replace(/[\s().-]/g, '')), t('validation.phone'));
}

function getDecimalErrorMessage(error: DecimalError, fractionDigits: number): string {
  if (error === 'tooManyDecimals') {
    return t('validation.tooManyDecimals', { count: fractionDigits });
  }
  return t(`validation.${error}`);
}

export function createScaledNumberSchema(
  parseText: (text: string, fractionDigits: number) => DecimalResult,
  fractionDigits: number,
): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseText(text, fractionDigits);
    if ('error' in result) {
      context.addIssue(getDecimalErrorMessage(result.error, fractionDigits));
      return z.NEVER;
    }
    return result.scaledValue;
  });
}

export function createMoneySchema(formatter: MoneyFormatter): FieldSchema<number> {
  const limit = formatter.formatMoney(limits.amountMinor);
  return createScaledNumberSchema(formatter.parseMoney, formatter.currencyExponent).pipe(
    z.number().max(limits.amountMinor, t('validation.tooLarge', { limit })),
  );
}

export function createPackCountSchema(formatter: NumberFormatter): FieldSchema<number> {
  const limit = formatter.formatNumber(limits.packCount);
  return createScaledNumberSchema(formatter.parseNumber, 0).pipe(
    z.number().max(limits.packCount, t('validation.tooLarge', { limit })),
  );
}
