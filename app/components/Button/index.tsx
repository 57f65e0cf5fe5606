import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { type ColorName, radii, sizes, spacing, typography, useAppTheme } from '@/config';

import { ButtonLock, useLockButtons } from '../DoubleTapGuard';
import { Icon, type IconName } from '../Icon';

const VARIANT_COLORS = {
  primary: { background: 'primary', label: 'onPrimary' },
  secondary: { background: 'card', label: 'text' },
  destructive: { background: 'error', label: 'background' },
} satisfies Record<string, { background: ColorName; label: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  shape?: 'block' | 'pill';
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isLoading,
  isDisabled,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const lockButtons = useLockButtons();
  const variantColors = VARIANT_COLORS[variant];
  const isPill = shape === 'pill';

  function handlePress(): void {
    if (!isLoading) {
      lockButtons();
      onPress();
    }
  }

  return (
    <View>
      <PaperButton
        mode="contained"
        accessibilityLabel={label}
        onPress={handlePress}
        loading={isLoading}
        disabled={isDisabled}
        icon={icon && (() => <Icon name={icon} color={variantColors.label} />)}
        buttonColor={colors[variantColors.background]}
        textColor={colors[variantColors.label]}
        maxFontSizeMultiplier={1.3}
        style={isPill ? styles.pill : styles.block}
        contentStyle={isPill ? styles.pillContent : styles.blockContent}
        labelStyle={isPill ? styles.pillLabel : styles.blockLabel}
      >
        {label}
      </PaperButton>
      <ButtonLock />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.control },
  blockContent: { minHeight: sizes.button },
  blockLabel: { ...typography.button, marginHorizontal: spacing.lg + spacing.xs },
  pill: { borderRadius: sizes.touchTarget / 2 },
  pillContent: { minHeight: sizes.touchTarget },
  pillLabel: { ...typography.bodyMedium, fontSize: 14, marginHorizontal: spacing.lg + spacing.xs },
});
