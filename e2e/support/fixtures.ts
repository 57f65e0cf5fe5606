import { expect, test as base } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Client } from 'pg';

import type { Credentials } from '@/api/generated';

import { ApiClient } from '../../dev/backend/apiClient';
import { withDatabase } from '../../dev/backend/database';
import { DEMO_SHOP } from '../../dev/demo/shop';
import { getStackVariable } from './environment';
import { TestShop } from './TestShop';

interface Fixtures {
  database: Client;
  /** Unique to the test, and registered only if the test uses `api` or `shop`. */
  credentials: Credentials;
  api: ApiClient;
  shop: TestShop;
  otherShop: TestShop;
}

function createCredentials(): Credentials {
  return { email: `vendor-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

async function registerVendor(credentials: Credentials): Promise<ApiClient> {
  const api = new ApiClient(getStackVariable('SERVER_URL'));
  await api.registerVendor(credentials);
  return api;
}

async function createShop({
  api,
  credentials,
  database,
}: Pick<Fixtures, 'api' | 'credentials' | 'database'>): Promise<TestShop> {
  const { id } = await api.saveShop(DEMO_SHOP);
  return new TestShop(id, credentials, api, database);
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getStackVariable('E2E_PREVIEW_URL')),

  page: async ({ page }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  database: ({}, provide) => withDatabase(getStackVariable('E2E_DATABASE_URL'), provide),

  credentials: ({}, provide) => provide(createCredentials()),

  api: async ({ credentials }, provide) => provide(await registerVendor(credentials)),

  shop: async ({ api, credentials, database }, provide) =>
    provide(await createShop({ api, credentials, database })),

  otherShop: async ({ database }, provide) => {
    const credentials = createCredentials();
    await provide(
      await createShop({ api: await registerVendor(credentials), credentials, database }),
    );
  },
});

export { expect };
