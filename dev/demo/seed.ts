import type { Client } from 'pg';

import { ApiClient } from '../backend/apiClient';
import { CATALOGUE, PRODUCT_KEYS } from './catalogue';
import { seedOrders } from './seedOrders';
import { DEMO_CREDENTIALS, DEMO_SHOP } from './shop';
import type { SeedContext } from './types';

export async function findDemoShopId(database: Client): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT shops.id
     FROM shops
     JOIN vendors ON vendors.id = shops.vendor_id
     WHERE vendors.email = $1`,
    [DEMO_CREDENTIALS.email],
  );
  return rows[0]?.id;
}

async function seedProducts(api: ApiClient): Promise<SeedContext['products']> {
  const entries = await Promise.all(
    PRODUCT_KEYS.map(async (key) => [key, await api.createProduct(CATALOGUE[key].product)]),
  );
  return Object.fromEntries(entries) as SeedContext['products'];
}

/** Writes through the API and the storefront's SQL contract, which apply every business rule. */
export async function seedDemoShop(serverUrl: string, database: Client): Promise<void> {
  const api = new ApiClient(serverUrl);
  await api.registerVendor(DEMO_CREDENTIALS);
  const shop = await api.saveShop(DEMO_SHOP);
  const context = { api, database, shopId: shop.id, products: await seedProducts(api) };
  await seedOrders(context, new Date());
}
