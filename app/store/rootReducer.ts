import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

import { api } from '@/api';
import type { Services } from '@/services';

import { alertsSlice } from './alertsSlice';
import { syncStatusSlice } from './syncStatusSlice';
import { createGuardedStorage } from './guardedStorage';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';

const reducers = {
  alerts: alertsSlice.reducer,
  api: api.reducer,
  syncStatus: syncStatusSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  toast: toastSlice.reducer,
};

export type RootState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };

// After its default timeout, redux-persist would overwrite slow storage with the initial state.
const PERSIST_DEFAULTS = { version: 1, timeout: 0 };

function persistSlice<State>(
  reducer: Reducer<State>,
  config: PersistConfig<State>,
): Reducer<State> {
  // The assertion hides redux-persist's private `_persist` key from the state type.
  return persistReducer({ ...PERSIST_DEFAULTS, ...config }, reducer) as unknown as Reducer<State>;
}

export function createRootReducer(
  { secureStorage, keyValueStorage }: Services,
  onOutboxWriteError: () => void,
): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    alerts: persistSlice(reducers.alerts, { key: 'alerts', storage: keyValueStorage }),
    preferences: persistSlice(reducers.preferences, {
      key: 'preferences',
      storage: keyValueStorage,
    }),
    session: persistSlice(reducers.session, {
      key: 'session',
      storage: secureStorage,
      whitelist: ['current'],
    }),
    outbox: persistSlice(reducers.outbox, {
      key: 'outbox',
      storage: createGuardedStorage(keyValueStorage),
      writeFailHandler: onOutboxWriteError,
    }),
  });
}
