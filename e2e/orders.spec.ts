import {
  deliverOrder,
  dispatchOrder,
  fillFields,
  getButton,
  getText,
  goBack,
  openNewestOrder,
  openPlacedOrder,
  openTab,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 4: an order inserted into the database appears live', async ({
  page,
  shop,
  database,
}) => {
  const almonds = await shop.createProduct();
  await signIn(page, shop.credentials);
  await openTab(page, 'Orders');
  await expect(getButton(page, 'Pending 0')).toBeVisible();

  await database.query(
    `INSERT INTO orders (
       shop_id, customer_name, customer_phone, delivery_address, note, delivery_fee_minor, items
     )
     VALUES ($1, 'Meera Nair', '+91 90000 00142', '14 Lake View Road', NULL, 0, $2)`,
    [shop.id, JSON.stringify([{ productId: almonds.id, qty: 2 }])],
  );

  await expect(getButton(page, /Meera Nair.*₹2,400\.00/)).toBeVisible({ timeout: 5_000 });
  await expect(getButton(page, 'Pending 1')).toBeVisible();
  await expect(getText(page, /^New order #1001/)).toBeVisible();
});

test('acceptance 5: confirming subtracts stock and adds a time to the timeline', async ({
  page,
  shop,
}) => {
  await shop.placeOrder(await shop.createProduct({ stockPacks: 10 }), 2);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');

  await getButton(page, 'Confirm order').click();

  await expect(page.getByRole('listitem').filter({ hasText: 'Confirmed' })).toHaveText(/\d:\d\d/);
  await goBack(page);
  await openTab(page, 'Products');
  await expect(getText(page, '8 in stock')).toBeVisible();
});

test('acceptance 6: reaching the threshold lists the product as low, with one notice', async ({
  page,
  shop,
  api,
}) => {
  const almonds = await shop.createProduct({ stockPacks: 8, lowStockThreshold: 3 });
  await shop.placeOrder(almonds, 5);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');

  await getButton(page, 'Confirm order').click();

  await goBack(page);
  await openTab(page, 'Products');
  await getButton(page, 'Low stock').click();
  await expect(getButton(page, /Roasted Almonds/)).toContainText('3 in stock · Low');
  const { items: notices } = await api.listNotices();
  expect(notices.filter(({ type }) => type === 'lowStock')).toMatchObject([{ refId: almonds.id }]);
});

test('acceptance 7: confirming without enough stock leaves the order Pending', async ({
  page,
  shop,
  api,
}) => {
  const order = await shop.placeOrder(await shop.createProduct({ stockPacks: 3 }), 4);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, 'Pending');

  await getButton(page, 'Confirm order').click();

  await expect(getText(page, 'Not enough stock for Roasted Almonds')).toBeVisible();
  await expect(getButton(page, 'Confirm order')).toBeVisible();
  expect(await api.getOrder(order.id)).toMatchObject({ status: 'Pending' });
});

test('acceptance 8: cancelling a Confirmed order returns its stock and ends it', async ({
  page,
  shop,
}) => {
  await shop.placeOrder(await shop.createProduct({ stockPacks: 10 }), 2, ['Confirmed']);
  await signIn(page, shop.credentials);
  await openTab(page, 'Products');
  await expect(getText(page, '8 in stock')).toBeVisible();
  await openNewestOrder(page, 'Confirmed');

  await getButton(page, 'Cancel').click();
  await fillFields(page, { Reason: 'Customer is travelling' });
  await getButton(page, 'Cancel order').click();

  await goBack(page);
  await openTab(page, 'Products');
  await expect(getText(page, '10 in stock')).toBeVisible();
  await openNewestOrder(page, 'Cancelled');
  await expect(getText(page, 'Customer is travelling')).toBeVisible();
  await expect(getButton(page, /Cancel|Confirm|Dispatch|delivered|payment/)).toHaveCount(0);
});

test('an order that is confirmed, dispatched and delivered counts in today’s sales', async ({
  page,
  shop,
}) => {
  await openPlacedOrder(page, shop);

  await getButton(page, 'Confirm order').click();
  await dispatchOrder(page);
  await deliverOrder(page);

  await goBack(page);
  await openTab(page, 'Dashboard');
  await expect(getText(page, '1 order delivered')).toBeVisible();
});

test('a search by part of the phone number finds a delivered order', async ({ page, shop }) => {
  await shop.placeDeliveredOrder(await shop.createProduct(), 2);
  await signIn(page, shop.credentials);
  await openTab(page, 'Orders');

  await page.getByRole('searchbox').fill('90000 00142');

  await expect(getButton(page, /Meera Nair/)).toContainText('Delivered');
});
