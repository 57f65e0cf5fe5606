import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Client } from 'pg';

import { createTemporaryDatabase, dropDatabase, withDatabase } from './database';
import { type RunningServer, startServer } from './server';

/** Runs `callback` against a server with an empty database, and removes both afterwards. */
export async function withTemporaryServer(
  binaryPath: string,
  callback: (server: RunningServer, database: Client) => Promise<void>,
): Promise<void> {
  const databaseUrl = await createTemporaryDatabase();
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'anjeer-images-'));
  const server = await startServer(binaryPath, { databaseUrl, imageDirectory });
  try {
    await withDatabase(databaseUrl, (database) => callback(server, database));
  } finally {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(imageDirectory, { recursive: true });
  }
}
