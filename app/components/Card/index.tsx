import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, useAppTheme } from '@/config';

import { useLockButtons } from '../DoubleTapGuard';
import { Touchable } from '../Touchable';

interface CardProps {
  children: ReactNode;
  variant?: 'card' | 'summary';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'card', onPress, style }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const lockButtons = useLockButtons();
  const cardStyle = [styles[variant], { backgroundColor: colors[variant] }, style];

  function handlePress(): void {
    lockButtons();
    onPress?.();
  }

  if (onPress) {
    return (
      <Touchable onPress={handlePress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.md, gap: spacing.md },
  summary: { borderRadius: radii.summary, padding: spacing.lg, gap: spacing.md },
});
