import type { Page } from '@playwright/test';

import { fillFields, getButton, openPlacedOrder, openThread, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { openNewOrder, pickProducts } from './support/newOrderActions';

const TAP_INTERVAL_MS = 200;
const FRAME_MS = 16;

/** Taps a button and then the one that replaces it, on a paused clock, and waits out the lock. */
async function tapInQuickSuccession(page: Page, firstName: string, secondName: string) {
  const secondButton = getButton(page, secondName);
  await getButton(page, firstName).tap({ trial: true });
  await page.clock.pauseAt(Date.now() + 5_000);

  await getButton(page, firstName).tap();
  await page.clock.runFor(TAP_INTERVAL_MS);
  // A server response reaches the screen only with an animation frame.
  await expect(async () => {
    await page.clock.runFor(FRAME_MS);
    expect(await secondButton.isVisible()).toBe(true);
  }).toPass();
  await secondButton.tap({ force: true });

  await page.clock.resume();
  await secondButton.tap({ trial: true });
}

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Confirm order does not open the Dispatch sheet', async ({ page, shop }) => {
  await openPlacedOrder(page, shop);

  await tapInQuickSuccession(page, 'Confirm order', 'Dispatch order');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap on Mark delivered leaves the order Dispatched', async ({ page, shop, api }) => {
  const order = await openPlacedOrder(page, shop, ['Confirmed', 'Dispatched']);

  await tapInQuickSuccession(page, 'Mark delivered', 'Yes, it’s delivered');

  expect(await api.getOrder(order.id)).toMatchObject({ status: 'Dispatched' });
});

test('a double tap on Place order leaves the order Pending', async ({ page, shop, api }) => {
  const almonds = await shop.createProduct();
  await signIn(page, shop.credentials);
  await openNewOrder(page);
  await fillFields(page, {
    'Customer name': 'Imran',
    Phone: '9000000117',
    'Delivery address': 'Ulsoor',
  });
  await pickProducts(page, [almonds.name]);
  await getButton(page, 'Done').click();

  await tapInQuickSuccession(page, 'Place order', 'Confirm order');

  expect(await api.listOrders()).toMatchObject({ items: [{ status: 'Pending' }] });
});

test('a double tap on Resolve leaves the thread Resolved', async ({ page, shop, api }) => {
  const threadId = await shop.askQuestion('Are the dates pitted?');
  await signIn(page, shop.credentials);
  await openThread(page, 'Meera Nair');

  await tapInQuickSuccession(page, 'Resolve', 'Reopen');

  expect(await api.getThread(threadId)).toMatchObject({ status: 'Resolved' });
});
