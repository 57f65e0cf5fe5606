import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import {
  api,
  compareNewestFirst,
  getDueMinor,
  getPageItems,
  getRefundDueMinor,
  type Order,
  type OrderFilter,
  type PagedQueryState,
  type QueryState,
} from '@/api';

import { useAppSelector } from './hooks';
import { selectOrders, selectQueuedOrderIds } from './orderSelectors';

/** The cached orders with these ids, with their queued changes applied. */
export function useOrdersById(orderIds: string[]): Order[] {
  return useAppSelector((state) => {
    const orders = selectOrders(state);
    return orderIds.flatMap((orderId) => orders.get(orderId) ?? []);
  }, shallowEqual);
}

/** An order from any cached response, so that a listed order opens at once and offline. */
export function useOrder(orderId: string): { order: Order | undefined; query: QueryState } {
  const query = api.useGetOrderQuery({ id: orderId });
  const order = useAppSelector((state) => selectOrders(state).get(orderId));
  return { order, query };
}

const BALANCE_GETTERS = { due: getDueMinor, refundDue: getRefundDueMinor };

function matchesFilter(order: Order, { status, balance }: OrderFilter): boolean {
  return (!status || order.status === status) && (!balance || BALANCE_GETTERS[balance](order) > 0);
}

interface OrderList {
  orders: Order[] | undefined;
  query: PagedQueryState;
}

/** A list of orders in which a queued transition has already moved its order between statuses. */
export function useOrderList(filter: OrderFilter): OrderList {
  const { status, balance } = filter;
  const query = api.useListOrderPagesInfiniteQuery(filter);
  const queuedOrderIds = useAppSelector(selectQueuedOrderIds);

  const listedIds = getPageItems(query.currentData)?.map((order) => order.id);
  const candidateIds = new Set([...(listedIds ?? []), ...(status ? queuedOrderIds : [])]);
  const candidates = useOrdersById([...candidateIds]);

  const orders = useMemo(
    () =>
      candidates
        .filter((order) => matchesFilter(order, { status, balance }))
        .sort(compareNewestFirst),
    [candidates, status, balance],
  );
  return { orders: listedIds && orders, query };
}
