import { rm } from 'node:fs/promises';

import { DEV_DATABASE_URL, DEV_IMAGE_DIRECTORY } from '../backend/config';
import { createDatabaseIfMissing, dropDatabase } from '../backend/database';
import { prepareServerBinary } from '../backend/server';
import { prepareDevDatabase } from './prepareDevDatabase';
import { runScript } from './runScript';

runScript(async () => {
  await dropDatabase(DEV_DATABASE_URL);
  await rm(DEV_IMAGE_DIRECTORY, { recursive: true, force: true });
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  await prepareDevDatabase(await prepareServerBinary());
  console.log('The dev database now holds only the demo shop.');
});
