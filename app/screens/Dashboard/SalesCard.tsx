import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@/api';
import { Caption, Card, Column, Figure, Icon, Row, Text } from '@/components';
import { useAppTheme } from '@/config';
import { useFormatter } from '@/store';
import type { ShopDate } from '@/utils/dates';

import { WeekBars } from './WeekBars';

interface SalesCardProps {
  dashboard: Dashboard;
  today: ShopDate;
}

export function SalesCard({ dashboard, today }: SalesCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { formatDate, formatMoney } = useFormatter();
  // A cached dashboard can be from an earlier day.
  const title =
    dashboard.date === today
      ? t('dashboard.todaySales')
      : t('dashboard.salesOn', { date: formatDate(dashboard.date, 'weekdayDayMonth') });

  return (
    <Card variant="summary" onPress={() => navigation.navigate('Reports')}>
      <Row align="flex-end">
        <Column fill>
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
        <WeekBars buckets={dashboard.revenueBuckets} />
      </Row>
      <View style={[styles.divider, { backgroundColor: colors.onSummary }]} />
      <Row>
        <Column fill>
          <Text variant="bodyMedium" color="onSummary">
            {t('dashboard.viewReports')}
          </Text>
        </Column>
        <Icon name="arrow-right" size={22} color="onSummary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, opacity: 0.25 },
});
