import type { LiveEvent } from '@/api';

const HEARTBEAT_INTERVAL_MS = 10_000;

export interface LiveSocketOptions {
  serverUrl: string;
  token: string;
  onEvent: (event: LiveEvent) => void;
  /** Called once, when the socket fails or closes other than through the returned function. */
  onDisconnect: () => void;
}

/** Opens one authenticated socket with a heartbeat, and returns a function that closes it. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  const socket = new WebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/live`);
  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  let isAwaitingMessage = true;

  function closeSocket(): void {
    clearInterval(heartbeatTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleDisconnect(): void {
    closeSocket();
    options.onDisconnect();
  }

  // A half-open socket never reports a close, so silence for a whole interval counts as one.
  function checkHeartbeat(): void {
    if (isAwaitingMessage) {
      handleDisconnect();
      return;
    }
    isAwaitingMessage = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  socket.onopen = (): void => socket.send(JSON.stringify({ token: options.token }));
  socket.onmessage = (message): void => {
    isAwaitingMessage = false;
    options.onEvent(JSON.parse(String(message.data)) as LiveEvent);
  };
  socket.onclose = handleDisconnect;

  return closeSocket;
}
