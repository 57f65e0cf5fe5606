import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/config';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: LayoutProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ gap = 'md', align = 'center', style, ...props }: LayoutProps): ReactElement {
  return <Column {...props} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
