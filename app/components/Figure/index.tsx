import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type ColorName, typography } from '@/config';

import { Text } from '../Text';

/** An upper bound of the character's width in Roboto Bold, in ems. */
function getCharacterWidth(character: string): number {
  if (/[.,\s]/.test(character)) {
    return 0.32;
  }
  return /\d/.test(character) ? 0.6 : 0.8;
}

interface FigureProps {
  value: string;
  variant?: 'amount' | 'largeAmount';
  color?: ColorName;
}

/** A large amount that shrinks to fit its line, since a truncated figure would mislead. */
export function Figure({ value, variant = 'amount', color }: FigureProps): ReactElement {
  const [width, setWidth] = useState(0);
  const widthInEms = Array.from(value, getCharacterWidth).reduce((sum, ems) => sum + ems, 0);
  const fittingFontSize = width > 0 ? width / widthInEms : Infinity;
  const fontSize = Math.min(typography[variant].fontSize, fittingFontSize);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text variant={variant} color={color} allowFontScaling={false} style={{ fontSize }}>
        {value}
      </Text>
    </View>
  );
}
