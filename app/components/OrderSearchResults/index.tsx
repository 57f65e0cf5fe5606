import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { compareNewestFirst, type Order } from '@/api';

import { SEARCH_DELAY_MS } from '@/config';
import { selectIsOffline, selectOrders, useAppSelector, useOrderList } from '@/store';
import { createSearch } from '@/utils/search';

import { EmptyState } from '../EmptyState';
import { OrderList } from '../OrderList';

interface OrderSearchResultsProps {
  search: string;
  onSelect?: (order: Order) => void;
}

function getSearchText(order: Order): string {
  return `#${order.orderNo} ${order.customerName} ${order.customerPhone.replace(/[\s()-]/g, '')}`;
}

/** Searches all orders on the server, or the cached ones while it is unreachable. */
export function OrderSearchResults({ search, onSelect }: OrderSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const [debouncedSearch] = useDebounce(search, SEARCH_DELAY_MS);
  const { orders, query } = useOrderList({ search: debouncedSearch });
  const offlineOrders = useAppSelector((state) =>
    selectIsOffline(state) ? selectOrders(state) : undefined,
  );

  const offlineResults =
    offlineOrders &&
    createSearch([...offlineOrders.values()], getSearchText)(search).sort(compareNewestFirst);

  return (
    <OrderList
      orders={orders ?? offlineResults}
      query={query}
      showsStatus
      onSelect={onSelect}
      emptyState={
        <EmptyState
          illustration="magnify"
          title={t('orders.noResults')}
          message={t(orders ? 'orders.noResultsHint' : 'orders.noResultsOffline')}
        />
      }
    />
  );
}
