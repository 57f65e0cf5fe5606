import { screen, waitFor } from '@testing-library/react-native';

import {
  buildOrder,
  buildOrderItem,
  buildProduct,
  fillFields,
  pressButton,
  renderOrderDetail,
} from '../../../dev/testing';

const ALMONDS = buildProduct({ stockPacks: 3 });
const OPTIONS = { products: [ALMONDS] };
const STOCK_ERROR = {
  code: 'insufficientStock',
  message: 'Not enough stock for Roasted Almonds',
  productId: ALMONDS.id,
} as const;

it('flags a Pending line that stock cannot cover', async () => {
  await renderOrderDetail(buildOrder({ items: [buildOrderItem(ALMONDS, 4)] }), OPTIONS);

  expect(await screen.findByText('Only 3 in stock')).toBeOnTheScreen();
});

it('flags a product whose lines together exceed its stock', async () => {
  const items = [buildOrderItem(ALMONDS, 2), buildOrderItem(ALMONDS, 2)];

  await renderOrderDetail(buildOrder({ items }), OPTIONS);

  expect(await screen.findAllByText('Only 3 in stock')).toHaveLength(2);
});

it('flags nothing on a Confirmed order, whose packs are already subtracted', async () => {
  await renderOrderDetail(
    buildOrder({ status: 'Confirmed', items: [buildOrderItem(ALMONDS, 4)] }),
    OPTIONS,
  );

  expect(screen.queryByText('Only 3 in stock')).not.toBeOnTheScreen();
});

it('clears a rejected confirmation by restocking', async () => {
  const { server } = await renderOrderDetail(
    buildOrder({ items: [buildOrderItem(ALMONDS, 4)] }),
    OPTIONS,
  );
  server.faults.rejectRequests('POST /orders/:id/status', STOCK_ERROR);
  await pressButton('Confirm order');

  await pressButton('Restock');
  await fillFields({ 'packs received': '6' });
  await pressButton('Save');

  expect(await screen.findByText('Roasted Almonds now has 9 in stock')).toBeOnTheScreen();
  expect(screen.queryByText(STOCK_ERROR.message)).not.toBeOnTheScreen();
});

it('clears a rejected confirmation once another phone confirms the order', async () => {
  const order = buildOrder();
  const { server } = await renderOrderDetail(order);
  server.faults.rejectRequests('POST /orders/:id/status', STOCK_ERROR);
  await pressButton('Confirm order');
  await screen.findByText(STOCK_ERROR.message);

  server.state.orders = [buildOrder({ id: order.id, status: 'Confirmed' })];
  server.live.publishEvent({ type: 'order', id: order.id });

  await waitFor(() => expect(screen.queryByText(STOCK_ERROR.message)).not.toBeOnTheScreen());
});
