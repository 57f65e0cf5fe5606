import type { Server } from 'node:http';
import { type WebSocket, WebSocketServer } from 'ws';

import type { LiveEvent, Notice } from '@/api/generated';

import type { FakeServerState } from './state';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface LiveServer {
  publishEvent(event: LiveEvent): void;
  /** Stores a new notice and announces it. */
  publishNotice(notice: Notice): void;
  dropConnections(): void;
}

function sendEvent(socket: WebSocket, event: LiveEvent): void {
  socket.send(JSON.stringify(event));
}

export function attachLiveServer(httpServer: Server, state: FakeServerState): LiveServer {
  const server = new WebSocketServer({ server: httpServer, path: '/live' });

  server.on('connection', (socket) => {
    socket.once('message', (data: Buffer) => {
      const { token } = JSON.parse(data.toString()) as { token: string };
      if (token !== state.sessionToken) {
        socket.close(UNAUTHORIZED_CLOSE_CODE);
        return;
      }
      socket.on('message', () => sendEvent(socket, { type: 'pong' }));
      sendEvent(socket, { type: 'resync' });
    });
  });

  function publishEvent(event: LiveEvent): void {
    server.clients.forEach((socket) => sendEvent(socket, event));
  }

  return {
    publishEvent,
    publishNotice(notice) {
      state.notices.unshift({ ...notice });
      publishEvent({ type: 'notice', id: notice.id, notice });
    },
    dropConnections: () => server.clients.forEach((socket) => socket.terminate()),
  };
}
