import { configure } from '@testing-library/react-native';
import { setTimeout } from 'node:timers';
import { Platform } from 'react-native';
import { version } from 'react-native/package.json';
import { WebSocket } from 'ws';

/** Node 20 has no global WebSocket. Unlike the phone's, this one throws on an unobserved error. */
class TestWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => this.terminate());
  }
}

/** RTK Query's cache timers outlive the unmounted app, and would keep Jest's process alive. */
function setUnreferencedTimeout(...args: Parameters<typeof setTimeout>): NodeJS.Timeout {
  return setTimeout(...args).unref();
}

Object.assign(globalThis, { WebSocket: TestWebSocket, setTimeout: setUnreferencedTimeout });

// The preset reports version 1000.0.0, whose minor of 0 sends Paper down its legacy code paths.
Platform.constants.reactNativeVersion.minor = Number(version.split('.')[1]);

// Queries wait for real HTTP requests and for renders of the whole app.
configure({ asyncUtilTimeout: 10_000 });
