import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

import { DEV_DATABASE_URL } from './config';

const MAINTENANCE_DATABASE = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Client) => Promise<Result>,
): Promise<Result> {
  const database = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await database.connect().catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const cause = error.message || error.code;
    throw new Error(
      `cannot connect to PostgreSQL at ${database.host}:${database.port} (${cause}): start it or set DATABASE_URL`,
    );
  });
  try {
    return await callback(database);
  } finally {
    await database.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async (database) => {
    const { rowCount } = await database.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      // Only template0 can be copied with an encoding other than the cluster's default.
      await database.query(
        `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), (database) =>
    database.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}

/** Creates an empty, uniquely named database beside the dev database and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `anjeer_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
