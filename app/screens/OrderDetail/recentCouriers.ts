import { createSelector } from '@reduxjs/toolkit';

import type { Order } from '@/api';
import { selectOrders } from '@/store';

const MAX_COURIER_COUNT = 4;

function getDispatchTime(order: Order): number {
  return Date.parse(
    order.history.find((entry) => entry.status === 'Dispatched')?.at ?? order.createdAt,
  );
}

/** Read from the cached orders, so that every phone of the shop offers the same couriers. */
export const selectRecentCouriers = createSelector([selectOrders], (orders) => {
  const couriers = [...orders.values()]
    .sort((first, second) => getDispatchTime(second) - getDispatchTime(first))
    .flatMap((order) => order.courier || []);
  return [...new Set(couriers)].slice(0, MAX_COURIER_COUNT);
});
