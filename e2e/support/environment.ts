import path from 'node:path';

import type { ServerSettings } from '../../dev/backend/server';

type StackVariable =
  'E2E_DATABASE_URL' | 'E2E_DIRECTORY' | 'E2E_PREVIEW_URL' | 'SERVER_BINARY' | 'SERVER_URL';

/** Reads a value that the global set-up passed to the workers. */
export function getStackVariable(name: StackVariable): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set: run the tests with e2e/playwright.config.ts`);
  }
  return value;
}

export function getServerSettings(): ServerSettings {
  return {
    databaseUrl: getStackVariable('E2E_DATABASE_URL'),
    imageDirectory: path.join(getStackVariable('E2E_DIRECTORY'), 'images'),
  };
}
