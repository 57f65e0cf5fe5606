import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { selectRejections, selectSuspendedEntries, useAppSelector } from '@/store';

/** Leads to an order with a rejected or suspended change, which may be on another tab or page. */
export function AttentionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useAppSelector(
    (state) => selectSuspendedEntries(state)[0] ?? selectRejections(state)[0],
  );

  if (!entry) {
    return null;
  }
  const { orderId, orderNo } = entry;
  return (
    <Banner
      message={t('orders.needsAttention', { orderNo })}
      action={{
        label: t('common.view'),
        onPress: () => navigation.navigate('OrderDetail', { orderId }),
      }}
    />
  );
}
