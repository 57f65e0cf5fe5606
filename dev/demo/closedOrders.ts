import { tz } from '@date-fns/tz';
import { SimpleFaker } from '@faker-js/faker';
import { addHours, addMinutes, isWeekend, max, startOfDay, subDays, subHours } from 'date-fns';

import type { PaymentMethod } from '@/api/generated';

import { CATALOGUE, PRODUCT_KEYS } from './catalogue';
import { CUSTOMERS } from './customers';
import { DEMO_SHOP } from './shop';
import type { PlannedOrder, PlannedTransition, Quantities } from './types';

const RANDOM_SEED = 1048;
const HISTORY_DAY_COUNT = 91;
const OPENING_HOUR = 9;
const BUSINESS_HOUR_COUNT = 11;
const TODAY_ORDER_COUNT = 9;
const CANCELLATION_PROBABILITY = 0.04;

const COURIERS = ['City Express', 'Swift Parcel', 'Own delivery'];
const CANCEL_REASONS = [
  'Customer changed their mind',
  'Outside the delivery area',
  'Ordered twice',
];
const WEIGHTED_PAYMENT_METHODS: { value: PaymentMethod; weight: number }[] = [
  { value: 'cashOnDelivery', weight: 9 },
  { value: 'wallet', weight: 7 },
  { value: 'card', weight: 3 },
  { value: 'bankTransfer', weight: 2 },
];
const WEIGHTED_PRODUCT_KEYS = PRODUCT_KEYS.map((key) => ({
  value: key,
  weight: CATALOGUE[key].salesWeight,
}));

function pickQuantities(random: SimpleFaker): Quantities {
  const keys = random.helpers.multiple(
    () => random.helpers.weightedArrayElement(WEIGHTED_PRODUCT_KEYS),
    { count: { min: 1, max: 3 } },
  );
  return Object.fromEntries(keys.map((key) => [key, random.datatype.boolean(0.2) ? 2 : 1]));
}

function planTransitions(
  random: SimpleFaker,
  createdAt: Date,
  deliveredAt: Date,
): PlannedTransition[] {
  const answeredAt = addMinutes(createdAt, 20);
  if (random.datatype.boolean(CANCELLATION_PROBABILITY)) {
    const cancelReason = random.helpers.arrayElement(CANCEL_REASONS);
    return [{ status: 'Cancelled', occurredAt: answeredAt, cancelReason }];
  }
  const courier = random.helpers.arrayElement(COURIERS);
  return [
    { status: 'Confirmed', occurredAt: answeredAt },
    { status: 'Dispatched', occurredAt: subHours(deliveredAt, 2), courier },
    { status: 'Delivered', occurredAt: deliveredAt },
  ];
}

function planOrder(random: SimpleFaker, deliveryWindow: { from: Date; to: Date }): PlannedOrder {
  const deliveredAt = random.date.between(deliveryWindow);
  const createdAt = subHours(deliveredAt, random.number.float({ min: 22, max: 26 }));
  const order = {
    customer: random.helpers.objectValue(CUSTOMERS),
    quantities: pickQuantities(random),
    createdAt,
    transitions: planTransitions(random, createdAt, deliveredAt),
  };
  if (order.transitions[0]?.status === 'Cancelled') {
    return order;
  }
  const method = random.helpers.weightedArrayElement(WEIGHTED_PAYMENT_METHODS);
  return method === 'cashOnDelivery'
    ? { ...order, manualPayments: [{ method }] }
    : { ...order, prepayment: { method } };
}

/** Plans three months of Delivered and Cancelled orders. The same `now` gives the same plan. */
export function planClosedOrders(now: Date): PlannedOrder[] {
  const random = new SimpleFaker({ seed: RANDOM_SEED });
  const today = startOfDay(now, { in: tz(DEMO_SHOP.timeZone) });

  // Today's window ignores business hours, so that the Dashboard shows sales at any time of day.
  const todayWindow = { from: max([today, subHours(now, BUSINESS_HOUR_COUNT)]), to: now };
  const orders = random.helpers.multiple(() => planOrder(random, todayWindow), {
    count: TODAY_ORDER_COUNT,
  });

  for (let daysAgo = 1; daysAgo <= HISTORY_DAY_COUNT; daysAgo += 1) {
    const day = subDays(today, daysAgo);
    const from = addHours(day, OPENING_HOUR);
    const to = addHours(from, BUSINESS_HOUR_COUNT);
    const count = isWeekend(day) ? { min: 8, max: 12 } : { min: 4, max: 8 };
    orders.push(...random.helpers.multiple(() => planOrder(random, { from, to }), { count }));
  }
  return orders;
}
