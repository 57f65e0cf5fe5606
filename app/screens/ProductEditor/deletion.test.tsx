import { screen } from '@testing-library/react-native';

import {
  buildOrder,
  buildOrderItem,
  buildProduct,
  openTab,
  pressButton,
  renderApp,
  renderProductEditor,
} from '../../../dev/testing';

it('keeps the product until the deletion is confirmed', async () => {
  const { server } = await renderProductEditor();

  await pressButton('Delete product');

  expect(await screen.findByText('Delete this product?')).toBeOnTheScreen();
  expect(server.state.products).toHaveLength(1);
});

it('returns to a list without the deleted product', async () => {
  await renderProductEditor();

  await pressButton('Delete product');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});

it('says why a product on an open order was archived instead', async () => {
  const almonds = buildProduct();
  await renderProductEditor({
    products: [almonds],
    orders: [buildOrder({ items: [buildOrderItem(almonds)] })],
  });

  await pressButton('Delete product');
  await pressButton('Delete');

  expect(await screen.findByText(/^Archived, because it was on an open order/)).toBeOnTheScreen();
});

it('shows a failed deletion in the sheet', async () => {
  const { server } = await renderProductEditor();
  server.faults.failRequests('DELETE /products/:id');

  await pressButton('Delete product');
  await pressButton('Delete');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

it('restores an archived product from the Hidden filter', async () => {
  const { server } = await renderApp({
    products: [buildProduct({ archived: true, visible: false })],
  });
  await openTab('Products');
  await pressButton('Hidden');
  await pressButton(/Roasted Almonds/);

  await pressButton('Restore');

  expect(await screen.findByText('Roasted Almonds is back on your storefront')).toBeOnTheScreen();
  expect(server.state.products).toMatchObject([{ archived: false, visible: true }]);
});
