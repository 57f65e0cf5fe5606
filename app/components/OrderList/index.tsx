import { type ReactElement, useState } from 'react';

import type { Order, PagedQueryState } from '@/api';
import { useNow } from '@/store';

import { DataList } from '../DataList';
import { OrderRow, type OrderRowProps } from '../OrderRow';

// A scrolled list stays where it is when an order arrives. One at its top shows the new row.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 8 };

interface OrderListProps extends Omit<OrderRowProps, 'order' | 'now'> {
  orders: Order[] | undefined;
  query: PagedQueryState;
  emptyState: ReactElement;
}

export function OrderList({
  orders,
  query,
  emptyState,
  ...rowProps
}: OrderListProps): ReactElement {
  const now = useNow();
  // While a finger is down, the list keeps the rows that it had at the touch.
  const [frozenOrders, setFrozenOrders] = useState<Order[]>();

  return (
    <DataList
      items={frozenOrders ?? orders}
      query={query}
      renderItem={(order) => <OrderRow order={order} now={now} {...rowProps} />}
      emptyState={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onTouchStart={() => setFrozenOrders(orders)}
      onTouchEnd={() => setFrozenOrders(undefined)}
      onTouchCancel={() => setFrozenOrders(undefined)}
    />
  );
}
