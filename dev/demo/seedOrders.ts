import { type InsertedOrder, insertOrder } from '../storefront/contract';
import type { ProductKey } from './catalogue';
import { DELIVERY_FEE_MINOR } from './shop';
import type { PlannedOrder, PlannedTransition, SeedContext } from './types';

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

export async function seedOrders(context: SeedContext, orders: PlannedOrder[]): Promise<void> {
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
