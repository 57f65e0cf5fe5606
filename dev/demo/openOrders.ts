import { addMinutes, subMinutes } from 'date-fns';

import { CUSTOMERS } from './customers';
import type { PlannedOrder, PlannedTransition } from './types';

interface OpenOrder extends Omit<PlannedOrder, 'createdAt' | 'transitions'> {
  status: 'Pending' | 'Confirmed' | 'Dispatched';
  ageMinutes: number;
}

const OPEN_ORDERS: OpenOrder[] = [
  {
    status: 'Pending',
    ageMinutes: 2,
    customer: CUSTOMERS.meera,
    prepayment: { method: 'wallet', amountMinor: 1000_00 },
    quantities: { almonds: 2, cashews: 1, figs: 1 },
    note: 'Gift wrap, please. Ring twice.',
  },
  {
    status: 'Pending',
    ageMinutes: 18,
    customer: CUSTOMERS.imran,
    prepayment: { method: 'card' },
    quantities: { dates: 1 },
  },
  {
    status: 'Pending',
    ageMinutes: 41,
    customer: CUSTOMERS.kavya,
    quantities: { pistachios: 2, mixedNuts: 2, apricots: 2, cranberries: 2 },
  },
  {
    status: 'Pending',
    ageMinutes: 75,
    customer: CUSTOMERS.joseph,
    prepayment: { method: 'wallet' },
    quantities: { apricots: 2, blackRaisins: 1 },
  },
  // Pumpkin seeds are out of stock, so confirming this order is rejected.
  {
    status: 'Pending',
    ageMinutes: 130,
    customer: CUSTOMERS.harpreet,
    quantities: { walnuts: 3, pumpkinSeeds: 2 },
  },
  {
    status: 'Pending',
    ageMinutes: 190,
    customer: CUSTOMERS.anil,
    prepayment: { method: 'wallet' },
    quantities: { trailMix: 1 },
  },
  {
    status: 'Confirmed',
    ageMinutes: 230,
    customer: CUSTOMERS.divya,
    prepayment: { method: 'card' },
    quantities: { cashews: 1, goldenRaisins: 1 },
  },
  {
    status: 'Confirmed',
    ageMinutes: 275,
    customer: CUSTOMERS.lotus,
    prepayment: { method: 'bankTransfer', amountMinor: 10000_00 },
    quantities: { almonds: 4, cashews: 6, goldenRaisins: 4 },
    note: 'Deliver to the kitchen entrance.',
  },
  {
    status: 'Confirmed',
    ageMinutes: 320,
    customer: CUSTOMERS.arjun,
    prepayment: { method: 'wallet' },
    quantities: { figs: 3 },
  },
  {
    status: 'Confirmed',
    ageMinutes: 380,
    customer: CUSTOMERS.nisha,
    prepayment: { method: 'bankTransfer' },
    quantities: { hazelnuts: 1, cranberries: 2 },
  },
  { status: 'Dispatched', ageMinutes: 440, customer: CUSTOMERS.rohan, quantities: { dates: 1 } },
  {
    status: 'Dispatched',
    ageMinutes: 510,
    customer: CUSTOMERS.sana,
    prepayment: { method: 'wallet' },
    quantities: { mixedNuts: 1, apricots: 1 },
  },
  { status: 'Dispatched', ageMinutes: 600, customer: CUSTOMERS.vikram, quantities: { almonds: 1 } },
];

export function planOpenOrders(now: Date): PlannedOrder[] {
  return OPEN_ORDERS.map(({ status, ageMinutes, ...order }) => {
    const createdAt = subMinutes(now, ageMinutes);
    const confirmation: PlannedTransition = {
      status: 'Confirmed',
      occurredAt: addMinutes(createdAt, 20),
    };
    const dispatch: PlannedTransition = {
      status: 'Dispatched',
      occurredAt: addMinutes(createdAt, 150),
      courier: 'City Express',
      trackingRef: `CE48${ageMinutes}`,
    };
    const transitionsByStatus = {
      Pending: [],
      Confirmed: [confirmation],
      Dispatched: [confirmation, dispatch],
    };
    return { ...order, createdAt, transitions: transitionsByStatus[status] };
  });
}
