import type { UpdateProductRequest } from '@/api';

import type { ProductValues } from './productSchema';

/** Lists only what the vendor changed, so that a save cannot undo a change made elsewhere. */
export function getProductChanges(
  values: ProductValues,
  baseline: ProductValues,
): UpdateProductRequest {
  const changes: UpdateProductRequest = Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== baseline[name as keyof ProductValues],
    ),
  );
  return 'stockPacks' in changes
    ? { ...changes, expectedStockPacks: baseline.stockPacks }
    : changes;
}
