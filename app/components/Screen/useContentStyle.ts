import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config';

/** The page margins of scrolling content, clear of the home bar unless a bar already covers it. */
export function useContentStyle(hasFooter = false): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + (hasFooter || hasTabBar ? 0 : insets.bottom),
  };
}
