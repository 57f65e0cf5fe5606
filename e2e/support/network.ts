import type { Page } from '@playwright/test';

/** Lets matching requests reach the server, then fails them as if the connection had dropped. */
export async function dropResponses(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

export const API_URL_PATTERN = '**/api/**';

/** Unlike `setOffline`, lets the page itself load, as an installed app does without a network. */
export async function blockApi(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort());
}

export async function restoreApi(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
