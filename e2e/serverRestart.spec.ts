import { type RunningServer, startServer } from '../dev/backend/server';
import { getButton, getText, openPlacedOrder, openTab, signIn } from './support/actions';
import { getServerSettings, getStackVariable } from './support/environment';
import { expect, test } from './support/fixtures';
import { startPreview } from './support/previewServer';

// The app talks to a second server on the same database, so stopping it disturbs no other test.
let server: RunningServer;

async function startAppServer(port?: number) {
  server = await startServer(getStackVariable('SERVER_BINARY'), getServerSettings(), port);
}

function restartAppServer() {
  return startAppServer(Number(new URL(server.url).port));
}

test.use({
  baseURL: async ({}, provide) => {
    await startAppServer();
    const preview = await startPreview(server.url);
    await provide(preview.url);
    await preview.stop();
    await server.stop();
  },
});

test.beforeEach(({ page }) => page.clock.install());

test('a change queued while the server is down arrives after its restart', async ({
  page,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop);
  await server.stop();
  await getButton(page, 'Confirm order').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();

  await restartAppServer();
  await page.clock.fastForward('00:05');

  await expect.poll(() => api.getOrder(order.id)).toMatchObject({ status: 'Confirmed' });
  await expect(getText(page, 'Offline')).toBeHidden();
});

test('an order placed while the server is down appears after its restart', async ({
  page,
  shop,
}) => {
  await signIn(page, shop.credentials);
  await openTab(page, 'Orders');
  await server.stop();
  await expect(getText(page, 'Offline')).toBeVisible();
  await shop.placeOrder(await shop.createProduct(), 2);

  await restartAppServer();
  await page.clock.fastForward('00:05');

  await expect(getButton(page, /Meera Nair/)).toBeVisible();
});
