import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderStatus } from '@/api';
import { Caption, Icon, Text } from '@/components';
import { radii, spacing, useAppTheme } from '@/config';
import { useFormatter } from '@/store';

import { STATUS_ICONS } from './statusIcons';

const MARKER_SIZE = 32;

interface TimelineStepProps {
  status: OrderStatus;
  reachedAt: string | undefined;
  /** Draws the line from the previous step. */
  hasConnector: boolean;
  now: number;
}

export function TimelineStep({
  status,
  reachedAt,
  hasConnector,
  now,
}: TimelineStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatTime, getShopDate } = useFormatter();
  const reachedColor = status === 'Cancelled' ? colors.neutral : colors.primary;
  const fill = { backgroundColor: reachedAt ? reachedColor : colors.border };

  function formatReachedAt(instant: string): string {
    const date = getShopDate(instant);
    const time = formatTime(instant);
    return date === getShopDate(now) ? time : `${formatDate(date, 'dayMonth')}\n${time}`;
  }

  return (
    <View accessible role="listitem" style={styles.step}>
      {hasConnector && <View style={[styles.connector, fill]} />}
      <View style={[styles.marker, fill]}>
        <Icon
          name={STATUS_ICONS[status]}
          size={18}
          color={reachedAt ? 'onPrimary' : 'secondaryText'}
        />
      </View>
      <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.15}>
        {t(`orderStatus.${status}`)}
      </Text>
      {reachedAt ? (
        <Caption variant="footnote" align="center">
          {formatReachedAt(reachedAt)}
        </Caption>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: MARKER_SIZE / 2 + spacing.xxs,
  },
});
