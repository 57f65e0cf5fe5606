import type { Order } from '@/api';

import { cacheOrder } from './cacheOrder';
import type { AppThunk } from './createStore';
import { selectCachedOrders } from './orderSelectors';
import {
  addEntry,
  type OrderChange,
  type PaymentRequest,
  type TransitionRequest,
} from './outboxSlice';
import { selectVendor } from './sessionSlice';

/** Resolves once the entry is in the phone's storage. */
function queueChange(entryId: string, order: Order, change: OrderChange): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    const vendor = selectVendor(getState());
    if (!vendor) {
      throw new Error(`cannot queue a ${change.kind} for order ${order.id} without a session`);
    }
    // An order that no list has loaded would otherwise be evicted while its entry waits.
    const cachedOrder = selectCachedOrders(getState()).get(order.id);
    if (cachedOrder) {
      dispatch(cacheOrder(cachedOrder));
    }
    dispatch(
      addEntry({
        id: entryId,
        vendorId: vendor.id,
        orderId: order.id,
        orderNo: order.orderNo,
        change,
        queuedAt: new Date().toISOString(),
        serverErrorCount: 0,
      }),
    );
    await flushStorage();
  };
}

export function queueTransition(order: Order, request: TransitionRequest): AppThunk<Promise<void>> {
  return queueChange(`${order.id}:${request.status}`, order, { kind: 'transition', request });
}

export function queuePayment(order: Order, request: PaymentRequest): AppThunk<Promise<void>> {
  return queueChange(request.idempotencyKey, order, { kind: 'payment', request });
}
