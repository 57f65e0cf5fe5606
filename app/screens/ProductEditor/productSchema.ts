import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { PACK_UNITS, type Product, PRODUCT_CATEGORIES } from '@/api';
import { limits } from '@/config';
import type { Formatter } from '@/store';
import {
  createMoneySchema,
  createOptionalTextSchema,
  createPackCountSchema,
  createRequiredTextSchema,
  createScaledNumberSchema,
  type FieldSchema,
} from '@/utils/fieldSchemas';

type NumericFieldName = 'packSize' | 'priceMinor' | 'stockPacks' | 'lowStockThreshold';

export type ProductValues = Pick<
  Product,
  'name' | 'description' | 'category' | 'unit' | 'visible' | NumericFieldName
>;
export type ProductFormInput = Omit<ProductValues, NumericFieldName> &
  Record<NumericFieldName, string>;
export type ProductForm = UseFormReturn<ProductFormInput, unknown, ProductValues>;

export function createPackSizeSchema(formatter: Formatter): FieldSchema<number> {
  const fractionDigits = limits.packSizeFractionDigits;
  const limit = formatter.formatNumber(limits.packSize);
  return createScaledNumberSchema(formatter.parseNumber, fractionDigits)
    .transform((scaledValue) => scaledValue / 10 ** fractionDigits)
    .pipe(
      z
        .number()
        .positive(t('editor.packSizePositive'))
        .max(limits.packSize, t('validation.tooLarge', { limit })),
    );
}

export function createPriceSchema(formatter: Formatter): FieldSchema<number> {
  return createMoneySchema(formatter).pipe(z.number().positive(t('editor.pricePositive')));
}

export function createProductSchema(
  formatter: Formatter,
): z.ZodType<ProductValues, ProductFormInput> {
  return z.object({
    name: createRequiredTextSchema(t('editor.nameRequired'), limits.productNameLength),
    description: createOptionalTextSchema(limits.descriptionLength),
    category: z.enum(PRODUCT_CATEGORIES),
    packSize: createPackSizeSchema(formatter),
    unit: z.enum(PACK_UNITS),
    priceMinor: createPriceSchema(formatter),
    stockPacks: createPackCountSchema(formatter),
    lowStockThreshold: createPackCountSchema(formatter),
    visible: z.boolean(),
  });
}
