import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/api';
import { EmptyState, OrderList } from '@/components';
import { useOrderList, useTrimPagesOnUnmount } from '@/store';

export function StatusList({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  const list = useOrderList({ status });
  useTrimPagesOnUnmount('listOrderPages');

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
