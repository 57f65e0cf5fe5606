import { api, CACHE_TAGS, type CacheTag, type LiveEvent, type Notice } from '@/api';
import type { Services } from '@/services';
import {
  type AppStore,
  isAppActive,
  recordServerUnreachable,
  selectIsOffline,
  subscribeToAppState,
} from '@/store';

import { startLiveConnection } from './liveConnection';
import { observeStore } from './observeStore';
import { startOutboxReplay } from './outboxReplay';
import { createTagInvalidator } from './tagInvalidator';

const POLL_INTERVAL_MS = 5_000;

const EVENT_TAGS: Record<LiveEvent['type'], readonly CacheTag[]> = {
  resync: CACHE_TAGS,
  order: ['Order'],
  product: ['Product'],
  notice: ['Notice'],
  thread: ['Thread'],
  shop: ['Shop'],
  pong: [],
};

interface SyncOptions {
  store: AppStore;
  services: Services;
  token: string;
  onNotice: (notice: Notice) => void;
}

/** Keeps the cache and the server in step for one session. Returns a function that stops it. */
export function startSync({ store, services, token, onNotice }: SyncOptions): () => void {
  const { dispatch } = store;
  const isOffline = (): boolean => selectIsOffline(store.getState());

  const replay = startOutboxReplay(store);
  const invalidator = createTagInvalidator((tags) => {
    // Invalidation drops unobserved entries, which an offline vendor may still want to read.
    if (isOffline()) {
      probeServer();
    } else {
      dispatch(api.util.invalidateTags(tags));
    }
  });
  const connection = startLiveConnection({
    serverUrl: services.serverUrl,
    token,
    onEvent: (event) => {
      invalidator.invalidateTags(EVENT_TAGS[event.type]);
      // Android suspends timers and fetch in the background, so an alert cannot wait for a refetch.
      if (event.type === 'notice' && event.notice) {
        onNotice(event.notice);
      }
    },
    onDisconnect: probeServer,
  });

  /** Any request reveals whether the server is reachable and the session is valid. */
  function probeServer(): void {
    void dispatch(
      api.endpoints.getShop.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  }

  function resumeSync(): void {
    connection.reconnectNow();
    replay.retryNow();
    invalidator.invalidateTags(CACHE_TAGS);
  }

  const pollTimer = setInterval(() => {
    if (!connection.isOpen() || isOffline()) {
      invalidator.invalidateTags(['Order', 'Notice']);
    }
  }, POLL_INTERVAL_MS);

  const unsubscribeFromOffline = observeStore(store, selectIsOffline, () => {
    if (!isOffline()) {
      resumeSync();
    }
  });
  const unsubscribeFromNetwork = services.connectivity.subscribe((isConnected) => {
    if (isConnected) {
      connection.reconnectNow();
      probeServer();
    } else {
      dispatch(recordServerUnreachable());
    }
  });
  const unsubscribeFromAppState = subscribeToAppState(() => {
    if (isAppActive()) {
      resumeSync();
    }
  });

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromNetwork();
    unsubscribeFromOffline();
    clearInterval(pollTimer);
    connection.stop();
    invalidator.stop();
    replay.stop();
  };
}
