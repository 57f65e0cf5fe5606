import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { PinMapProps } from '@/services';

const PIN_STEP_DEGREES = 0.001;

/** A schematic street map. Each press moves the pin one step north. */
export function FakePinMap({ coordinates, onChange }: PinMapProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Move pin"
      style={StyleSheet.absoluteFill}
      onPress={() => onChange({ ...coordinates, lat: coordinates.lat + PIN_STEP_DEGREES })}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={160} fill="#E9E6DF" />
        <Rect x={246} y={8} width={96} height={58} rx={8} fill="#CBE3C2" />
        <Path d="M0 108 360 78M92 0l22 160M232 0l-14 160" stroke="#FFFFFF" strokeWidth={12} />
        <Path d="m0 40 228-8M36 0l12 160M296 84l8 76" stroke="#FFFFFF" strokeWidth={5} />
        <Path d="M180 88c-9-11-14-19-14-26a14 14 0 0 1 28 0c0 7-5 15-14 26Z" fill="#EA4335" />
        <Circle cx={180} cy={62} r={5} fill="#FFFFFF" />
      </Svg>
    </Pressable>
  );
}
