import { getButton, getText, openTab, signIn } from './support/actions';
import { expect, test as base } from './support/fixtures';
import { SocketProxy } from './support/SocketProxy';

const test = base.extend<{ socketProxy: SocketProxy }>({
  socketProxy: async ({ page }, provide) => provide(await SocketProxy.attach(page)),
});

async function openEmptyOrders(page, shop) {
  await page.clock.install();
  await signIn(page, shop.credentials);
  await openTab(page, 'Orders');
  await expect(getText(page, 'No pending orders')).toBeVisible();
}

test('orders are polled while the socket is down', async ({ page, shop, socketProxy }) => {
  socketProxy.refuseNewSockets();
  await openEmptyOrders(page, shop);
  await shop.placeOrder(await shop.createProduct(), 2);

  await page.clock.fastForward('00:05');

  await expect(getButton(page, /Meera Nair/)).toBeVisible();
});

test('the heartbeat replaces a half-open socket and the app catches up', async ({
  page,
  shop,
  socketProxy,
}) => {
  await openEmptyOrders(page, shop);
  await socketProxy.waitForServerMessages(1);
  socketProxy.stallSockets();
  await shop.placeOrder(await shop.createProduct(), 2);

  await page.clock.runFor('00:20');

  await expect(getButton(page, /Meera Nair/)).toBeVisible();
});

test('a burst of 200 events causes only a few refetches of the list', async ({
  page,
  shop,
  database,
  socketProxy,
}) => {
  const almonds = await shop.createProduct();
  await openEmptyOrders(page, shop);
  await socketProxy.waitForServerMessages(1);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await database.query('BEGIN');
  for (let index = 0; index < 100; index += 1) {
    await shop.placeOrder(almonds, 1);
  }
  await database.query('COMMIT');

  // Each order sends an order event and a notice event.
  await socketProxy.waitForServerMessages(200);
  await expect(getButton(page, 'Pending 100')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('status=Pending')).length).toBeLessThan(10);
});
