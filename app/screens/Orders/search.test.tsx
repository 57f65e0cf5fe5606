import { screen } from '@testing-library/react-native';

import { buildOrder, fillFields, openTab, pressButton, renderOrders } from '../../../dev/testing';

const ORDERS = [
  buildOrder(),
  buildOrder({ orderNo: 1001, status: 'Delivered', customerName: 'Imran Sheikh' }),
];

function searchOrders(text) {
  return fillFields({ 'Order number, name or phone': text });
}

it('finds an order outside the selected status', async () => {
  await renderOrders({ orders: ORDERS });

  await searchOrders('Imran');

  expect(await screen.findByRole('button', { name: /Imran Sheikh/ })).toHaveTextContent(
    /Delivered/,
  );
  expect(screen.queryByText('Meera Nair')).not.toBeOnTheScreen();
});

it('says when a search finds nothing', async () => {
  await renderOrders({ orders: ORDERS });

  await searchOrders('Zubair');

  expect(await screen.findByText('No orders found')).toBeOnTheScreen();
});

it('returns to the selected status when the search is cleared', async () => {
  await renderOrders({ orders: ORDERS });
  await searchOrders('Imran');

  await pressButton('Clear search');

  expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
});

it('clears the search on leaving the tab', async () => {
  await renderOrders({ orders: ORDERS });
  await searchOrders('Imran');

  await openTab('Dashboard');
  await openTab('Orders');

  expect(screen.getByLabelText('Order number, name or phone')).toHaveDisplayValue('');
});
