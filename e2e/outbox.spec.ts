import {
  deliverOrder,
  dispatchOrder,
  getButton,
  getText,
  goBack,
  killApp,
  openNewestOrder,
  openOrder,
  openOrders,
  openPlacedOrder,
  recordPayment,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { dropResponses, restoreApi } from './support/network';

test('a payment whose response is lost is recorded once after a restart', async ({
  page,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop);
  await dropResponses(page, '**/orders/*/payments');
  await Promise.all([page.waitForEvent('requestfailed'), recordPayment(page, '1000')]);
  await killApp(page);
  await restoreApi(page);

  await Promise.all([page.waitForResponse('**/orders/*/payments'), page.goto('/')]);

  expect(await api.getOrder(order.id)).toMatchObject({ payments: [{ amountMinor: 1000_00 }] });
});

test('a queued confirmation that lacks stock does not block another order’s payment', async ({
  page,
  context,
  shop,
  api,
}) => {
  const almonds = await shop.createProduct({ stockPacks: 3 });
  const paidOrder = await shop.placeOrder(almonds, 1);
  const shortOrder = await shop.placeOrder(almonds, 4);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');
  await context.setOffline(true);
  await getButton(page, 'Confirm order').click();
  await goBack(page);
  await openOrder(page, paidOrder.orderNo);
  await recordPayment(page, '1200');
  await goBack(page);
  await openOrders(page, 'Confirmed');
  await openOrder(page, shortOrder.orderNo);

  await context.setOffline(false);

  await expect(getText(page, 'Not enough stock for Roasted Almonds')).toBeVisible();
  await expect.poll(() => api.getOrder(paidOrder.id)).toMatchObject({ paymentState: 'Paid' });
});

test('queued transitions skip those that another phone has made', async ({
  page,
  context,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop);
  await context.setOffline(true);
  await getButton(page, 'Confirm order').click();
  await dispatchOrder(page);
  await deliverOrder(page);
  await api.updateOrderStatus(order.id, { status: 'Confirmed' });
  await api.updateOrderStatus(order.id, { status: 'Dispatched' });

  await context.setOffline(false);

  await expect.poll(() => api.getOrder(order.id)).toMatchObject({ status: 'Delivered' });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a confirmation whose response is lost subtracts stock once', async ({ page, shop, api }) => {
  const almonds = await shop.createProduct({ stockPacks: 10 });
  await shop.placeOrder(almonds, 2);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');
  await dropResponses(page, '**/orders/*/status');
  await Promise.all([page.waitForEvent('requestfailed'), getButton(page, 'Confirm order').click()]);

  await Promise.all([page.waitForResponse('**/orders/*/status'), restoreApi(page)]);

  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await api.getProduct(almonds.id)).toMatchObject({ stockPacks: 8 });
});

test('a queued dispatch is rejected when another phone has cancelled the order', async ({
  page,
  context,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop, ['Confirmed']);
  await context.setOffline(true);
  await dispatchOrder(page);
  await api.updateOrderStatus(order.id, { status: 'Cancelled', cancelReason: 'Ordered twice' });

  await context.setOffline(false);

  await expect(page.getByRole('alert').filter({ hasText: /cancelled/i })).toBeVisible();
  await expect(getText(page, 'Ordered twice')).toBeVisible();
});

test('a queued payment is rejected when another phone has collected part of it', async ({
  page,
  context,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop);
  await context.setOffline(true);
  await recordPayment(page, '2400');
  await api.createPayment(order.id, { amountMinor: 1000_00, method: 'wallet' });

  await context.setOffline(false);

  await expect(getText(page, /wasn’t recorded\. Only ₹1,400\.00 is due/)).toBeVisible();
  await expect(getText(page, '₹1,000.00 paid')).toBeVisible();
});

test('a rejected payment does not drop the delivery queued after it', async ({
  page,
  context,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop, ['Confirmed', 'Dispatched']);
  await context.setOffline(true);
  await recordPayment(page, '2400');
  await deliverOrder(page);
  await shop.payOrder(order);

  await context.setOffline(false);

  await expect(getText(page, /This order is already paid in full/)).toBeVisible();
  await expect.poll(() => api.getOrder(order.id)).toMatchObject({ status: 'Delivered' });
});
