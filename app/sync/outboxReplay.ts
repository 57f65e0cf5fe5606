import { type AppStore, selectNextEntry } from '@/store';
import { getBackoffDelay } from '@/utils/backoff';

import { observeStore } from './observeStore';
import { sendOutboxEntry } from './sendOutboxEntry';

export interface OutboxReplay {
  /** Skips the rest of the backoff delay, if one is running. */
  retryNow: () => void;
  stop: () => void;
}

/** Sends the signed-in vendor's outbox entries one at a time, in order. */
export function startOutboxReplay(store: AppStore): OutboxReplay {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextEntry(): Promise<void> {
    const entry = selectNextEntry(store.getState());
    if (!entry || isSending || retryTimer !== undefined) {
      return;
    }

    isSending = true;
    const outcome = await store.dispatch(sendOutboxEntry(entry));
    isSending = false;

    if (isStopped) {
      return;
    }
    if (outcome === 'retry') {
      retryTimer = setTimeout(retryNow, getBackoffDelay(failureCount));
      failureCount += 1;
      return;
    }
    failureCount = 0;
    void sendNextEntry();
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNextEntry();
  }

  const unsubscribe = observeStore(store, selectNextEntry, () => void sendNextEntry());
  void sendNextEntry();

  return {
    retryNow,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
