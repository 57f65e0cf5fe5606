import { createTemporaryDatabase, dropDatabase } from '../backend/database';
import { runCargo } from '../backend/server';
import { runScript } from './runScript';

runScript(async () => {
  // #[sqlx::test] writes a bookkeeping schema to DATABASE_URL, so it must not get the dev database.
  const databaseUrl = await createTemporaryDatabase();
  try {
    await runCargo(['test', '--locked', ...process.argv.slice(2)], { DATABASE_URL: databaseUrl });
  } finally {
    await dropDatabase(databaseUrl);
  }
});
