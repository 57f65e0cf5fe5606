import { api, ORDER_STATUSES, THREAD_STATUSES } from '@/api';
import type { AppDispatch } from '@/store';

/**
 * Keeps every list loaded and current whichever screen is open, so that each is there when the
 * connection is not. Returns an unsubscribe function.
 */
export function subscribeToOfflineQueries(dispatch: AppDispatch): () => void {
  const { endpoints } = api;
  const options = { forceRefetch: true };
  const subscriptions = [
    ...ORDER_STATUSES.map((status) =>
      dispatch(endpoints.listOrderPages.initiate({ status }, options)),
    ),
    ...THREAD_STATUSES.map((status) =>
      dispatch(endpoints.listThreadPages.initiate({ status }, options)),
    ),
    dispatch(endpoints.getOrderCounts.initiate(undefined, options)),
    dispatch(endpoints.getDashboard.initiate(undefined, options)),
    dispatch(endpoints.listProducts.initiate(undefined, options)),
    dispatch(endpoints.listNoticePages.initiate(undefined, options)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
}
