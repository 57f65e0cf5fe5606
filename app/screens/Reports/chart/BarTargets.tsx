import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

const DRAG_THRESHOLD = 6;

interface BarTargetsProps {
  labels: string[];
  slotWidth: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** An invisible column over each bar, for taps, sideways drags and screen readers. */
export function BarTargets({
  labels,
  slotWidth,
  selectedIndex,
  onSelect,
}: BarTargetsProps): ReactElement {
  const isDraggedRef = useRef(false);
  const dragGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    runOnJS: true,
    onUpdate: ({ x }) => {
      isDraggedRef.current = true;
      onSelect(clamp(Math.floor(x / slotWidth), 0, labels.length - 1));
    },
  });

  function resetDrag(): void {
    isDraggedRef.current = false;
  }

  // The press that a drag began with must not pull the selection back to the first bar.
  function handlePress(index: number): void {
    if (!isDraggedRef.current) {
      onSelect(index);
    }
    resetDrag();
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.targets]}>
        {labels.map((label, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={label}
            aria-selected={index === selectedIndex}
            onPressIn={resetDrag}
            onPress={() => handlePress(index)}
            style={styles.target}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
});
