import {
  dispatchOrder,
  getButton,
  getText,
  goBack,
  openNewestOrder,
  openPlacedOrder,
  openTab,
  signIn,
  waitForStoredText,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { API_URL_PATTERN, blockApi } from './support/network';

const EXPECTED_CACHE_KEYS = [
  'shop',
  'dashboard',
  'orders:Pending',
  'orders:Delivered',
  'products',
  'threads:Open',
  'notices',
  'payments',
];

test('acceptance 12: a dispatch made offline reaches the server on reconnect', async ({
  page,
  context,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop, ['Confirmed']);
  await context.setOffline(true);
  await dispatchOrder(page);
  await expect(getText(page, 'Offline · 1 change will be sent when you reconnect')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => api.getOrder(order.id)).toMatchObject({ status: 'Dispatched' });
  await expect(getText(page, 'Offline')).toBeHidden();
});

test('a queued transition moves the order to its new tab, marked as waiting', async ({
  page,
  context,
  shop,
}) => {
  await openPlacedOrder(page, shop);
  await context.setOffline(true);

  await getButton(page, 'Confirm order').click();

  await goBack(page);
  await expect(getButton(page, 'Pending 0')).toBeVisible();
  await getButton(page, 'Confirmed 1').click();
  await expect(getButton(page, /Meera Nair/)).toContainText('Waiting to send');
});

test('a server that does not answer counts as offline', async ({ page, shop }) => {
  await shop.placeOrder(await shop.createProduct(), 2);
  await page.clock.install();
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');
  await page.route(API_URL_PATTERN, () => undefined);
  await Promise.all([page.waitForRequest('**/status'), getButton(page, 'Confirm order').click()]);

  await page.clock.fastForward('00:10');

  await expect(getText(page, 'Offline · 1 change will be sent when you reconnect')).toBeVisible();
});

test.describe('after a cold start without a network', () => {
  test.beforeEach(async ({ page, shop }) => {
    const almonds = await shop.createProduct();
    await shop.placeDeliveredOrder(almonds, 2);
    await shop.payOrder(await shop.placeOrder(almonds, 1));
    await shop.askQuestion('Are the dates pitted?');
    await signIn(page, shop.credentials);
    for (const key of EXPECTED_CACHE_KEYS) {
      await waitForStoredText(page, `cache:${key}`);
    }
    await blockApi(page);
    await page.reload();
    await expect(getText(page, 'Offline')).toBeVisible();
  });

  for (const [tab, expectedText] of [
    ['Dashboard', '1 order delivered'],
    ['Orders', '₹1,200.00'],
    ['Products', '8 in stock'],
    ['Inquiries', 'Are the dates pitted?'],
  ] as const) {
    test(`${tab} shows its cached data`, async ({ page }) => {
      await openTab(page, tab);

      await expect(getText(page, expectedText)).toBeVisible();
    });
  }

  test('Notifications shows its cached data', async ({ page }) => {
    await getButton(page, /^Notifications/).click();

    await expect(getText(page, 'New order #1001')).toBeVisible();
  });

  test('Payments shows its cached data', async ({ page }) => {
    await getButton(page, /Payments/).click();

    await expect(getButton(page, /#1002/)).toBeVisible();
  });

  test('a listed order that was never opened shows in full', async ({ page }) => {
    await openNewestOrder(page, 'Delivered');

    await expect(getText(page, '500 g · 2 × ₹1,200.00')).toBeVisible();
  });
});
