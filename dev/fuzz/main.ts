import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Client } from 'pg';

import { ApiClient } from '../backend/apiClient';
import { SERVER_DIRECTORY } from '../backend/config';
import { createTemporaryDatabase, dropDatabase, withDatabase } from '../backend/database';
import { runCommand } from '../backend/runCommand';
import { prepareServerBinary, startServer } from '../backend/server';
import { seedDemoShop } from '../demo/seed';
import { DEMO_CREDENTIALS } from '../demo/shop';
import { runScript } from '../scripts/runScript';

const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];

/** Seeds the demo shop and returns the variables that schemathesis.toml reads. */
async function prepareShop(serverUrl: string, database: Client): Promise<Record<string, string>> {
  await seedDemoShop(serverUrl, database);
  const { token } = await new ApiClient(serverUrl).logIn(DEMO_CREDENTIALS);
  const { rows } = await database.query<Record<string, string>>(
    `SELECT orders.id AS "ORDER_ID",
       orders.items -> 0 ->> 'productId' AS "PRODUCT_ID",
       payments.id AS "PAYMENT_ID",
       inquiry_threads.id AS "THREAD_ID"
     FROM orders
     JOIN payments ON payments.order_id = orders.id
     JOIN inquiry_threads ON inquiry_threads.order_id = orders.id
     WHERE orders.status = 'Pending'`,
  );
  return { ...rows[0], TOKEN: token };
}

runScript(async () => {
  const binaryPath = await prepareServerBinary();
  const databaseUrl = await createTemporaryDatabase();
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'anjeer-fuzz-'));
  const server = await startServer(binaryPath, { databaseUrl, imageDirectory: temporaryDirectory });
  try {
    const env = await withDatabase(databaseUrl, (database) => prepareShop(server.url, database));
    const args = [
      `--config-file=${path.join(__dirname, 'schemathesis.toml')}`,
      'run',
      path.join(SERVER_DIRECTORY, 'openapi.json'),
      `--url=${server.url}`,
      `--checks=${CHECKS.join(',')}`,
      ...process.argv.slice(2),
    ];
    await runCommand('schemathesis', args, { cwd: temporaryDirectory, env });
  } finally {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(temporaryDirectory, { recursive: true });
  }
});
