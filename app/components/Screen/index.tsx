import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '@/config';

import { OfflineBanner } from '../OfflineBanner';

export interface ScreenProps {
  header?: ReactNode;
  /** Controls that stay under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** The main action, fixed above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, toolbar, footer, children }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const footerStyle = {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <View style={[styles.fill, screenStyle]}>
      {header ? (
        <View style={styles.header}>
          {header}
          <OfflineBanner />
          {toolbar}
        </View>
      ) : null}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, footerStyle]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
