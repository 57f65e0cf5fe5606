import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Text } from '@/components';
import { radii, spacing, useAppTheme } from '@/config';

import { Y_AXIS_WIDTH } from './layout';

interface TooltipProps {
  text: string;
  /** The centre of the selected bar. */
  anchorX: number;
  chartWidth: number;
}

export function Tooltip({ text, anchorX, chartWidth }: TooltipProps): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const style = {
    backgroundColor: colors.text,
    opacity: width > 0 ? 1 : 0,
    transform: [{ translateX: clamp(anchorX - width / 2, Y_AXIS_WIDTH, chartWidth - width) }],
  };

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.tooltip, style]}
    >
      <Text variant="badge" color="background" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
