import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@/api';
import { Caption, Card, Column, EmptyState, Figure, Row } from '@/components';
import { spacing } from '@/config';
import { useFormatter } from '@/store';
import type { ShopDate } from '@/utils/dates';

import { ChangeBadge } from './ChangeBadge';
import { CHART_HEIGHT, RevenueChart } from './chart';

interface RevenueCardProps {
  report: Report;
  onOpenDay: (date: ShopDate) => void;
}

export function RevenueCard({ report, onOpenDay }: RevenueCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  // Measured here, so that the chart of each new period starts at its final size.
  const [chartWidth, setChartWidth] = useState(0);
  const { period, previous } = report;
  const progress = report.nextDate ? 'complete' : 'inProgress';

  return (
    <Card style={styles.card}>
      <Column>
        <Row style={styles.captions}>
          <Caption>{t('reports.revenue')}</Caption>
          {previous.revenueMinor > 0 && (
            <Caption>{t(`reports.comparison.${progress}.${period}`)}</Caption>
          )}
        </Row>
        <Row>
          <Column fill>
            <Figure variant="largeAmount" value={formatMoney(report.revenueMinor)} />
          </Column>
          <ChangeBadge value={report.revenueMinor} previousValue={previous.revenueMinor} />
        </Row>
      </Column>
      <View
        style={styles.chartArea}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      >
        {report.orderCount > 0 ? (
          <RevenueChart
            key={period + report.startDate}
            report={report}
            width={chartWidth}
            onOpenDay={onOpenDay}
          />
        ) : (
          <EmptyState
            illustration="chart-bar"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 0 },
  captions: { justifyContent: 'space-between' },
  chartArea: { minHeight: CHART_HEIGHT },
});
