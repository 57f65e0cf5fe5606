import type { Order, OrderStatus } from './generated';

export const FULFILMENT_STATUSES = ['Pending', 'Confirmed', 'Dispatched', 'Delivered'] as const;
export const ORDER_STATUSES = [...FULFILMENT_STATUSES, 'Cancelled'] as const;

export type NextStatus = 'Confirmed' | 'Dispatched' | 'Delivered';

const NEXT_STATUSES: Partial<Record<OrderStatus, NextStatus>> = {
  Pending: 'Confirmed',
  Confirmed: 'Dispatched',
  Dispatched: 'Delivered',
};

export function getNextStatus(status: OrderStatus): NextStatus | undefined {
  return NEXT_STATUSES[status];
}

export function canTransition(currentStatus: OrderStatus, targetStatus: OrderStatus): boolean {
  if (targetStatus === 'Cancelled') {
    return currentStatus === 'Pending' || currentStatus === 'Confirmed';
  }
  return getNextStatus(currentStatus) === targetStatus;
}

/** Rises with every change to an order, so it ranks two copies without trusting a clock. */
export function getOrderRevision(order: Order): number {
  const reversedPayments = order.payments.filter(
    (payment) => payment.voidedAt ?? payment.refundedAt,
  );
  return order.history.length + order.payments.length + reversedPayments.length;
}

/** Sums every line of the product, since an order can list it more than once. */
export function getOrderedPacks(order: Order, productId: string): number {
  return order.items
    .filter((item) => item.productId === productId)
    .reduce((sum, item) => sum + item.qty, 0);
}

export function compareNewestFirst(first: Order, second: Order): number {
  return second.orderNo - first.orderNo;
}
