import { api, type AuthSession } from '@/api';

import type { AppThunk } from './createStore';
import { removeVendorEntries } from './outboxSlice';
import { resetPreferences } from './preferencesSlice';
import { endSession, selectVendor, setSession } from './sessionSlice';
import { hideToast } from './toastSlice';

type QueryEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

/** Loads the signed-in vendor's stored responses, so that the first screen needs no connection. */
export function restoreCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { cacheStorage }) => {
    const vendor = selectVendor(getState());
    if (vendor) {
      const entries = await cacheStorage.readEntries(vendor.id);
      dispatch(api.util.upsertQueryEntries(entries as QueryEntries));
    }
  };
}

/** Removes the server data of the last session from memory and storage. The outbox stays. */
export function clearCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { cacheStorage, services }) => {
    void services.push.clearAll();
    dispatch(api.util.resetApiState());
    dispatch(hideToast());
    await cacheStorage.removeEntries();
  };
}

export function startSession(session: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // The app may have been killed before the previous vendor's cache was cleared.
    await dispatch(clearCache());
    dispatch(setSession(session));
  };
}

/** Signs out on the phone even when the server cannot be told. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.logOut.initiate());
    dispatch(endSession('signedOut'));
  };
}

/** Removes everything that this phone holds for a deleted account. */
export function eraseAccountData(vendorId: string): AppThunk {
  return (dispatch) => {
    dispatch(removeVendorEntries(vendorId));
    dispatch(resetPreferences());
    dispatch(endSession('signedOut'));
  };
}
