import type { Client } from 'pg';

import { ApiClient } from '../backend/apiClient';
import { backdateNotices } from './backdateNotices';
import { planDemoShop } from './plan';
import { seedOrders } from './seedOrders';
import { seedProducts, seedStockChanges } from './seedProducts';
import { seedThreads } from './seedThreads';
import { DEMO_CREDENTIALS, DEMO_SHOP } from './shop';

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

/** Writes through the API and the storefront's SQL contract, which apply every business rule. */
export async function seedDemoShop(serverUrl: string, database: Client): Promise<void> {
  const api = new ApiClient(serverUrl);
  await api.registerVendor(DEMO_CREDENTIALS);
  const shop = await api.saveShop(DEMO_SHOP);
  const now = new Date();
  const plan = planDemoShop(now);
  const context = { api, database, shopId: shop.id, products: await seedProducts(api, plan) };
  for (const batch of plan.batches) {
    await seedStockChanges(context, batch);
    await seedOrders(context, batch.orders);
  }
  await seedThreads(context, now);
  await backdateNotices(context, now);
}
