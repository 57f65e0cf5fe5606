import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api';
import { Caption, Card, Column, Figure } from '@/components';
import { useFormatter } from '@/store';
import type { ShopDate } from '@/utils/dates';

interface SalesCardProps {
  dashboard: Dashboard;
  today: ShopDate;
}

export function SalesCard({ dashboard, today }: SalesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  // A cached dashboard can be from an earlier day.
  const title =
    dashboard.date === today
      ? t('dashboard.todaySales')
      : t('dashboard.salesOn', { date: formatDate(dashboard.date, 'weekdayDayMonth') });

  return (
    <Card variant="summary">
      <Column>
        <Caption color="onSummary">{title}</Caption>
        <Figure
          variant="largeAmount"
          color="onSummary"
          value={formatMoney(dashboard.todayRevenueMinor)}
        />
        <Caption color="onSummary">
          {t('dashboard.deliveredCount', { count: dashboard.todayOrderCount })}
        </Caption>
      </Column>
    </Card>
  );
}
