import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RevenueBucket } from '@/api';
import { Row } from '@/components';
import { useAppTheme } from '@/config';

const MAX_BAR_HEIGHT = 58;

/** The last seven days in miniature, with today highlighted. */
export function WeekBars({ buckets }: { buckets: RevenueBucket[] }): ReactElement | null {
  const { colors } = useAppTheme();
  const maxRevenue = Math.max(0, ...buckets.map((bucket) => bucket.revenueMinor));

  if (maxRevenue === 0) {
    return null;
  }
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {buckets.map(({ date, revenueMinor }, index) => {
        const style = {
          height: (revenueMinor / maxRevenue) * MAX_BAR_HEIGHT,
          backgroundColor: colors.onSummary,
          opacity: index === buckets.length - 1 ? 1 : 0.35,
        };
        return <View key={date} style={[styles.bar, style]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: 10, minHeight: 4, borderRadius: 4 },
});
