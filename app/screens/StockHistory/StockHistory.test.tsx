import { screen } from '@testing-library/react-native';

import {
  buildOrder,
  buildStockChange,
  pressButton,
  renderProductEditor,
} from '../../../dev/testing';

it('shows a change with its note, signed packs and balance', async () => {
  await renderProductEditor({
    stockChanges: [
      buildStockChange({ reason: 'spoilage', note: 'Damp', deltaPacks: -2, balancePacks: 8 }),
    ],
  });

  await pressButton('Stock history');

  expect(await screen.findByText('Spoiled')).toBeOnTheScreen();
  expect(screen.getByText(/Damp/)).toBeOnTheScreen();
  expect(screen.getByText('−2')).toBeOnTheScreen();
  expect(screen.getByText('8 left')).toBeOnTheScreen();
});

it('opens the order of a sale', async () => {
  const order = buildOrder();
  await renderProductEditor({
    orders: [order],
    stockChanges: [
      buildStockChange({ reason: 'orderConfirmed', orderId: order.id, orderNo: order.orderNo }),
    ],
  });
  await pressButton('Stock history');

  await pressButton(/Order #1048/);

  expect(await screen.findByRole('heading', { name: 'Order #1048' })).toBeOnTheScreen();
});

it('says when there are no changes', async () => {
  await renderProductEditor();

  await pressButton('Stock history');

  expect(await screen.findByText('No stock changes yet')).toBeOnTheScreen();
});
