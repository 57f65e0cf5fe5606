import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report, RevenueBucket } from '@/api';
import { Caption, Divider, TextButton } from '@/components';
import { sizes } from '@/config';
import { useFormatter } from '@/store';
import type { ShopDate } from '@/utils/dates';
import { joinCaption } from '@/utils/text';

import { Axes } from './Axes';
import { getAxisMaximum } from './axis';
import { Bars } from './Bars';
import { BarTargets } from './BarTargets';
import { PLOT_HEIGHT, TOOLTIP_HEIGHT, Y_AXIS_WIDTH } from './layout';
import { Tooltip } from './Tooltip';

export { CHART_HEIGHT } from './layout';

interface RevenueChartProps {
  report: Report;
  width: number;
  onOpenDay: (date: ShopDate) => void;
}

export function RevenueChart({ report, width, onOpenDay }: RevenueChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatTime } = useFormatter();
  const { period, revenueBuckets: buckets } = report;

  const revenues = buckets.map((bucket) => bucket.revenueMinor);
  const maxRevenue = Math.max(...revenues);
  const axisMaximum = getAxisMaximum(maxRevenue);
  const slotWidth = Math.max(width - Y_AXIS_WIDTH, 0) / buckets.length;
  const [selectedIndex, setSelectedIndex] = useState(revenues.indexOf(maxRevenue));
  const selectedBucket = buckets[selectedIndex];

  function describeBucket(bucket: RevenueBucket): string {
    return joinCaption(
      period === 'day' ? formatTime(bucket.startsAt) : formatDate(bucket.date, 'dayMonth'),
      formatMoney(bucket.revenueMinor),
      t('reports.orderCount', { count: bucket.orderCount }),
    );
  }

  return (
    <View>
      <Axes report={report} axisMaximum={axisMaximum} width={width} slotWidth={slotWidth} />
      {selectedBucket && (
        <Tooltip
          text={describeBucket(selectedBucket)}
          anchorX={Y_AXIS_WIDTH + (selectedIndex + 0.5) * slotWidth}
          chartWidth={width}
        />
      )}
      <View style={styles.plot}>
        <Bars
          heightRatios={revenues.map((revenue) => revenue / axisMaximum)}
          slotWidth={slotWidth}
          selectedIndex={selectedIndex}
        />
        <BarTargets
          labels={buckets.map(describeBucket)}
          slotWidth={slotWidth}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
      <Divider />
      <View style={styles.footer}>
        {selectedBucket && period !== 'day' ? (
          <TextButton
            label={t('reports.openDay', {
              date: formatDate(selectedBucket.date, 'weekdayDayMonth'),
            })}
            onPress={() => onOpenDay(selectedBucket.date)}
          />
        ) : (
          <Caption align="center">{t('reports.chartHint')}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: TOOLTIP_HEIGHT,
    left: Y_AXIS_WIDTH,
    right: 0,
    height: PLOT_HEIGHT,
  },
  footer: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
