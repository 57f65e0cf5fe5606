import {
  deliverOrder,
  dispatchOrder,
  getButton,
  getText,
  goBack,
  killApp,
  openNewestOrder,
  readStoredData,
  recordPayment,
  signIn,
  signOut,
  submitSignIn,
  waitForStoredText,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { blockApi, restoreApi } from './support/network';

const SENT_ORDER = {
  history: [
    { status: 'Pending' },
    { status: 'Confirmed' },
    { status: 'Dispatched' },
    { status: 'Delivered' },
  ],
  payments: [{ amountMinor: 1000_00 }],
};

test.beforeEach('queue a payment and three transitions', async ({ page, shop }) => {
  await shop.placeOrder(await shop.createProduct({ stockPacks: 10 }), 2);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');
  await waitForStoredText(page, 'Meera Nair');
  await blockApi(page);
  await getButton(page, 'Confirm order').click();
  await recordPayment(page, '1000');
  await dispatchOrder(page);
  await deliverOrder(page);
  await expect(getText(page, /^Offline · 4 changes/)).toBeVisible();
});

test('queued changes still show after a restart without a network', async ({ page }) => {
  await page.reload();

  await openNewestOrder(page, 'Delivered');
  await expect(getText(page, '₹1,400.00 due')).toBeVisible();
});

test('queued changes take effect once and in order after the app is killed', async ({
  page,
  api,
}) => {
  await killApp(page);
  await restoreApi(page);

  await page.goto('/');

  await expect.poll(() => api.listOrders()).toMatchObject({ items: [SENT_ORDER] });
  expect(await api.listProducts()).toMatchObject({ items: [{ stockPacks: 8 }] });
});

test('queued changes outlive an expired session', async ({ page, shop, api }) => {
  await killApp(page);
  await shop.revokeSessions();
  await api.logIn(shop.credentials);
  await restoreApi(page);

  await signIn(page, shop.credentials);

  await expect.poll(() => api.listOrders()).toMatchObject({ items: [SENT_ORDER] });
});

test.describe('when another vendor signs in on the same phone', () => {
  test.beforeEach(async ({ page, otherShop }) => {
    await goBack(page);
    await signOut(page);
    await restoreApi(page);
    await submitSignIn(page, otherShop.credentials);
    await expect(getText(page, 'Add your first product')).toBeVisible();
  });

  test('the first vendor’s cache is gone', async ({ page }) => {
    expect(await readStoredData(page)).not.toMatch(/Meera Nair|Roasted Almonds/);
  });

  test('the queued changes wait for the first vendor', async ({ page, shop, api }) => {
    await signOut(page);
    expect(await api.listOrders()).toMatchObject({ items: [{ status: 'Pending' }] });

    await submitSignIn(page, shop.credentials);

    await expect.poll(() => api.listOrders()).toMatchObject({ items: [SENT_ORDER] });
  });
});
