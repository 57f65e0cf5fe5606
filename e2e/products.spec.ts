import {
  deleteProduct,
  fillFields,
  getButton,
  getHeading,
  getText,
  goBack,
  openNewestOrder,
  openNewProduct,
  openProduct,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { dropResponses, restoreApi } from './support/network';

const ALMOND_FIELDS = {
  Name: 'Roasted Almonds',
  'Pack size': '500',
  'Price per pack': '1200.00',
  'Stock in packs': '10',
  'Low-stock alert at': '3',
};

test('acceptance 3: a price of 0 blocks saving', async ({ page, shop, api }) => {
  await signIn(page, shop.credentials);
  await getButton(page, 'Add product').click();

  await fillFields(page, { ...ALMOND_FIELDS, 'Price per pack': '0' });
  await getButton(page, 'Save product').click();

  await expect(getText(page, 'Enter a price above 0')).toBeVisible();
  await expect(getHeading(page, 'New product')).toBeVisible();
  expect(await api.listProducts()).toEqual({ items: [] });
});

test('saving the editor keeps a sale that was confirmed meanwhile', async ({ page, shop, api }) => {
  const almonds = await shop.createProduct({ stockPacks: 10 });
  await signIn(page, shop.credentials);
  await openProduct(page, almonds.name);
  await fillFields(page, { Description: 'New harvest' });
  await shop.placeOrder(almonds, 2, ['Confirmed']);

  await getButton(page, 'Save product').click();

  await expect(getText(page, 'Roasted Almonds saved')).toBeVisible();
  expect(await api.getProduct(almonds.id)).toMatchObject({
    description: 'New harvest',
    stockPacks: 8,
  });
});

test('a name that differs only in case is rejected as a duplicate', async ({ page, shop }) => {
  await shop.createProduct();
  await signIn(page, shop.credentials);
  await openNewProduct(page);

  await fillFields(page, { ...ALMOND_FIELDS, Name: 'ROASTED almonds' });
  await getButton(page, 'Save product').click();

  await expect(page.getByRole('alert')).toContainText('already');
});

test('reusing an archived product’s name offers to restore it', async ({ page, shop }) => {
  const almonds = await shop.createProduct();
  await shop.placeOrder(almonds, 2);
  await signIn(page, shop.credentials);
  await deleteProduct(page, almonds.name);
  await goBack(page);
  await openNewProduct(page);
  await fillFields(page, ALMOND_FIELDS);
  await getButton(page, 'Save product').click();

  await getButton(page, 'Restore').click();

  await expect(getButton(page, /Roasted Almonds/)).toContainText('10 in stock');
});

test('a delivered order keeps the name of a deleted product', async ({ page, shop }) => {
  const almonds = await shop.createProduct();
  await shop.placeDeliveredOrder(almonds, 2);
  await signIn(page, shop.credentials);

  await deleteProduct(page, almonds.name);

  await expect(getText(page, 'Add your first product')).toBeVisible();
  await openNewestOrder(page, 'Delivered');
  await expect(getText(page, 'Roasted Almonds')).toBeVisible();
});

test('repeating a creation whose response was lost keeps a sale made meanwhile', async ({
  page,
  shop,
  api,
}) => {
  await signIn(page, shop.credentials);
  await openNewProduct(page);
  await fillFields(page, ALMOND_FIELDS);
  await dropResponses(page, '**/api/products');
  await getButton(page, 'Save product').click();
  await expect(getText(page, /This needs a connection/)).toBeVisible();
  const { items: products } = await api.listProducts();
  await shop.placeOrder(products[0], 2, ['Confirmed']);
  await restoreApi(page);

  await getButton(page, 'Save product').click();

  await expect(getHeading(page, 'Products')).toBeVisible();
  expect(await api.listProducts()).toMatchObject({ items: [{ stockPacks: 8 }] });
});
