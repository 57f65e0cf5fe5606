import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import type { Credentials } from '@/api/generated';

import { ROOT_DIRECTORY } from '../../dev/backend/config';
import { DEMO_CREDENTIALS } from '../../dev/demo/shop';
import { signIn } from '../support/actions';
import { test } from '../support/fixtures';

/** Animations run in JavaScript, where Playwright cannot skip them, so wait for equal frames. */
async function takeStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousFrame = await page.screenshot();
  await expect
    .poll(async () => {
      const frame = await page.screenshot({ path: filePath });
      const isStable = frame.equals(previousFrame);
      previousFrame = frame;
      return isStable;
    })
    .toBe(true);
}

/** Saves `screenshots/<name>.<variant>.png`. `credentials` are not registered yet. */
export function captureScreen(
  name: string,
  openScreen: (page: Page, credentials: Credentials) => Promise<void>,
): void {
  test(name, async ({ page, credentials }, { project }) => {
    await openScreen(page, credentials);

    const fileName = `${name}.${project.name}.png`;
    await takeStableScreenshot(page, path.join(ROOT_DIRECTORY, 'screenshots', fileName));
  });
}

/** Starts on the demo shop's Dashboard. Captures share that shop, so they must not change it. */
export function captureDemoScreen(name: string, openScreen: (page: Page) => Promise<void>): void {
  captureScreen(name, async (page) => {
    await signIn(page, DEMO_CREDENTIALS);
    await openScreen(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  });
}
