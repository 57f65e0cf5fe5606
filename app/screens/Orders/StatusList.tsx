import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { api, dropLaterPages, type OrderStatus } from '@/api';
import { EmptyState, OrderList } from '@/components';
import { useAppDispatch, useOrderList } from '@/store';

export function StatusList({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const list = useOrderList({ status });

  // The list stays subscribed off screen, where each live event would refetch every loaded page.
  useEffect(
    () => () =>
      void dispatch(api.util.updateQueryData('listOrderPages', { status }, dropLaterPages)),
    [dispatch, status],
  );

  return (
    <OrderList
      {...list}
      emptyState={
        <EmptyState
          illustration="receipt-text-outline"
          title={t(`orders.empty.${status}.title`)}
          message={t(`orders.empty.${status}.message`)}
        />
      }
    />
  );
}
