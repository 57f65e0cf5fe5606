import { api, ORDER_STATUSES, THREAD_STATUSES } from '@/api';
import type { AppStore, AppThunk, CacheEntry, CacheKey, RootState } from '@/store';
import type { ShopDate } from '@/utils/dates';

import { observeStore } from './observeStore';

interface QueryEndpoint<Arg> {
  name: string;
  initiate: (arg: Arg, options: { forceRefetch: boolean }) => AppThunk<{ unsubscribe: () => void }>;
  select: (arg: Arg) => (state: RootState) => { data?: unknown };
}

function storeEntry(vendorId: string, key: CacheKey, entry: CacheEntry): AppThunk {
  return (_dispatch, _getState, { cacheStorage }) =>
    void cacheStorage.writeEntry(vendorId, key, entry);
}

/**
 * Keeps every list current and stored, whichever screen is open, so that each is there when the
 * connection is not. Returns an unsubscribe function.
 */
export function subscribeToOfflineQueries(
  store: AppStore,
  vendorId: string,
  monthStartDate: ShopDate,
): () => void {
  function subscribeToQuery<Arg>(
    key: CacheKey,
    endpoint: QueryEndpoint<Arg>,
    arg: NoInfer<Arg>,
  ): () => void {
    const selectQuery = endpoint.select(arg);
    const selectData = (state: RootState): unknown => selectQuery(state).data;

    function storeData(value: unknown): void {
      if (value) {
        store.dispatch(storeEntry(vendorId, key, { endpointName: endpoint.name, arg, value }));
      }
    }

    // Data that has already loaded keeps its identity through a refetch, so no change would follow.
    storeData(selectData(store.getState()));
    const stopObserving = observeStore(store, selectData, storeData);
    const subscription = store.dispatch(endpoint.initiate(arg, { forceRefetch: true }));

    return () => {
      stopObserving();
      subscription.unsubscribe();
    };
  }

  const { endpoints } = api;
  const unsubscribers = [
    ...ORDER_STATUSES.map((status) =>
      subscribeToQuery(`orders:${status}`, endpoints.listOrderPages, { status }),
    ),
    ...THREAD_STATUSES.map((status) =>
      subscribeToQuery(`threads:${status}`, endpoints.listThreadPages, { status }),
    ),
    subscribeToQuery('shop', endpoints.getShop, undefined),
    subscribeToQuery('dashboard', endpoints.getDashboard, undefined),
    subscribeToQuery('orderCounts', endpoints.getOrderCounts, undefined),
    subscribeToQuery('products', endpoints.listProducts, undefined),
    subscribeToQuery('notices', endpoints.listNoticePages, undefined),
    subscribeToQuery('payments', endpoints.listPaymentPages, { from: monthStartDate }),
    subscribeToQuery('report', endpoints.getReport, { period: 'day' }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
