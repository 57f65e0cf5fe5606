import {
  fillFields,
  getButton,
  getText,
  goBack,
  openNewestOrder,
  openPlacedOrder,
  openTab,
  recordPayment,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 9: a partial payment is accepted and an overpayment is refused', async ({
  page,
  shop,
  api,
}) => {
  const order = await openPlacedOrder(page, shop);

  await recordPayment(page, '1000.00');
  await recordPayment(page, '1500.00');

  await expect(getText(page, 'Only ₹1,400.00 is due on this order')).toBeVisible();
  await getButton(page, 'Close').click();
  await goBack(page);
  await expect(getButton(page, /Meera Nair/)).toContainText('Partial');
  await expect
    .poll(() => api.getOrder(order.id))
    .toMatchObject({
      paymentState: 'Partial',
      payments: [{ amountMinor: 1000_00, method: 'cashOnDelivery' }],
    });
});

test('a storefront payment updates the listed order live', async ({ page, shop }) => {
  const order = await shop.placeOrder(await shop.createProduct(), 2);
  await signIn(page, shop.credentials);
  await openTab(page, 'Orders');
  await expect(getText(page, 'Unpaid')).toBeVisible();

  await shop.payOrder(order);

  await expect(getText(page, 'Paid')).toBeVisible();
});

test('a mistyped payment is voided and recorded again', async ({ page, shop, api }) => {
  const order = await openPlacedOrder(page, shop);
  await recordPayment(page, '240');

  await getButton(page, 'Void').click();
  await fillFields(page, { Reason: 'Missed a zero' });
  await getButton(page, 'Void payment').click();
  await recordPayment(page, '2400');

  await expect
    .poll(() => api.getOrder(order.id))
    .toMatchObject({
      paymentState: 'Paid',
      payments: [{ amountMinor: 240_00, voidReason: 'Missed a zero' }, { amountMinor: 2400_00 }],
    });
});

test('a cancelled prepaid order shows a refund due until it is marked refunded', async ({
  page,
  shop,
}) => {
  await shop.payOrder(await shop.placeOrder(await shop.createProduct(), 2));
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Customer asked').click();
  await getButton(page, 'Cancel order').click();
  await expect(getText(page, 'Refund due')).toBeVisible();

  await getButton(page, 'Mark refunded').click();
  await getButton(page, 'Yes, it’s refunded').click();

  await expect(getText(page, 'Nothing to refund')).toBeVisible();
});
