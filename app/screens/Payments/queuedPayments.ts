import { createSelector } from '@reduxjs/toolkit';

import type { PaymentListItem } from '@/api';
import { selectOrders, selectOutboxEntries } from '@/store';

/** Payments that the server does not have yet, newest first. */
export const selectQueuedPayments = createSelector(
  [selectOutboxEntries, selectOrders],
  (entries, orders) =>
    entries
      .flatMap((entry): PaymentListItem[] => {
        const order = orders.get(entry.orderId);
        const payment = order?.payments.find(({ id }) => id === entry.id);
        if (!order || !payment) {
          return [];
        }
        const { orderNo, customerName, status: orderStatus } = order;
        return [{ ...payment, orderNo, customerName, orderStatus }];
      })
      .reverse(),
);
