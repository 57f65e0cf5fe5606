import { screen } from '@testing-library/react-native';

import { buildOrder, buildProduct, pressButton, renderApp } from '../../../dev/testing';

it('leads a new shop to its first product', async () => {
  await renderApp();

  await pressButton('Add product');

  expect(await screen.findByRole('heading', { name: 'New product' })).toBeOnTheScreen();
});

it('shows the revenue and count of delivered orders', async () => {
  await renderApp({
    orders: [buildOrder({ status: 'Delivered' }), buildOrder({ status: 'Delivered' })],
  });

  expect(await screen.findByText('₹4,800.00')).toBeOnTheScreen();
  expect(screen.getByText('2 orders delivered')).toBeOnTheScreen();
});

it('opens the low-stock products from their tile', async () => {
  await renderApp({
    products: [buildProduct(), buildProduct({ name: 'Dried Figs', stockPacks: 2 })],
  });

  await pressButton(/Low stock/);

  expect(await screen.findByText('Dried Figs')).toBeOnTheScreen();
  expect(screen.queryByText('Roasted Almonds')).not.toBeOnTheScreen();
});

it('opens one of the latest orders', async () => {
  await renderApp({ orders: [buildOrder()] });

  await pressButton(/Meera Nair/);

  expect(await screen.findByRole('heading', { name: 'Order #1048' })).toBeOnTheScreen();
});
