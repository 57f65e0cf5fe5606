import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Client } from 'pg';

import { ApiClient } from '../backend/apiClient';
import { SERVER_DIRECTORY } from '../backend/config';
import { runCommand } from '../backend/runCommand';
import { prepareServerBinary } from '../backend/server';
import { withTemporaryServer } from '../backend/temporaryServer';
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
  await withTemporaryServer(await prepareServerBinary(), async (server, database) => {
    const env = await prepareShop(server.url, database);
    const args = [
      `--config-file=${path.join(__dirname, 'schemathesis.toml')}`,
      'run',
      path.join(SERVER_DIRECTORY, 'openapi.json'),
      `--url=${server.url}`,
      `--checks=${CHECKS.join(',')}`,
      ...process.argv.slice(2),
    ];
    // Schemathesis writes its caches to the working directory.
    await runCommand('schemathesis', args, { cwd: tmpdir(), env });
  });
});
