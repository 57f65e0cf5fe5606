import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components';
import { useFormatter } from '@/store';

const DIRECTIONS = {
  up: { icon: 'arrow-up', tone: 'success' },
  down: { icon: 'arrow-down', tone: 'error' },
  flat: { icon: 'equal', tone: 'neutral' },
} as const;

function getDirection(percentChange: number): keyof typeof DIRECTIONS {
  if (percentChange === 0) {
    return 'flat';
  }
  return percentChange > 0 ? 'up' : 'down';
}

interface ChangeBadgeProps {
  value: number | null;
  previousValue: number | null;
}

/** The change against the previous period. Nothing when that period offers no base to compare with. */
export function ChangeBadge({ value, previousValue }: ChangeBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  if (value === null || !previousValue) {
    return null;
  }

  const percentChange = Math.round(((value - previousValue) / previousValue) * 100);
  const direction = getDirection(percentChange);
  const percent = `${formatNumber(Math.abs(percentChange))}%`;
  return (
    <View accessible aria-label={t(`reports.change.${direction}`, { percent })}>
      <Badge {...DIRECTIONS[direction]} label={percent} />
    </View>
  );
}
