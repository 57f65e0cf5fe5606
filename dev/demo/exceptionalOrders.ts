import { subHours } from 'date-fns';

import { CUSTOMERS } from './customers';
import type { PlannedOrder, PlannedTransition } from './types';

function planDelivery(deliveredAt: Date): PlannedTransition[] {
  return [
    { status: 'Confirmed', occurredAt: subHours(deliveredAt, 5) },
    { status: 'Dispatched', occurredAt: subHours(deliveredAt, 1), courier: 'Own delivery' },
    { status: 'Delivered', occurredAt: deliveredAt },
  ];
}

/** Plans one closed order each with a refund due, a refund, a voided payment and a balance due. */
export function planExceptionalOrders(now: Date): PlannedOrder[] {
  return [
    {
      customer: CUSTOMERS.tenzin,
      quantities: { pistachios: 2 },
      createdAt: subHours(now, 21),
      transitions: [
        { status: 'Cancelled', occurredAt: subHours(now, 20), cancelReason: 'Ordered twice' },
      ],
      prepayment: { method: 'card' },
    },
    {
      customer: CUSTOMERS.lakshmi,
      quantities: { cashews: 1 },
      createdAt: subHours(now, 30),
      transitions: [
        { status: 'Cancelled', occurredAt: subHours(now, 29), cancelReason: 'Customer is away' },
      ],
      prepayment: { method: 'wallet' },
      isRefunded: true,
    },
    {
      customer: CUSTOMERS.farah,
      quantities: { almonds: 2 },
      createdAt: subHours(now, 33),
      transitions: planDelivery(subHours(now, 27)),
      manualPayments: [
        { method: 'cashOnDelivery', amountMinor: 246_00, voidReason: 'Mistyped' },
        { method: 'cashOnDelivery' },
      ],
    },
    {
      customer: CUSTOMERS.lotus,
      quantities: { cashews: 5, goldenRaisins: 6 },
      createdAt: subHours(now, 58),
      transitions: planDelivery(subHours(now, 52)),
      manualPayments: [{ method: 'bankTransfer', amountMinor: 4000_00, reference: 'NEFT 40218' }],
    },
  ];
}
