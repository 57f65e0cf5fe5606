import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ORDER_STATUSES } from '@/api';
import { ChipGroup, EmptyState, LargeHeader, OrderList, Screen } from '@/components';
import type { TabScreenProps } from '@/navigation/types';
import { selectOrderCounts, useAppSelector, useFormatter } from '@/store';

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const counts = useAppSelector(selectOrderCounts, shallowEqual);
  const { status } = route.params;

  const statusOptions = ORDER_STATUSES.map((value) => ({
    value,
    label: t(`orderStatus.${value}`),
    count: counts && formatNumber(counts[value]),
  }));

  return (
    <Screen
      header={
        <LargeHeader
          title={t('tabs.Orders')}
          caption={counts && t('orders.waitingCount', { count: counts.Pending })}
        />
      }
      toolbar={
        <ChipGroup
          options={statusOptions}
          value={status}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      }
    >
      <OrderList
        key={status}
        filter={{ status }}
        emptyState={
          <EmptyState
            illustration="receipt-text-outline"
            title={t(`orders.empty.${status}.title`)}
            message={t(`orders.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
