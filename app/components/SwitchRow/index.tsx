import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { radii, spacing, useAppTheme } from '@/config';

import { ListItem } from '../ListItem';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  caption?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the control. */
export function SwitchRow({
  label,
  caption,
  leading,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const trackColor = value ? colors.primary : colors.border;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={spacing.md}
      onPress={() => onChange(!value)}
    >
      <ListItem
        title={label}
        caption={caption}
        leading={leading}
        trailing={
          <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
            <Switch
              value={value}
              color={colors.onPrimary}
              thumbColor={value ? colors.onPrimary : colors.secondaryText}
              trackColor={{ true: trackColor, false: trackColor }}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Android's track is thinner than its thumb. The pill behind it gives both platforms one shape.
  track: {
    minWidth: 48,
    minHeight: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
