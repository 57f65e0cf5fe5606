import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import type { Credentials } from '@/api/generated';

import { ROOT_DIRECTORY } from '../../dev/backend/config';
import { DEMO_CREDENTIALS } from '../../dev/demo/shop';
import { signIn } from '../support/actions';
import { test } from '../support/fixtures';
import { collectConsoleProblems } from './consoleProblems';

export function getSkeleton(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading' });
}

export async function waitForContent(page: Page): Promise<void> {
  await expect(getSkeleton(page)).toHaveCount(0);
}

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
    const consoleProblems = collectConsoleProblems(page);
    await openScreen(page, credentials);

    const fileName = `${name}.${project.name}.png`;
    await takeStableScreenshot(page, path.join(ROOT_DIRECTORY, 'screenshots', fileName));
    expect(consoleProblems).toEqual([]);
  });
}

/** Starts on a seeded shop's Dashboard. Captures share that shop, so they must not change it. */
export function captureDemoScreen(
  name: string,
  openScreen: (page: Page) => Promise<void>,
  credentials: Credentials = DEMO_CREDENTIALS,
): void {
  captureScreen(name, async (page) => {
    await signIn(page, credentials);
    await openScreen(page);
    await waitForContent(page);
  });
}
