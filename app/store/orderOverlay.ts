import {
  canTransition,
  getDueMinor,
  type Order,
  type OrderCounts,
  type OrderStatus,
  type Payment,
} from '@/api';

import type { OutboxEntry, PaymentRequest, TransitionRequest } from './outboxSlice';

function applyTransition(order: Order, request: TransitionRequest, queuedAt: string): Order {
  if (!canTransition(order.status, request.status)) {
    return order;
  }
  return {
    ...order,
    status: request.status,
    courier: request.courier ?? order.courier,
    trackingRef: request.trackingRef ?? order.trackingRef,
    cancelReason: request.cancelReason ?? order.cancelReason,
    history: [...order.history, { status: request.status, at: queuedAt }],
  };
}

function applyPayment(order: Order, request: PaymentRequest, queuedAt: string): Order {
  const isApplied = order.payments.some(
    (payment) => payment.idempotencyKey === request.idempotencyKey,
  );
  if (isApplied || request.amountMinor > getDueMinor(order)) {
    return order;
  }

  const payment: Payment = {
    ...request,
    id: request.idempotencyKey,
    orderId: order.id,
    reference: request.reference ?? null,
    source: 'manual',
    receivedAt: queuedAt,
    voidedAt: null,
    voidReason: null,
    refundedAt: null,
  };
  const paidMinor = order.paidMinor + payment.amountMinor;
  return {
    ...order,
    paidMinor,
    paymentState: paidMinor === order.totalMinor ? 'Paid' : 'Partial',
    payments: [...order.payments, payment],
  };
}

function applyEntry(order: Order, { change, queuedAt }: OutboxEntry): Order {
  return change.kind === 'transition'
    ? applyTransition(order, change.request, queuedAt)
    : applyPayment(order, change.request, queuedAt);
}

/** Returns the order as it will be once its queued entries are sent. Applied entries are skipped. */
export function overlayOrder(order: Order, entries: OutboxEntry[]): Order {
  return entries.filter((entry) => entry.orderId === order.id).reduce(applyEntry, order);
}

export function moveOrderCount(
  counts: OrderCounts,
  sourceStatus: OrderStatus,
  targetStatus: OrderStatus,
): OrderCounts {
  if (sourceStatus === targetStatus || counts[sourceStatus] === 0) {
    return counts;
  }
  return {
    ...counts,
    [sourceStatus]: counts[sourceStatus] - 1,
    [targetStatus]: counts[targetStatus] + 1,
  };
}
