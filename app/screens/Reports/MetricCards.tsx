import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@/api';
import { Caption, Card, Figure, Row } from '@/components';
import { spacing } from '@/config';
import { useFormatter } from '@/store';

import { ChangeBadge } from './ChangeBadge';

interface MetricCardProps {
  label: string;
  value: string;
  children: ReactNode;
}

function MetricCard({ label, value, children }: MetricCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="xxs" style={styles.labelLine}>
        <Caption numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </Caption>
        {children}
      </Row>
      <Figure value={value} />
    </Card>
  );
}

export function MetricCards({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { orderCount, averageOrderValueMinor: averageMinor, previous } = report;

  return (
    <Row gap="sm" align="stretch">
      <MetricCard label={t('reports.orders')} value={formatNumber(orderCount)}>
        <ChangeBadge value={orderCount} previousValue={previous.orderCount} />
      </MetricCard>
      <MetricCard
        label={t('reports.averageOrder')}
        value={averageMinor === null ? t('common.noValue') : formatMoney(averageMinor)}
      >
        <ChangeBadge value={averageMinor} previousValue={previous.averageOrderValueMinor} />
      </MetricCard>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xxs, justifyContent: 'space-between' },
  // As high as a badge, so that the card keeps its size when there is none.
  labelLine: { minHeight: 22 },
  label: { flex: 1 },
});
