import type { ReactElement } from 'react';

import type { OrderFilter } from '@/api';
import { useNow, useOrderList } from '@/store';

import { DataList } from '../DataList';
import { OrderRow } from '../OrderRow';

interface OrderListProps {
  filter: OrderFilter;
  emptyState: ReactElement;
}

export function OrderList({ filter, emptyState }: OrderListProps): ReactElement {
  const now = useNow();
  const { orders, query } = useOrderList(filter);

  return (
    <DataList
      items={orders}
      query={query}
      renderItem={(order) => <OrderRow order={order} now={now} showsStatus={!filter.status} />}
      emptyState={emptyState}
    />
  );
}
