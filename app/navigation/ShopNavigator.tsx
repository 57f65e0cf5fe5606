import { type ReactElement, useState } from 'react';

import { ChangePasswordScreen } from '@/screens/ChangePassword';
import { DeleteAccountScreen } from '@/screens/DeleteAccount';
import { EditShopScreen } from '@/screens/EditShop';
import { NewOrderScreen } from '@/screens/NewOrder';
import { NotificationsScreen } from '@/screens/Notifications';
import { OrderDetailScreen } from '@/screens/OrderDetail';
import { OrdersByBalanceScreen } from '@/screens/OrdersByBalance';
import { PaymentsScreen } from '@/screens/Payments';
import { ProductEditorScreen } from '@/screens/ProductEditor';
import { ReportsScreen } from '@/screens/Reports';
import { StockHistoryScreen } from '@/screens/StockHistory';
import { ThreadScreen } from '@/screens/Thread';
import { SyncManager } from '@/sync';

import { NotificationTapHandler } from './NotificationTapHandler';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { ToastHost } from './ToastHost';

export function ShopNavigator(): ReactElement {
  const [isReady, setIsReady] = useState(false);

  return (
    <ThemedNavigationContainer onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* `getId` gives each record its own screen, so that an alert never reuses another's state. */}
        <Stack.Screen
          name="OrderDetail"
          component={OrderDetailScreen}
          getId={({ params }) => params.orderId}
        />
        <Stack.Screen
          name="ProductEditor"
          component={ProductEditorScreen}
          getId={({ params }) => params.productId}
        />
        <Stack.Screen name="StockHistory" component={StockHistoryScreen} />
        <Stack.Screen name="NewOrder" component={NewOrderScreen} />
        <Stack.Screen name="OrdersByBalance" component={OrdersByBalanceScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen
          name="Thread"
          component={ThreadScreen}
          getId={({ params }) => params.threadId}
        />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="EditShop" component={EditShopScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      {isReady && <NotificationTapHandler />}
      <ToastHost />
      <SyncManager />
    </ThemedNavigationContainer>
  );
}
