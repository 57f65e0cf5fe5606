import type { Page } from '@playwright/test';

import { getButton, openTab } from './actions';

export async function openNewOrder(page: Page): Promise<void> {
  await openTab(page, 'Orders');
  await getButton(page, 'New order').click();
}

/** Leaves the product picker open. */
export async function pickProducts(page: Page, names: string[]): Promise<void> {
  await getButton(page, 'Add products').click();
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
}
