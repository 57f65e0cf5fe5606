import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, OrderRow, SectionHeader } from '@/components';
import { useOrdersById } from '@/store';

interface LatestOrdersProps {
  orderIds: string[];
  now: number;
}

export function LatestOrders({ orderIds, now }: LatestOrdersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useOrdersById(orderIds);

  if (orders.length === 0) {
    return (
      <EmptyState
        illustration="receipt-text-outline"
        title={t('dashboard.noOrdersTitle')}
        message={t('dashboard.noOrdersMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.latestOrders')}
        action={{
          label: t('dashboard.seeAll'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Orders', params: { status: 'Pending' } }),
        }}
      />
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} now={now} showsStatus />
      ))}
    </>
  );
}
