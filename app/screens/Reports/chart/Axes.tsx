import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';

import type { Report, RevenueBucket } from '@/api';
import { typography, useAppTheme } from '@/config';
import { useFormatter } from '@/store';

import { PLOT_HEIGHT, TOOLTIP_HEIGHT, X_AXIS_HEIGHT, Y_AXIS_WIDTH } from './layout';

const GRID_RATIOS = [0, 0.5, 1];
const HOURS_PER_LABEL = 6;
const BASELINE_Y = TOOLTIP_HEIGHT + PLOT_HEIGHT;

interface AxesProps {
  report: Report;
  axisMaximum: number;
  width: number;
  slotWidth: number;
}

export function Axes({ report, axisMaximum, width, slotWidth }: AxesProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatCompactMoney, formatDate, formatHour } = useFormatter();
  const { fontFamily, fontSize } = typography.footnote;
  const labelProps = { fontFamily, fontSize, fill: colors.secondaryText };

  function getBucketLabel(bucket: RevenueBucket, index: number): string | undefined {
    switch (report.period) {
      case 'day':
        return index % HOURS_PER_LABEL === 0 && index < 24
          ? formatHour(bucket.startsAt)
          : undefined;
      case 'week':
        return formatDate(bucket.date, 'weekday');
      case 'month':
        return index % daysInWeek === 0 ? String(index + 1) : undefined;
    }
  }

  return (
    <View aria-hidden>
      <Svg width={width} height={BASELINE_Y + X_AXIS_HEIGHT}>
        {GRID_RATIOS.map((ratio) => {
          const y = BASELINE_Y - ratio * PLOT_HEIGHT;
          return (
            <G key={ratio}>
              <Line x1={Y_AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.border} />
              <Text {...labelProps} x={0} y={y + fontSize / 3}>
                {ratio === 0 ? '0' : formatCompactMoney(ratio * axisMaximum)}
              </Text>
            </G>
          );
        })}
        {report.revenueBuckets.map((bucket, index) => {
          const label = getBucketLabel(bucket, index);
          const x = Math.min(Y_AXIS_WIDTH + (index + 0.5) * slotWidth, width - fontSize);
          return label ? (
            <Text
              {...labelProps}
              key={bucket.startsAt}
              x={x}
              y={BASELINE_Y + 18}
              textAnchor="middle"
            >
              {label}
            </Text>
          ) : null;
        })}
      </Svg>
    </View>
  );
}
