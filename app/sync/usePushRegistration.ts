import { nanoid } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { api } from '@/api';
import { useServices } from '@/services';
import { type AppThunk, useAppDispatch, useCatalogue } from '@/store';

const INSTALLATION_ID_KEY = 'installationId';

function registerInstallation(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { keyValueStorage, push } }) => {
    const token = (await keyValueStorage.getItem(INSTALLATION_ID_KEY)) ?? nanoid();
    await keyValueStorage.setItem(INSTALLATION_ID_KEY, token);
    await push.register(token);

    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    // A failed request needs no retry, because every launch registers again.
    await dispatch(
      api.endpoints.registerDevice.initiate({ registerDeviceRequest: { token, platform } }),
    );
  };
}

export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const hasProducts = Boolean(useCatalogue().products?.length);

  useEffect(() => {
    void dispatch(registerInstallation());
  }, [dispatch]);

  // With the first product, orders can arrive, so the reason for the prompt is evident.
  useEffect(() => {
    if (hasProducts) {
      void push.requestPermission();
    }
  }, [hasProducts, push]);
}
