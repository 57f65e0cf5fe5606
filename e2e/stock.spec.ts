import type { Page } from '@playwright/test';

import {
  fillFields,
  getButton,
  getField,
  getText,
  openProduct,
  openTab,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { dropResponses, restoreApi } from './support/network';

async function saveReceivedPacks(page: Page, packs: string) {
  await fillFields(page, { 'packs received': packs });
  await getButton(page, 'Save').click();
}

test('the stock history lists a sale and a delivery with their balances', async ({
  page,
  shop,
}) => {
  const almonds = await shop.createProduct({ stockPacks: 10 });
  await shop.placeOrder(almonds, 2, ['Confirmed']);
  await signIn(page, shop.credentials);
  await openProduct(page, almonds.name);

  await getButton(page, 'Adjust stock').click();
  await saveReceivedPacks(page, '24');
  await getButton(page, 'Stock history').click();

  await expect(getText(page, /^\d+ left$/)).toHaveText(['32 left', '8 left', '10 left']);
});

test('a typed stock figure does not overwrite a sale that was confirmed meanwhile', async ({
  page,
  shop,
  api,
}) => {
  const almonds = await shop.createProduct({ stockPacks: 10 });
  await signIn(page, shop.credentials);
  await openProduct(page, almonds.name);
  await fillFields(page, { 'Stock in packs': '15' });
  await shop.placeOrder(almonds, 2, ['Confirmed']);

  await getButton(page, 'Save product').click();

  await expect(page.getByRole('alert').filter({ hasText: /stock/i })).toContainText('8');
  await expect(getField(page, 'Stock in packs')).toHaveValue('15');
  expect(await api.getProduct(almonds.id)).toMatchObject({ stockPacks: 8 });
});

test('a low product with sales says how long its stock lasts', async ({ page, shop }) => {
  await shop.placeOrder(await shop.createProduct({ stockPacks: 33 }), 30, ['Confirmed']);
  await signIn(page, shop.credentials);

  await openTab(page, 'Products');

  await expect(getButton(page, /Roasted Almonds/)).toContainText('Lasts 3 days');
});

test('an adjustment corrected after a lost response says that the first was saved', async ({
  page,
  shop,
  api,
}) => {
  const almonds = await shop.createProduct({ stockPacks: 10 });
  await signIn(page, shop.credentials);
  await openProduct(page, almonds.name);
  await getButton(page, 'Adjust stock').click();
  await dropResponses(page, '**/stock-changes');
  await saveReceivedPacks(page, '24');
  await expect(getText(page, /This needs a connection/)).toBeVisible();
  await restoreApi(page);

  await saveReceivedPacks(page, '12');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/saved.*34/);
  expect(await api.getProduct(almonds.id)).toMatchObject({ stockPacks: 34 });
});
