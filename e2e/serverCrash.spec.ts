import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Order } from '@/api/generated';

import { ApiClient } from '../dev/backend/apiClient';
import { SERVER_DIRECTORY } from '../dev/backend/config';
import { createTemporaryDatabase, dropDatabase, withDatabase } from '../dev/backend/database';
import { type RunningServer, startServer } from '../dev/backend/server';
import { getServerSettings, getStackVariable } from './support/environment';
import { expect, test } from './support/fixtures';

const INVARIANTS_PATH = path.join(SERVER_DIRECTORY, 'tests/api/support/invariants.sql');
const ORDER_COUNT = 40;
const WRITES_BEFORE_KILL = 60;

// The invariants cover a whole database, so this test has one of its own.
let databaseUrl: string;
let server: RunningServer;

async function startOwnServer(port?: number) {
  const settings = { ...getServerSettings(), databaseUrl, imageDirectory: test.info().outputDir };
  server = await startServer(getStackVariable('SERVER_BINARY'), settings, port);
}

test.use({
  database: ({}, provide) => withDatabase(databaseUrl, provide),
  api: async ({ credentials }, provide) => {
    const api = new ApiClient(server.url);
    await api.registerVendor(credentials);
    await provide(api);
  },
});

test.beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  await startOwnServer();
});

test.afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

/** Writes to all orders at once, kills the server midway, and returns the responses received. */
async function writeUntilKilled(api: ApiClient, orderIds: string[]) {
  const responses: Order[] = [];
  function recordResponse(order: Order) {
    if (responses.push(order) === WRITES_BEFORE_KILL) {
      process.kill(server.pid, 'SIGKILL');
    }
  }
  await Promise.allSettled(
    orderIds.map(async (id) => {
      recordResponse(await api.updateOrderStatus(id, { status: 'Confirmed' }));
      recordResponse(await api.createPayment(id, { amountMinor: 100_00, method: 'card' }));
      recordResponse(
        await api.updateOrderStatus(id, { status: 'Cancelled', cancelReason: 'Ordered twice' }),
      );
    }),
  );
  return responses;
}

test('killing the server during writes loses nothing acknowledged and breaks no invariant', async ({
  shop,
  api,
  database,
}) => {
  const almonds = await shop.createProduct({ stockPacks: ORDER_COUNT, lowStockThreshold: 20 });
  const orderIds: string[] = [];
  while (orderIds.length < ORDER_COUNT) {
    orderIds.push((await shop.placeOrder(almonds, 1)).id);
  }

  const responses = await writeUntilKilled(api, orderIds);
  await server.stop();
  await startOwnServer(Number(new URL(server.url).port));

  expect(responses.length).toBeGreaterThanOrEqual(WRITES_BEFORE_KILL);
  for (const { id, history, payments } of responses) {
    expect(await api.getOrder(id)).toMatchObject({
      history: expect.arrayContaining(history),
      payments: expect.arrayContaining(payments),
    });
  }
  const { rows: violations } = await database.query(await readFile(INVARIANTS_PATH, 'utf8'));
  expect(violations).toEqual([]);
});
