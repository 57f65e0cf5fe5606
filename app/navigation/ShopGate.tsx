import { type ReactElement, useState } from 'react';

import { api, getErrorResponse } from '@/api';
import { ShopLoadingScreen } from '@/screens/ShopLoading';
import { ShopSetupScreen } from '@/screens/ShopSetup';
import { ShopProvider } from '@/store';

import { ShopNavigator } from './ShopNavigator';

/** Sends a signed-in vendor to their shop, or to Shop Setup if they have none. */
export function ShopGate(): ReactElement {
  const query = api.useGetShopQuery();
  const [needsSetup, setNeedsSetup] = useState(false);

  // Latched, so that a later network error does not unmount the half-filled form.
  if (!needsSetup && getErrorResponse(query.error)?.body.code === 'shopNotFound') {
    setNeedsSetup(true);
  }

  if (query.data) {
    return (
      <ShopProvider shop={query.data}>
        <ShopNavigator />
      </ShopProvider>
    );
  }
  return needsSetup ? <ShopSetupScreen /> : <ShopLoadingScreen query={query} />;
}
