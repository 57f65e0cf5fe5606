import { api, type AuthSession } from '@/api';

import type { AppThunk } from './createStore';
import { removeVendorEntries } from './outboxSlice';
import { resetPreferences } from './preferencesSlice';
import { endSession, setSession } from './sessionSlice';
import { hideToast } from './toastSlice';

/** Removes the server data of the last session from memory and storage. The outbox stays. */
export function clearCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage, services }) => {
    void services.push.clearAll();
    dispatch(api.util.resetApiState());
    dispatch(hideToast());
    await flushStorage();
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
