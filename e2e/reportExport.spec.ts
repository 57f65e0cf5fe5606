import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { CUSTOMERS } from '../dev/demo/customers';
import { insertOrder } from '../dev/storefront/contract';
import { getButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

async function downloadExport(page: Page, optionName: RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page.getByRole('dialog'), optionName).click();
  return readFile(await (await download).path(), 'utf8');
}

test.beforeEach(async ({ page, shop, api, database }) => {
  const product = await shop.createProduct({ name: 'بادام, 1 kg' });
  const order = await insertOrder(database, {
    shopId: shop.id,
    customer: { ...CUSTOMERS.meera, name: '=1+1' },
    items: [{ productId: product.id, qty: 2 }],
  });
  for (const status of ['Confirmed', 'Dispatched', 'Delivered'] as const) {
    await api.updateOrderStatus(order.id, { status });
  }
  await shop.payOrder(order, 1000_50);
  await signIn(page, shop.credentials);
  await getButton(page, /View reports/).click();
  await getButton(page, 'Export').click();
});

test('the file starts with the byte order mark that Excel needs', async ({ page }) => {
  const csv = await downloadExport(page, /^Delivered orders/);

  expect(csv).toMatch(/^\ufeffOrder,/);
});

test('a formula and an Urdu name with a comma are each one text cell', async ({ page }) => {
  const csv = await downloadExport(page, /^Delivered orders/);

  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Customer: "'=1+1", Items: '2 × بادام, 1 kg', Total: '2400.00' },
  ]);
});

test('the payments file lists amounts as plain decimals', async ({ page }) => {
  const csv = await downloadExport(page, /^Payments/);

  expect(parse(csv, { bom: true, columns: true })).toMatchObject([{ Amount: '1000.50' }]);
});
