import { defineConfig } from '@playwright/test';
import path from 'node:path';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.capture.ts',
  globalSetup: [
    path.join(__dirname, '../support/globalSetup.ts'),
    path.join(__dirname, 'seedSetup.ts'),
  ],
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: { width: 320, height: 640 } } },
  ],
});
