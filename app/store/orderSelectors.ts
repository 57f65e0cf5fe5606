import { createSelector } from '@reduxjs/toolkit';

import { api, getOrderRevision, getPageItems, type Order } from '@/api';

import type { RootState } from './createStore';
import { moveOrderCount, overlayOrder } from './orderOverlay';
import { selectOutboxEntries, selectRejections } from './outboxSelectors';

function collectOrderCopies(state: Pick<RootState, 'api'>): Order[] {
  const detailCopies = api.util
    .selectCachedArgsForQuery(state, 'getOrder')
    .flatMap((args) => api.endpoints.getOrder.select(args)(state).data ?? []);
  const listCopies = api.util
    .selectCachedArgsForQuery(state, 'listOrderPages')
    .flatMap((args) => getPageItems(api.endpoints.listOrderPages.select(args)(state).data) ?? []);
  const dashboardCopies = api.endpoints.getDashboard.select()(state).data?.latestOrders ?? [];
  return [...detailCopies, ...listCopies, ...dashboardCopies];
}

/** The newest copy of each order that any cached response holds, by id. */
export const selectCachedOrders = createSelector(
  [(state: RootState): RootState['api'] => state.api],
  (apiState) => {
    const orders = new Map<string, Order>();
    for (const copy of collectOrderCopies({ api: apiState })) {
      const newestCopy = orders.get(copy.id);
      if (!newestCopy || getOrderRevision(copy) > getOrderRevision(newestCopy)) {
        orders.set(copy.id, copy);
      }
    }
    return orders;
  },
);

/** Every cached order with its queued changes applied, by id. This is what screens show. */
export const selectOrders = createSelector(
  [selectCachedOrders, selectOutboxEntries],
  (cachedOrders, entries) =>
    new Map([...cachedOrders].map(([id, order]) => [id, overlayOrder(order, entries)])),
);

/** A rejection for lack of stock says nothing true once its order has left Pending. */
export function selectOutdatedRejectionId(state: RootState): string | undefined {
  return selectRejections(state).find(({ orderId, error }) => {
    const status = selectCachedOrders(state).get(orderId)?.status ?? 'Pending';
    return error.code === 'insufficientStock' && status !== 'Pending';
  })?.id;
}

export const selectQueuedOrderIds = createSelector([selectOutboxEntries], (entries) => [
  ...new Set(entries.map((entry) => entry.orderId)),
]);

export const selectOrderCounts = createSelector(
  [api.endpoints.getOrderCounts.select(), selectQueuedOrderIds, selectCachedOrders, selectOrders],
  ({ data: serverCounts }, queuedOrderIds, cachedOrders, orders) =>
    serverCounts &&
    queuedOrderIds.reduce((counts, orderId) => {
      const sourceStatus = cachedOrders.get(orderId)?.status;
      const targetStatus = orders.get(orderId)?.status;
      return sourceStatus && targetStatus
        ? moveOrderCount(counts, sourceStatus, targetStatus)
        : counts;
    }, serverCounts),
);
