import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api';
import { Card, IconTile, ListItem } from '@/components';
import { useFormatter } from '@/store';

export function PaymentsCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const count = dashboard.outstandingOrderCount;

  return (
    <Card onPress={() => navigation.navigate('Payments')}>
      <ListItem
        leading={<IconTile icon="cash-multiple" tone="success" />}
        title={t('dashboard.outstanding', {
          count,
          amount: formatMoney(dashboard.outstandingMinor),
        })}
        caption={t('dashboard.outstandingOrders', { count })}
        hasChevron
      />
    </Card>
  );
}
