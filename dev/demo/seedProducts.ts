import path from 'node:path';

import type { Product } from '@/api/generated';

import type { ApiClient } from '../backend/apiClient';
import { CATALOGUE, PRODUCT_KEYS, type ProductKey } from './catalogue';
import type { DemoPlan } from './plan';
import type { PlannedBatch, SeedContext } from './types';

export const DEMO_IMAGE_DIRECTORY = path.join(__dirname, 'images');

async function seedProduct(api: ApiClient, key: ProductKey, stockPacks: number): Promise<Product> {
  const product = await api.createProduct({ ...CATALOGUE[key].product, stockPacks });
  for (const fileName of CATALOGUE[key].imageFileNames) {
    await api.uploadProductImage(product.id, path.join(DEMO_IMAGE_DIRECTORY, fileName));
  }
  return product;
}

export async function seedProducts(
  api: ApiClient,
  { openingStock }: DemoPlan,
): Promise<SeedContext['products']> {
  const entries = await Promise.all(
    PRODUCT_KEYS.map(async (key) => [key, await seedProduct(api, key, openingStock[key])]),
  );
  return Object.fromEntries(entries) as SeedContext['products'];
}

export async function seedStockChanges(context: SeedContext, batch: PlannedBatch): Promise<void> {
  for (const { productKey, ...request } of batch.stockChanges) {
    await context.api.createStockChange(context.products[productKey].id, request);
  }
  // The API gives a manual change the current time and accepts no other.
  await context.database.query(
    `UPDATE stock_changes
     SET created_at = $2
     WHERE product_id IN (SELECT id FROM products WHERE shop_id = $1)
       AND order_id IS NULL
       AND created_at > $2`,
    [context.shopId, batch.startsAt],
  );
}
