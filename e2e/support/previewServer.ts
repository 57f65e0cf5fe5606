import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build, type InlineConfig, preview } from 'vite';

import { ROOT_DIRECTORY } from '../../dev/backend/config';
import type { RunningServer } from '../../dev/backend/server';
import { getStackVariable } from './environment';

function getViteConfig(): InlineConfig {
  return {
    root: path.join(ROOT_DIRECTORY, 'dev/preview'),
    mode: process.env.NODE_ENV,
    // A failed build still throws. The proxy would log each socket that a closing page resets.
    logLevel: 'silent',
    build: {
      outDir: path.join(getStackVariable('E2E_DIRECTORY'), 'preview'),
      // In development, React Navigation warns about minified component names.
      minify: process.env.NODE_ENV !== 'development',
    },
  };
}

export async function buildPreview(): Promise<void> {
  await build(getViteConfig());
}

/** Serves the built preview on a free port, with its API requests proxied to `serverUrl`. */
export async function startPreview(serverUrl: string): Promise<RunningServer> {
  const previewServer = await preview({
    ...getViteConfig(),
    server: { proxy: { '/api/': { target: serverUrl } } },
    preview: { host: '127.0.0.1', port: 0 },
  });
  const { port } = previewServer.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => previewServer.close() };
}
