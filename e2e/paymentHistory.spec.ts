import { getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

test('a storefront payment appears live in the history and its totals', async ({ page, shop }) => {
  const order = await shop.placeOrder(await shop.createProduct(), 2);
  await signIn(page, shop.credentials);
  await getButton(page, /Payments$/).click();
  await expect(getText(page, 'No payments here')).toBeVisible();

  await shop.payOrder(order, 1000_00);

  await expect(getButton(page, /#1001 · Card/)).toContainText('₹1,000.00');
  await expect(getButton(page, /^Outstanding/)).toContainText('₹1,400.00');
});

test('Outstanding opens only the orders that owe money', async ({ page, shop }) => {
  const product = await shop.createProduct();
  await shop.payOrder(await shop.placeOrder(product, 1));
  await shop.placeOrder(product, 2);
  await signIn(page, shop.credentials);
  await getButton(page, /Payments$/).click();

  await getButton(page, /^Outstanding/).click();

  await expect(getButton(page, /#\d+/)).toHaveText([/#1002/]);
});
