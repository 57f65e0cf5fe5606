import { fillFields, getButton, getField, getHeading, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { dropResponses } from './support/network';
import { openNewOrder, pickProducts } from './support/newOrderActions';

const CUSTOMER_FIELDS = {
  'Customer name': 'Imran Sheikh',
  Phone: '+91 90000 00143',
  'Delivery address': '8 Mosque Road',
};

test.beforeEach(async ({ page, shop }) => {
  await shop.placeOrder(await shop.createProduct(), 1);
  await signIn(page, shop.credentials);
  await openNewOrder(page);
  await pickProducts(page, ['Roasted Almonds']);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an order entered by the vendor becomes the next Pending order', async ({ page }) => {
  await fillFields(page, {
    ...CUSTOMER_FIELDS,
    'Packs of Roasted Almonds': '2',
    'Delivery fee (optional)': '60',
  });

  await getButton(page, 'Place order').click();

  await expect(getHeading(page, 'Order #1002')).toBeVisible();
  await expect(page.getByText('₹2,460.00 due')).toBeVisible();
  await expect(getButton(page, 'Confirm order')).toBeVisible();
});

test('a past customer is found by phone number', async ({ page }) => {
  await getButton(page, 'Past customers').click();
  const searchResponse = page.waitForResponse('**/customers?search=00142');
  await page.getByRole('searchbox', { name: 'Name or phone', exact: true }).fill('00142');
  await searchResponse;

  await getButton(page.getByRole('dialog'), /Meera Nair/).click();

  await expect(getField(page, 'Delivery address')).toHaveValue(/Lake View Road/);
});

test.describe('after a lost response', () => {
  test.beforeEach(async ({ page }) => {
    await fillFields(page, CUSTOMER_FIELDS);
    await dropResponses(page, '**/api/orders');
    await getButton(page, 'Place order').click();
    await expect(page.getByText('This needs a connection')).toBeVisible();
    await page.unrouteAll();
  });

  test('placing the order again creates no second order', async ({ page }) => {
    await getButton(page, 'Place order').click();

    await expect(getHeading(page, 'Order #1002')).toBeVisible();
  });

  test('the vendor is told that later edits are not in the order', async ({ page }) => {
    await getButton(page, 'One more Roasted Almonds').click();
    await getButton(page, 'Place order').click();

    await expect(getHeading(page, 'Order #1002 was already placed')).toBeVisible();
    await getButton(page, 'Open the order').click();
    await expect(page.getByText('₹1,200.00 due')).toBeVisible();
  });
});
