import type { Server } from 'node:http';
import { type WebSocket, WebSocketServer } from 'ws';

import type { LiveEvent } from '@/api/generated';

import type { FakeServerState } from './state';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface LiveServer {
  publishEvent(event: LiveEvent): void;
  close(): void;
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

  return {
    publishEvent: (event) => server.clients.forEach((socket) => sendEvent(socket, event)),
    close() {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
