import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '@/screens/Crash';
import { useServices } from '@/services';
import { selectVendor, useAppSelector } from '@/store';

import { AuthNavigator } from './AuthNavigator';
import { ShopGate } from './ShopGate';

export function RootNavigator(): ReactElement {
  const services = useServices();
  const vendor = useAppSelector(selectVendor);

  useEffect(() => {
    void services.hideSplashScreen();
  }, [services]);

  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {vendor ? <ShopGate key={vendor.id} /> : <AuthNavigator />}
    </ErrorBoundary>
  );
}
