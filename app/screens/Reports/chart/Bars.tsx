import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useAppTheme } from '@/config';

import { PLOT_HEIGHT } from './layout';

const BAR_WIDTH_RATIO = 0.64;
const MAX_CORNER_RADIUS = 6;
// Keeps a small sale visible beside a large one.
const MIN_BAR_HEIGHT = 3;
const ENTRY_DURATION_MS = 280;

interface BarsProps {
  heightRatios: number[];
  slotWidth: number;
  selectedIndex: number;
}

export function Bars({ heightRatios, slotWidth, selectedIndex }: BarsProps): ReactElement {
  const { colors } = useAppTheme();
  const barWidth = slotWidth * BAR_WIDTH_RATIO;

  // Reanimated skips the animation when the phone asks for reduced motion.
  const scale = useSharedValue(0.3);
  useEffect(() => scale.set(withTiming(1, { duration: ENTRY_DURATION_MS })), [scale]);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  return (
    <Animated.View aria-hidden style={[styles.bars, entryStyle]}>
      <Svg width={slotWidth * heightRatios.length} height={PLOT_HEIGHT}>
        {heightRatios.map((ratio, index) => {
          const height = ratio > 0 ? Math.max(ratio * PLOT_HEIGHT, MIN_BAR_HEIGHT) : 0;
          return (
            <Rect
              key={index}
              x={(index + 0.5) * slotWidth - barWidth / 2}
              y={PLOT_HEIGHT - height}
              width={barWidth}
              height={height}
              rx={Math.min(barWidth / 2, MAX_CORNER_RADIUS)}
              fill={colors.primary}
              opacity={index === selectedIndex ? 1 : 0.4}
            />
          );
        })}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bars: { transformOrigin: 'bottom' },
});
