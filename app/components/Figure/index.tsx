import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type ColorName, typography } from '@/config';

import { Text } from '../Text';

// Average width of a Roboto Bold digit or separator, as a share of the font size.
const CHARACTER_WIDTH_RATIO = 0.56;

interface FigureProps {
  value: string;
  variant?: 'amount' | 'largeAmount';
  color?: ColorName;
}

/** A large amount that shrinks to fit its line, since a truncated figure would mislead. */
export function Figure({ value, variant = 'amount', color }: FigureProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fittingFontSize = width > 0 ? width / (value.length * CHARACTER_WIDTH_RATIO) : Infinity;
  const fontSize = Math.min(typography[variant].fontSize, fittingFontSize);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text variant={variant} color={color} allowFontScaling={false} style={{ fontSize }}>
        {value}
      </Text>
    </View>
  );
}
