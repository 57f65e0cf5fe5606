import { getBackoffDelay } from '@/utils/backoff';

import { type LiveSocketOptions, openLiveSocket } from './liveSocket';

export interface LiveConnection {
  isOpen: () => boolean;
  /** Skips the rest of the backoff delay, if one is running. */
  reconnectNow: () => void;
  stop: () => void;
}

/** Keeps a live socket open, reconnecting with backoff. */
export function startLiveConnection(options: LiveSocketOptions): LiveConnection {
  let isOpen = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket = connectSocket();

  function connectSocket(): () => void {
    return openLiveSocket({
      ...options,
      onEvent: (event) => {
        isOpen = true;
        failureCount = 0;
        options.onEvent(event);
      },
      onDisconnect: () => {
        isOpen = false;
        reconnectTimer = setTimeout(reconnectNow, getBackoffDelay(failureCount));
        failureCount += 1;
        options.onDisconnect();
      },
    });
  }

  function cancelReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
  }

  function reconnectNow(): void {
    if (reconnectTimer !== undefined) {
      cancelReconnect();
      closeSocket = connectSocket();
    }
  }

  return {
    isOpen: () => isOpen,
    reconnectNow,
    stop: () => {
      cancelReconnect();
      closeSocket();
    },
  };
}
