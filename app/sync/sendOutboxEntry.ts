import { t } from 'i18next';

import { api, getErrorResponse, type Order } from '@/api';
import {
  type AppDispatch,
  type AppThunk,
  cacheOrder,
  countServerError,
  type OutboxEntry,
  rejectEntry,
  removeEntry,
  selectVendor,
  showToast,
} from '@/store';

export type SendOutcome = 'settled' | 'retry';

// A 401 ends the session, and the entry waits for the same vendor to sign in again.
const RETRYABLE_STATUSES = [401, 408, 429];

function postChange(dispatch: AppDispatch, entry: OutboxEntry): Promise<Order> {
  const { orderId: id, change, queuedAt } = entry;
  const sentAt = new Date().toISOString();
  const { createPayment, updateOrderStatus } = api.endpoints;
  const options = { track: false };

  if (change.kind === 'payment') {
    const createPaymentRequest = { ...change.request, receivedAt: queuedAt, sentAt };
    return dispatch(createPayment.initiate({ id, createPaymentRequest }, options)).unwrap();
  }
  const updateOrderStatusRequest = { ...change.request, occurredAt: queuedAt, sentAt };
  return dispatch(updateOrderStatus.initiate({ id, updateOrderStatusRequest }, options)).unwrap();
}

/** Returns the order with the change applied, whether by this request or by an earlier one. */
async function applyChange(dispatch: AppDispatch, entry: OutboxEntry): Promise<Order> {
  try {
    return await postChange(dispatch, entry);
  } catch (error) {
    if (getErrorResponse(error)?.body.code !== 'statusAlreadyReached') {
      throw error;
    }
    const request = dispatch(
      api.endpoints.getOrder.initiate({ id: entry.orderId }, { forceRefetch: true }),
    );
    return request.unwrap().finally(request.unsubscribe);
  }
}

function handleFailure(dispatch: AppDispatch, entry: OutboxEntry, error: unknown): SendOutcome {
  const response = getErrorResponse(error);
  if (!response || RETRYABLE_STATUSES.includes(response.status)) {
    return 'retry';
  }
  if (response.status >= 500) {
    dispatch(countServerError(entry.id));
    return 'retry';
  }
  dispatch(rejectEntry({ entry, error: response.body }));
  dispatch(showToast({ message: t('sync.rejectedToast', { orderNo: entry.orderNo }) }));
  return 'settled';
}

export function sendOutboxEntry(entry: OutboxEntry): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    const isVendorSignedIn = (): boolean => selectVendor(getState())?.id === entry.vendorId;

    try {
      const order = await applyChange(dispatch, entry);
      if (isVendorSignedIn()) {
        dispatch(cacheOrder(order));
      }
      dispatch(removeEntry(entry.id));
      return 'settled';
    } catch (error) {
      return isVendorSignedIn() ? handleFailure(dispatch, entry, error) : 'retry';
    }
  };
}
