import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from './createStore';
import type { OutboxEntry } from './outboxSlice';
import { selectVendor } from './sessionSlice';

const MAX_SERVER_ERROR_COUNT = 3;

export type OrderSyncState = 'synced' | 'queued' | 'suspended' | 'rejected';

export const selectOutboxEntries = createSelector(
  [(state: RootState): RootState['outbox']['entries'] => state.outbox.entries, selectVendor],
  (entries, vendor) => entries.filter((entry) => entry.vendorId === vendor?.id),
);

export const selectRejections = createSelector(
  [(state: RootState): RootState['outbox']['rejections'] => state.outbox.rejections, selectVendor],
  (rejections, vendor) => rejections.filter((rejection) => rejection.vendorId === vendor?.id),
);

/** Entries that keep failing with a server error. Each holds back its order until a manual retry. */
export const selectSuspendedEntries = createSelector([selectOutboxEntries], (entries) =>
  entries.filter((entry) => entry.serverErrorCount >= MAX_SERVER_ERROR_COUNT),
);

function includesOrder(entries: OutboxEntry[], orderId: string): boolean {
  return entries.some((entry) => entry.orderId === orderId);
}

export function selectNextEntry(state: RootState): OutboxEntry | undefined {
  const suspendedEntries = selectSuspendedEntries(state);
  return selectOutboxEntries(state).find(
    (entry) => !includesOrder(suspendedEntries, entry.orderId),
  );
}

export function selectOrderSyncState(state: RootState, orderId: string): OrderSyncState {
  if (includesOrder(selectSuspendedEntries(state), orderId)) {
    return 'suspended';
  }
  if (includesOrder(selectRejections(state), orderId)) {
    return 'rejected';
  }
  return includesOrder(selectOutboxEntries(state), orderId) ? 'queued' : 'synced';
}
