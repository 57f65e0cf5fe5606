import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '@/config';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  color?: ColorName;
}

export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  color = 'primary',
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Text variant="bodyMedium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
