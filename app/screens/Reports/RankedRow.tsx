import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components';
import { radii, useAppTheme } from '@/config';

interface RankedRowProps {
  leading: ReactNode;
  title: string;
  value: string;
  /** Follows the bar. It needs one width in all rows of a list, or their bars differ in scale. */
  barAccessory?: ReactNode;
  /** The length of the bar, from 0 to 1. */
  ratio: number;
}

export function RankedRow({
  leading,
  title,
  value,
  barAccessory,
  ratio,
}: RankedRowProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Row accessible>
      {leading}
      <Column fill>
        <Row gap="sm">
          <Column fill>
            <Text variant="bodyMedium" numberOfLines={2}>
              {title}
            </Text>
          </Column>
          <Text variant="label">{value}</Text>
        </Row>
        <Row gap="sm" style={styles.barLine}>
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <View
              style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: colors.primary }]}
            />
          </View>
          {barAccessory}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  barLine: { minHeight: 18 },
  track: { flex: 1, borderRadius: radii.pill },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
