import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon } from '@/components';
import { radii, useAppTheme } from '@/config';

import type { TabParamList } from './types';

export const TAB_ICON_SIZE = { width: 54, height: 30 };

const TAB_ICONS = {
  Dashboard: 'view-dashboard',
  Orders: 'receipt-text',
  Products: 'peanut',
  Inquiries: 'message-text',
  Settings: 'cog',
} as const;

interface TabIconProps {
  name: keyof TabParamList;
  isFocused: boolean;
  count: number;
}

export function TabIcon({ name, isFocused, count }: TabIconProps): ReactElement {
  const { colors } = useAppTheme();
  const icon = TAB_ICONS[name];

  return (
    <View style={[styles.pill, isFocused && { backgroundColor: colors.primaryContainer }]}>
      <Icon
        name={isFocused ? icon : `${icon}-outline`}
        size={22}
        color={isFocused ? 'primary' : 'secondaryText'}
      />
      <CountBadge count={count} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...TAB_ICON_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
