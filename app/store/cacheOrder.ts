import { api, type Order } from '@/api';

import type { AppThunk } from './createStore';
import { moveOrderCount } from './orderOverlay';
import { selectCachedOrders } from './orderSelectors';

/** Returns whether `orders` held the order. */
function replaceOrder(orders: Order[], order: Order): boolean {
  const index = orders.findIndex(({ id }) => id === order.id);
  if (index !== -1) {
    orders[index] = order;
  }
  return index !== -1;
}

/** Writes an order from the server into the cache, so that no screen shows its previous state. */
export function cacheOrder(order: Order): AppThunk {
  return (dispatch, getState) => {
    const previousStatus = selectCachedOrders(getState()).get(order.id)?.status ?? order.status;
    dispatch(
      api.util.updateQueryData('getOrderCounts', undefined, (counts) =>
        moveOrderCount(counts, previousStatus, order.status),
      ),
    );
    dispatch(api.util.updateQueryData('getOrder', { id: order.id }, () => order));

    for (const filter of api.util.selectCachedArgsForQuery(getState(), 'listOrderPages')) {
      dispatch(
        api.util.updateQueryData('listOrderPages', filter, ({ pages }) => {
          const isListed = pages.some((page) => replaceOrder(page.items, order));
          if (!isListed && filter.status === order.status) {
            pages[0]?.items.push(order);
          }
        }),
      );
    }
  };
}
