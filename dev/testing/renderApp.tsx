import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { AuthSession } from '@/api/generated';
import { App } from '@/App';

import { type FakeServer, startFakeServer } from '../fake-server';
import type { Faults } from '../fake-server/faults';
import type { FakeServerState } from '../fake-server/state';
import { createFakeServices, type FakeServices } from '../fakes';
import { buildShop, buildVendor } from './factories';
import { buildReport } from './reportFactories';

export interface RenderOptions extends Partial<FakeServerState> {
  services?: Partial<FakeServices>;
  /** Runs before the app sends its first request. */
  setUpFaults?: (faults: Faults) => void;
}

export interface RenderedApp {
  server: FakeServer;
  services: FakeServices;
}

const runningServers: FakeServer[] = [];

// Responses and live events arrive over real sockets, at moments that no act() call can enclose.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

/** Writes the session as redux-persist does, which serialises each field separately. */
function storeSession(services: FakeServices, session: AuthSession): Promise<void> {
  const fields = { current: JSON.stringify(session) };
  return services.secureStorage.setItem('persist:session', JSON.stringify(fields));
}

/**
 * Renders the whole app against a new in-memory server, and waits for its first screen.
 * By default the vendor is signed in and has an empty shop.
 */
export async function renderApp({
  services: serviceOverrides,
  setUpFaults,
  ...state
}: RenderOptions = {}): Promise<RenderedApp> {
  const server = await startFakeServer({
    vendor: buildVendor(),
    password: 'correct-password',
    sessionToken: randomUUID(),
    shop: buildShop(),
    products: [],
    stockChanges: [],
    orders: [],
    notices: [],
    threads: [],
    messages: [],
    reports: [buildReport()],
    // The server changes its records in place, and tests share theirs.
    ...structuredClone(state),
  });
  runningServers.push(server);
  setUpFaults?.(server.faults);

  const services = createFakeServices({ serverUrl: server.url, ...serviceOverrides });
  const { sessionToken: token, vendor } = server.state;
  if (token) {
    await storeSession(services, { token, vendor });
  }

  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return { server, services };
}
