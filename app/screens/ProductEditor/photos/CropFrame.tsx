import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/config';

/** Dims everything outside a centred square of `size` points, and divides that into thirds. */
export function CropFrame({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const left = (width - size) / 2;
  const top = (height - size) / 2;

  const windowPath = `M0 0 h${width} v${height} h${-width} Z`;
  const framePath = `M${left} ${top} h${size} v${size} h${-size} Z`;
  const gridPath = [size / 3, (2 * size) / 3]
    .map((offset) => `M${left + offset} ${top} v${size} M${left} ${top + offset} h${size}`)
    .join(' ');

  return (
    <Svg width={width} height={height}>
      <Path
        d={`${windowPath} ${framePath}`}
        fillRule="evenodd"
        fill={colors.background}
        opacity={0.7}
      />
      <Path d={gridPath} stroke={colors.onSummary} opacity={0.5} />
      <Path d={framePath} fill="none" stroke={colors.onSummary} strokeWidth={2} />
    </Svg>
  );
}
