import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, typography, useAppTheme } from '@/config';
import { DashboardScreen } from '@/screens/Dashboard';
import { InquiriesScreen } from '@/screens/Inquiries';
import { OrdersScreen } from '@/screens/Orders';
import { ProductsScreen } from '@/screens/Products';
import { SettingsScreen } from '@/screens/Settings';
import { selectDashboard, selectOrderCounts, useAppSelector } from '@/store';

import { TAB_ICON_SIZE, TabIcon } from './TabIcon';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const pendingCount = useAppSelector((state) => selectOrderCounts(state)?.Pending);
  const unreadCount = useAppSelector((state) => selectDashboard(state)?.unreadThreadCount);

  function getTabOptions(name: keyof TabParamList, count = 0): BottomTabNavigationOptions {
    const title = t(`tabs.${name}`);
    return {
      title,
      tabBarAccessibilityLabel: count > 0 ? t('tabs.withCount', { title, count }) : title,
      tabBarIcon: ({ focused }) => <TabIcon name={name} isFocused={focused} count={count} />,
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.tab, marginTop: spacing.xxs },
        tabBarIconStyle: TAB_ICON_SIZE,
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: spacing.xxs },
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={getTabOptions('Dashboard')}
      />
      <Tab.Screen
        name="Orders"
        component={OrdersScreen}
        initialParams={{ status: 'Pending' }}
        options={getTabOptions('Orders', pendingCount)}
      />
      <Tab.Screen
        name="Products"
        component={ProductsScreen}
        initialParams={{ filter: 'all' }}
        options={getTabOptions('Products')}
      />
      <Tab.Screen
        name="Inquiries"
        component={InquiriesScreen}
        initialParams={{ status: 'Open' }}
        options={getTabOptions('Inquiries', unreadCount)}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={getTabOptions('Settings')} />
    </Tab.Navigator>
  );
}
