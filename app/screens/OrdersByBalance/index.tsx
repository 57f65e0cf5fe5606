import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, OrderList, Screen } from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useOrderList } from '@/store';

export function OrdersByBalanceScreen({
  route,
}: StackScreenProps<'OrdersByBalance'>): ReactElement {
  const { t } = useTranslation();
  const { balance } = route.params;
  const list = useOrderList({ balance });

  return (
    <Screen
      header={
        <BackHeader
          title={t(`balance.${balance}.title`)}
          caption={t(`balance.${balance}.caption`)}
        />
      }
    >
      <OrderList
        {...list}
        showsStatus
        showsBalance
        emptyState={
          <EmptyState
            illustration="check-circle-outline"
            tone="success"
            title={t('balance.settled')}
            message={t(`balance.${balance}.empty`)}
          />
        }
      />
    </Screen>
  );
}
