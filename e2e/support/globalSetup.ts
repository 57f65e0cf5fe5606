import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, type InlineConfig, preview } from 'vite';

import { ROOT_DIRECTORY } from '../../dev/backend/config';
import { createTemporaryDatabase, dropDatabase } from '../../dev/backend/database';
import { startMailSink } from '../../dev/backend/mailSink';
import { prepareServerBinary, startServer } from '../../dev/backend/server';
import { storeMail } from './mail';

/** Starts the server, a mail sink and the built preview on free ports and a temporary database. */
export default async function startStack(): Promise<() => Promise<void>> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'anjeer-e2e-'));
  const viteConfig: InlineConfig = {
    root: path.join(ROOT_DIRECTORY, 'dev/preview'),
    logLevel: 'error',
    build: { outDir: path.join(temporaryDirectory, 'preview') },
    preview: { host: '127.0.0.1', port: 0 },
  };
  const [binaryPath] = await Promise.all([prepareServerBinary(), build(viteConfig)]);

  const databaseUrl = await createTemporaryDatabase();
  const imageDirectory = path.join(temporaryDirectory, 'images');
  const mailSink = await startMailSink(storeMail);
  const server = await startServer(binaryPath, {
    databaseUrl,
    imageDirectory,
    smtpUrl: mailSink.url,
  });
  process.env.E2E_DIRECTORY = temporaryDirectory;
  process.env.E2E_DATABASE_URL = databaseUrl;
  process.env.SERVER_URL = server.url;

  // The proxy would log an error for each socket that a closing page resets.
  const previewServer = await preview({ ...viteConfig, logLevel: 'silent' });
  const { port } = previewServer.httpServer.address() as AddressInfo;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;

  return async () => {
    await previewServer.close();
    await server.stop();
    await mailSink.stop();
    await dropDatabase(databaseUrl);
    await rm(temporaryDirectory, { recursive: true });
  };
}
