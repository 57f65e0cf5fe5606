import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from '../../dev/backend/database';
import { startMailSink } from '../../dev/backend/mailSink';
import { prepareServerBinary, startServer } from '../../dev/backend/server';
import { getServerSettings, getStackVariable } from './environment';
import { storeMail } from './mail';
import { buildPreview, startPreview } from './previewServer';

/** Starts the server, a mail sink and the built preview on free ports and a temporary database. */
export default async function startStack(): Promise<() => Promise<void>> {
  process.env.E2E_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'anjeer-e2e-'));
  const [binaryPath] = await Promise.all([prepareServerBinary(), buildPreview()]);
  process.env.SERVER_BINARY = binaryPath;
  process.env.E2E_DATABASE_URL = await createTemporaryDatabase();

  const mailSink = await startMailSink(storeMail);
  const server = await startServer(binaryPath, { ...getServerSettings(), smtpUrl: mailSink.url });
  const preview = await startPreview(server.url);
  process.env.SERVER_URL = server.url;
  process.env.E2E_PREVIEW_URL = preview.url;

  return async () => {
    await preview.stop();
    await server.stop();
    await mailSink.stop();
    await dropDatabase(getStackVariable('E2E_DATABASE_URL'));
    await rm(getStackVariable('E2E_DIRECTORY'), { recursive: true });
  };
}
