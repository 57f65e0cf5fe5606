import { defineConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

import { ROOT_DIRECTORY } from '../dev/backend/config';

// Workers inherit this, and concurrent runs do not clear each other's output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: path.join(__dirname, 'support/globalSetup.ts'),
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Sized for a machine with two cores.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
  },
});
