import { compareAsc } from 'date-fns';

import { type InsertedOrder, insertOrder } from '../storefront/contract';
import { PRODUCT_KEYS, type ProductKey } from './catalogue';
import { planClosedOrders } from './closedOrders';
import { planOpenOrders } from './openOrders';
import { DELIVERY_FEE_MINOR } from './shop';
import type { PlannedOrder, PlannedTransition, SeedContext } from './types';

const ORDERS_PER_RESTOCK = 70;

/** Adds exactly the packs that `orders` consume, so that stock ends at the catalogue's figures. */
async function restockProducts(
  { api, products }: SeedContext,
  orders: PlannedOrder[],
): Promise<void> {
  const confirmedOrders = orders.filter((order) => order.transitions[0]?.status === 'Confirmed');
  for (const key of PRODUCT_KEYS) {
    const packs = confirmedOrders.reduce((sum, order) => sum + (order.quantities[key] ?? 0), 0);
    const { id, stockPacks } = products[key];
    await api.updateProduct(id, { stockPacks: stockPacks + packs, expectedStockPacks: stockPacks });
  }
}

async function applyTransitions(
  { api }: SeedContext,
  orderId: string,
  transitions: PlannedTransition[],
): Promise<void> {
  for (const transition of transitions) {
    await api.updateOrderStatus(orderId, {
      ...transition,
      occurredAt: transition.occurredAt.toISOString(),
    });
  }
}

function placeOrder(context: SeedContext, order: PlannedOrder): Promise<InsertedOrder> {
  return insertOrder(context.database, {
    ...order,
    shopId: context.shopId,
    deliveryFeeMinor: DELIVERY_FEE_MINOR,
    items: Object.entries(order.quantities).map(([key, qty]) => ({
      productId: context.products[key as ProductKey].id,
      qty,
    })),
  });
}

async function seedBatch(context: SeedContext, orders: PlannedOrder[]): Promise<void> {
  await restockProducts(context, orders);

  // Order numbers and stock balances must follow the orders' times. Only the insertion and the
  // first transition affect them, so the remaining requests can run concurrently.
  const placedOrders: (PlannedOrder & InsertedOrder)[] = [];
  for (const plannedOrder of orders) {
    const order = { ...plannedOrder, ...(await placeOrder(context, plannedOrder)) };
    await applyTransitions(context, order.id, order.transitions.slice(0, 1));
    placedOrders.push(order);
  }
  await Promise.all(
    placedOrders.map((order) => applyTransitions(context, order.id, order.transitions.slice(1))),
  );
}

export async function seedOrders(context: SeedContext, now: Date): Promise<void> {
  const orders = [...planClosedOrders(now), ...planOpenOrders(now)].sort((left, right) =>
    compareAsc(left.createdAt, right.createdAt),
  );
  for (let start = 0; start < orders.length; start += ORDERS_PER_RESTOCK) {
    await seedBatch(context, orders.slice(start, start + ORDERS_PER_RESTOCK));
  }
}
