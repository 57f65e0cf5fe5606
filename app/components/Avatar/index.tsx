import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useAppTheme } from '@/config';
import { getInitials } from '@/utils/text';

import { Text } from '../Text';

const TONES: Tone[] = ['success', 'info', 'primary', 'warning'];

export function Avatar({ name }: { name: string }): ReactElement {
  const { colors } = useAppTheme();
  const tone = TONES[name.length % TONES.length] ?? 'primary';

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="bodyBold" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
