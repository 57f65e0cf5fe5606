import type { Page } from '@playwright/test';

/** Lets matching requests reach the server, then fails them as if the connection had dropped. */
export async function dropResponses(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, async (route) => {
    await route.fetch();
    await route.abort();
  });
}
