import { t } from 'i18next';
import { z } from 'zod';

import { limits } from '@/config';
import { createOptionalTextSchema, createPackCountSchema } from '@/utils/fieldSchemas';
import type { NumberFormatter } from '@/utils/numbers';

export const ADJUSTMENT_REASONS = ['restock', 'stockCount', 'spoilage'] as const;

export interface Adjustment {
  reason: (typeof ADJUSTMENT_REASONS)[number];
  packs: number;
  note: string;
}

export type AdjustmentInput = Omit<Adjustment, 'packs'> & { packs: string };

export function getAdjustedStock(stockPacks: number, { reason, packs }: Adjustment): number {
  switch (reason) {
    case 'restock':
      return stockPacks + packs;
    case 'stockCount':
      return packs;
    case 'spoilage':
      return stockPacks - packs;
  }
}

export function createAdjustmentSchema(
  formatter: NumberFormatter,
  stockPacks: number,
): z.ZodType<Adjustment, AdjustmentInput> {
  return z
    .object({
      reason: z.enum(ADJUSTMENT_REASONS),
      packs: createPackCountSchema(formatter),
      note: createOptionalTextSchema(limits.reasonLength),
    })
    .refine(({ reason, packs }) => reason === 'stockCount' || packs > 0, {
      path: ['packs'],
      error: t('stock.packsPositive'),
    })
    .refine((adjustment) => getAdjustedStock(stockPacks, adjustment) >= 0, {
      path: ['packs'],
      error: t('stock.available', { count: stockPacks }),
    });
}
