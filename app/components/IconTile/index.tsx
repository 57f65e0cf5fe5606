import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useAppTheme } from '@/config';

import { Icon, type IconName } from '../Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound,
}: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  const style = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.pill : radii.image,
    backgroundColor: colors[`${tone}Container`],
  };

  return (
    <View style={[styles.tile, style]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
