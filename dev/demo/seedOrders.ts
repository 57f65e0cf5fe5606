import { insertOrder } from '../storefront/contract';
import type { ProductKey } from './catalogue';
import { refundPayments, seedManualPayments, seedPrepayment } from './seedPayments';
import { DELIVERY_FEE_MINOR } from './shop';
import type { PlacedOrder, PlannedOrder, PlannedTransition, SeedContext } from './types';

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

async function placeOrder(context: SeedContext, order: PlannedOrder): Promise<PlacedOrder> {
  const insertedOrder = await insertOrder(context.database, {
    ...order,
    shopId: context.shopId,
    deliveryFeeMinor: DELIVERY_FEE_MINOR,
    items: Object.entries(order.quantities).map(([key, qty]) => ({
      productId: context.products[key as ProductKey].id,
      qty,
    })),
  });
  return { ...order, ...insertedOrder };
}

async function completeOrder(context: SeedContext, order: PlacedOrder): Promise<void> {
  await applyTransitions(context, order.id, order.transitions.slice(1));
  await seedManualPayments(context, order);
  if (order.isRefunded) {
    await refundPayments(context, order);
  }
}

export async function seedOrders(context: SeedContext, orders: PlannedOrder[]): Promise<void> {
  // Order numbers and stock balances must follow the orders' times. Nothing after an order's first
  // transition affects them, so the remaining requests run concurrently.
  const placedOrders: PlacedOrder[] = [];
  for (const plannedOrder of orders) {
    const order = await placeOrder(context, plannedOrder);
    await seedPrepayment(context, order);
    await applyTransitions(context, order.id, order.transitions.slice(0, 1));
    placedOrders.push(order);
  }
  await Promise.all(placedOrders.map((order) => completeOrder(context, order)));
}
