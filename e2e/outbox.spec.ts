import {
  deliverOrder,
  dispatchOrder,
  getButton,
  getText,
  goBack,
  openNewestOrder,
  openOrder,
  openOrders,
  recordPayment,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { dropResponses } from './support/network';

test('a payment whose response is lost is recorded once after a restart', async ({
  page,
  shop,
  api,
}) => {
  const order = await shop.placeOrder(await shop.createProduct(), 2);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');
  await dropResponses(page, '**/orders/*/payments');
  await Promise.all([page.waitForEvent('requestfailed'), recordPayment(page, '1000')]);
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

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
  const order = await shop.placeOrder(await shop.createProduct(), 2);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');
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
