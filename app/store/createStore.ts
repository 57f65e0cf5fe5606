import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { api } from '@/api';
import type { Services } from '@/services';

import { type CacheStorage, createCacheStorage } from './cacheStorage';
import { recordStorageFailure } from './syncStatusSlice';
import { createRootReducer, type RootState } from './rootReducer';
import { endSession } from './sessionSlice';
import { clearCache } from './sessionThunks';

interface ThunkContext {
  services: Services;
  cacheStorage: CacheStorage;
  /** Resolves once the persisted slices are written. */
  flushStorage: () => Promise<void>;
}

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): { store: AppStore; persistor: Persistor } {
  const thunkContext: ThunkContext = {
    services,
    cacheStorage: createCacheStorage(services),
    flushStorage: () => persistor.flush(),
  };

  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    actionCreator: endSession,
    effect: (_action, { dispatch }) => dispatch(clearCache()),
  });

  function reportOutboxWriteError(): void {
    store.dispatch(recordStorageFailure());
  }

  const store: AppStore = configureStore({
    reducer: createRootReducer(services, reportOutboxWriteError),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkContext },
        // Both checks walk the whole catalogue on every action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listener.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store);

  return { store, persistor };
}
