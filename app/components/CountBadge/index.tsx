import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '@/config';

import { Text } from '../Text';

const MAX_COUNT = 99;

/** A count on the top right corner of its parent, whose label must include it. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { colors } = useAppTheme();

  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        count > MAX_COUNT && styles.wideBadge,
        { backgroundColor: colors.primary },
      ]}
    >
      <Text variant="tab" color="onPrimary" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  wideBadge: { right: -10 },
});
