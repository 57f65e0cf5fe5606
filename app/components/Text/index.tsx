import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useAppTheme } from '@/config';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Left by default, so that a right-to-left name lines up with the rows around it. */
  align?: 'left' | 'center' | 'right' | 'auto';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="secondaryText" {...props} />;
}
