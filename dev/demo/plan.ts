import { compareAsc, min } from 'date-fns';

import { CATALOGUE, PRODUCT_KEYS, type ProductKey } from './catalogue';
import { planClosedOrders } from './closedOrders';
import { planExceptionalOrders } from './exceptionalOrders';
import { planOpenOrders } from './openOrders';
import type { PlannedBatch, PlannedOrder, Quantities } from './types';

const ORDERS_PER_BATCH = 45;
const PACKS_PER_CARTON = 6;

/** Found in the latest supplier delivery. */
const SPOILED_PACKS: Quantities = { almonds: 1, dates: 2, figs: 1 };

export interface DemoPlan {
  openingStock: Record<ProductKey, number>;
  /** Oldest first. */
  batches: PlannedBatch[];
}

function splitIntoBatches(orders: PlannedOrder[]): PlannedBatch[] {
  const batches: PlannedBatch[] = [];
  for (let end = orders.length; end > 0; end -= ORDERS_PER_BATCH) {
    const batchOrders = orders.slice(Math.max(end - ORDERS_PER_BATCH, 0), end);
    const startsAt = min(batchOrders.map((order) => order.createdAt));
    batches.unshift({ startsAt, stockChanges: [], orders: batchOrders });
  }
  return batches;
}

function countSoldPacks(orders: PlannedOrder[], productKey: ProductKey): number {
  return orders
    .filter((order) => order.transitions[0]?.status === 'Confirmed')
    .reduce((sum, order) => sum + (order.quantities[productKey] ?? 0), 0);
}

/**
 * Adds a product's supplier deliveries to the batches and returns its opening stock. Works back
 * from the catalogue's stock, in whole cartons, keeping each earlier balance above the threshold.
 */
function planStockChanges(batches: PlannedBatch[], productKey: ProductKey): number {
  const { stockPacks, lowStockThreshold } = CATALOGUE[productKey].product;
  let balancePacks = stockPacks;

  for (const batch of [...batches].reverse()) {
    const spoiledPacks = batch === batches.at(-1) ? (SPOILED_PACKS[productKey] ?? 0) : 0;
    balancePacks += countSoldPacks(batch.orders, productKey) + spoiledPacks;
    const sparePacks = Math.max(balancePacks - lowStockThreshold - 1, 0);
    const receivedPacks = sparePacks - (sparePacks % PACKS_PER_CARTON);
    balancePacks -= receivedPacks;

    const changes: PlannedBatch['stockChanges'] = [
      { productKey, reason: 'restock', packs: receivedPacks, note: 'Valley Traders' },
      { productKey, reason: 'spoilage', packs: spoiledPacks, note: 'Torn in transit' },
    ];
    batch.stockChanges.push(...changes.filter((change) => change.packs > 0));
  }
  return balancePacks;
}

export function planDemoShop(now: Date): DemoPlan {
  const orders = [
    ...planClosedOrders(now),
    ...planExceptionalOrders(now),
    ...planOpenOrders(now),
  ].sort((left, right) => compareAsc(left.createdAt, right.createdAt));
  const batches = splitIntoBatches(orders);
  const stockEntries = PRODUCT_KEYS.map((key) => [key, planStockChanges(batches, key)]);
  return { openingStock: Object.fromEntries(stockEntries) as DemoPlan['openingStock'], batches };
}
