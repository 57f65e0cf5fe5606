import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { spacing, typography, useAppTheme } from '@/config';

const CHIP_HEIGHT = 36;
// How much of the earlier chips stays in view when the selected one is scrolled to.
const SCROLL_LEAD = 140;
const EN_SPACE = '\u2002';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: (Option<Value> & { count?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto several lines instead of scrolling sideways. */
  isWrapping?: boolean;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  isWrapping,
}: ChipGroupProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Value | undefined, number>());

  useEffect(() => {
    const offset = chipOffsetsRef.current.get(value) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(offset - SCROLL_LEAD, 0) });
  }, [value]);

  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <View
        key={option.value}
        onLayout={(event) => chipOffsetsRef.current.set(option.value, event.nativeEvent.layout.x)}
      >
        <Chip
          selected={isSelected}
          showSelectedCheck={false}
          hitSlop={spacing.xs}
          onPress={() => onChange(option.value)}
          style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.card }]}
          textStyle={[styles.label, { color: isSelected ? colors.onPrimary : colors.text }]}
        >
          {option.count ? option.label + EN_SPACE + option.count : option.label}
        </Chip>
      </View>
    );
  });

  if (isWrapping) {
    return <View style={styles.wrappingGroup}>{chips}</View>;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: CHIP_HEIGHT / 2 },
  label: {
    ...typography.label,
    marginVertical: (CHIP_HEIGHT - typography.label.lineHeight) / 2,
    marginLeft: spacing.md,
    marginRight: spacing.md,
  },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The chips scroll out under the page margins to the edges of the screen.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
