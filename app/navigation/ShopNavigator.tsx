import type { ReactElement } from 'react';

import { NewOrderScreen } from '@/screens/NewOrder';
import { OrderDetailScreen } from '@/screens/OrderDetail';
import { OrdersByBalanceScreen } from '@/screens/OrdersByBalance';
import { PaymentsScreen } from '@/screens/Payments';
import { ProductEditorScreen } from '@/screens/ProductEditor';
import { ReportsScreen } from '@/screens/Reports';
import { StockHistoryScreen } from '@/screens/StockHistory';
import { SyncManager } from '@/sync';

import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { ToastHost } from './ToastHost';

export function ShopNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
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
      </Stack.Navigator>
      <ToastHost />
      <SyncManager />
    </ThemedNavigationContainer>
  );
}
