import '@/lang';

import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { AppThemeProvider, DoubleTapGuard } from '@/components';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type Services, ServicesProvider } from '@/services';
import { createStore, restoreCache } from '@/store';

export function App({ services }: { services: Services }): ReactElement {
  const [{ store, persistor }] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StoreProvider store={store}>
              <PersistGate
                persistor={persistor}
                onBeforeLift={() => store.dispatch(restoreCache())}
              >
                <AppThemeProvider>
                  <DoubleTapGuard>
                    <RootNavigator />
                  </DoubleTapGuard>
                </AppThemeProvider>
              </PersistGate>
            </StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
