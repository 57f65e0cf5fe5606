import type { Order, OrderStatus, Payment, PaymentMethod } from './generated';

export const PAYMENT_METHODS = [
  'cashOnDelivery',
  'bankTransfer',
  'card',
  'wallet',
] as const satisfies PaymentMethod[];

export type PaymentStatus = 'received' | 'voided' | 'refundDue' | 'refunded';

export function getPaymentStatus(payment: Payment, orderStatus: OrderStatus): PaymentStatus {
  if (payment.voidedAt) {
    return 'voided';
  }
  if (payment.refundedAt) {
    return 'refunded';
  }
  return orderStatus === 'Cancelled' ? 'refundDue' : 'received';
}

export function getDueMinor(order: Order): number {
  return order.status === 'Cancelled' ? 0 : order.totalMinor - order.paidMinor;
}

export function getRefundDueMinor(order: Order): number {
  return order.status === 'Cancelled' ? order.paidMinor : 0;
}
