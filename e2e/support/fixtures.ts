import { test as base } from '@playwright/test';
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
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getStackVariable('E2E_PREVIEW_URL')),

  database: ({}, provide) => withDatabase(getStackVariable('E2E_DATABASE_URL'), provide),

  credentials: ({}, provide) =>
    provide({ email: `vendor-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() }),

  api: async ({ credentials }, provide) => {
    const api = new ApiClient(getStackVariable('SERVER_URL'));
    await api.registerVendor(credentials);
    await provide(api);
  },

  shop: async ({ api, credentials, database }, provide) => {
    const { id } = await api.saveShop(DEMO_SHOP);
    await provide(new TestShop(id, credentials, api, database));
  },
});

export { expect } from '@playwright/test';
