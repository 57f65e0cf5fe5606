import { DEV_DATABASE_URL, DEV_IMAGE_DIRECTORY } from '../backend/config';
import { withDatabase } from '../backend/database';
import { type ServerSettings, startServer } from '../backend/server';
import { findDemoShopId, seedDemoShop } from '../demo/seed';

export const DEV_SERVER_SETTINGS: ServerSettings = {
  databaseUrl: DEV_DATABASE_URL,
  imageDirectory: DEV_IMAGE_DIRECTORY,
};

/** Migrates the dev database, and seeds the demo shop unless it exists. */
export async function prepareDevDatabase(binaryPath: string): Promise<void> {
  const server = await startServer(binaryPath, DEV_SERVER_SETTINGS);
  try {
    await withDatabase(DEV_DATABASE_URL, async (database) => {
      if (!(await findDemoShopId(database))) {
        console.log('Seeding the demo shop...');
        await seedDemoShop(server.url, database);
      }
    });
  } finally {
    await server.stop();
  }
}
