import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CreatePaymentRequest, ErrorBody, OrderStatus, UpdateOrderStatusRequest } from '@/api';

export type TransitionRequest = Omit<UpdateOrderStatusRequest, 'occurredAt' | 'sentAt'>;

export type PaymentRequest = Omit<CreatePaymentRequest, 'receivedAt' | 'sentAt'> & {
  idempotencyKey: string;
};

export type OrderChange =
  { kind: 'transition'; request: TransitionRequest } | { kind: 'payment'; request: PaymentRequest };

export interface OutboxEntry {
  /** Equal for repeats of one change, so that a double tap queues it once. */
  id: string;
  vendorId: string;
  orderId: string;
  orderNo: number;
  change: OrderChange;
  /** The phone's clock at the tap. The server corrects it using `sentAt`. */
  queuedAt: string;
  serverErrorCount: number;
}

export interface Rejection extends OutboxEntry {
  error: ErrorBody;
  /** The order's later transitions, which were never sent. */
  droppedStatuses: OrderStatus[];
}

interface OutboxState {
  entries: OutboxEntry[];
  rejections: Rejection[];
}

const initialState: OutboxState = { entries: [], rejections: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    addEntry(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      if (!state.entries.some(({ id }) => id === entry.id)) {
        state.entries.push(entry);
      }
      state.rejections = state.rejections.filter(({ id }) => id !== entry.id);
    },
    removeEntry(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== entryId);
    },
    /** A rejected transition also drops the order's later ones, which depend on it. */
    rejectEntry(state, action: PayloadAction<{ entry: OutboxEntry; error: ErrorBody }>) {
      const { entry, error } = action.payload;
      const remainingEntries: OutboxEntry[] = [];
      const droppedStatuses: OrderStatus[] = [];

      for (const otherEntry of state.entries.filter(({ id }) => id !== entry.id)) {
        const followsRejectedTransition =
          entry.change.kind === 'transition' && otherEntry.orderId === entry.orderId;
        if (followsRejectedTransition && otherEntry.change.kind === 'transition') {
          droppedStatuses.push(otherEntry.change.request.status);
        } else {
          remainingEntries.push(otherEntry);
        }
      }
      state.entries = remainingEntries;
      state.rejections.push({ ...entry, error, droppedStatuses });
    },
    dismissRejection(state, { payload: rejectionId }: PayloadAction<string>) {
      state.rejections = state.rejections.filter(({ id }) => id !== rejectionId);
    },
    removeVendorEntries(state, { payload: vendorId }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.vendorId !== vendorId);
      state.rejections = state.rejections.filter((rejection) => rejection.vendorId !== vendorId);
    },
    countServerError(state, { payload: entryId }: PayloadAction<string>) {
      const entry = state.entries.find(({ id }) => id === entryId);
      if (entry) {
        entry.serverErrorCount += 1;
      }
    },
    retryOrderEntries(state, { payload: orderId }: PayloadAction<string>) {
      for (const entry of state.entries) {
        if (entry.orderId === orderId) {
          entry.serverErrorCount = 0;
        }
      }
    },
  },
});

export const {
  addEntry,
  removeEntry,
  rejectEntry,
  dismissRejection,
  removeVendorEntries,
  countServerError,
  retryOrderEntries,
} = outboxSlice.actions;
