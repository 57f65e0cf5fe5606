import { addMinutes, subMinutes } from 'date-fns';

import { CUSTOMERS } from './customers';
import type { PlannedOrder, PlannedTransition } from './types';

interface OpenOrder extends Pick<PlannedOrder, 'customer' | 'quantities' | 'note'> {
  status: 'Pending' | 'Confirmed' | 'Dispatched';
  ageMinutes: number;
}

const OPEN_ORDERS: OpenOrder[] = [
  {
    status: 'Pending',
    ageMinutes: 2,
    customer: CUSTOMERS.meera,
    quantities: { almonds: 2, cashews: 1, figs: 1 },
    note: 'Gift wrap, please. Ring twice.',
  },
  { status: 'Pending', ageMinutes: 18, customer: CUSTOMERS.imran, quantities: { dates: 1 } },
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
    quantities: { apricots: 2, blackRaisins: 1 },
  },
  // Pumpkin seeds are out of stock, so confirming this order is rejected.
  {
    status: 'Pending',
    ageMinutes: 130,
    customer: CUSTOMERS.harpreet,
    quantities: { walnuts: 3, pumpkinSeeds: 2 },
  },
  { status: 'Pending', ageMinutes: 190, customer: CUSTOMERS.anil, quantities: { trailMix: 1 } },
  {
    status: 'Confirmed',
    ageMinutes: 230,
    customer: CUSTOMERS.divya,
    quantities: { cashews: 1, goldenRaisins: 1 },
  },
  {
    status: 'Confirmed',
    ageMinutes: 275,
    customer: CUSTOMERS.lotus,
    quantities: { almonds: 4, cashews: 6, goldenRaisins: 4 },
    note: 'Deliver to the kitchen entrance.',
  },
  { status: 'Confirmed', ageMinutes: 320, customer: CUSTOMERS.arjun, quantities: { figs: 3 } },
  {
    status: 'Confirmed',
    ageMinutes: 380,
    customer: CUSTOMERS.nisha,
    quantities: { hazelnuts: 1, cranberries: 2 },
  },
  { status: 'Dispatched', ageMinutes: 440, customer: CUSTOMERS.rohan, quantities: { dates: 1 } },
  {
    status: 'Dispatched',
    ageMinutes: 510,
    customer: CUSTOMERS.sana,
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
