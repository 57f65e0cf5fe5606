import { insertPayment } from '../storefront/contract';
import type { PlacedOrder, SeedContext } from './types';

export async function seedPrepayment(
  { database, shopId }: SeedContext,
  order: PlacedOrder,
): Promise<void> {
  if (order.prepayment) {
    await insertPayment(database, {
      shopId,
      orderId: order.id,
      amountMinor: order.totalMinor,
      receivedAt: order.createdAt,
      ...order.prepayment,
    });
  }
}

export async function seedManualPayments({ api }: SeedContext, order: PlacedOrder): Promise<void> {
  for (const { voidReason, ...details } of order.manualPayments ?? []) {
    const { payments } = await api.createPayment(order.id, {
      amountMinor: order.totalMinor,
      receivedAt: order.transitions.at(-1)?.occurredAt.toISOString(),
      ...details,
    });
    const payment = payments.at(-1);
    if (payment && voidReason) {
      await api.voidPayment(payment.id, { reason: voidReason });
    }
  }
}

export async function refundPayments({ api }: SeedContext, order: PlacedOrder): Promise<void> {
  const { payments } = await api.getOrder(order.id);
  for (const payment of payments) {
    await api.refundPayment(payment.id);
  }
}
