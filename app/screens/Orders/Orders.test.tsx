import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildOrder, pressButton, renderOrders, retryWithoutFaults } from '../../../dev/testing';

it('lists only the orders of the selected status', async () => {
  await renderOrders({
    orders: [buildOrder(), buildOrder({ status: 'Dispatched', customerName: 'Imran Sheikh' })],
  });

  await pressButton('Dispatched 1');

  expect(await screen.findByText('Imran Sheikh')).toBeOnTheScreen();
  expect(screen.queryByText('Meera Nair')).not.toBeOnTheScreen();
});

it('shows a skeleton until the orders arrive', async () => {
  const { server } = await renderOrders({
    orders: [buildOrder()],
    setUpFaults: (faults) => faults.delayRequests('GET /orders'),
  });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  server.faults.clear();

  expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
});

it('loads the orders on Retry after a failure', async () => {
  const { server } = await renderOrders({
    setUpFaults: (faults) => faults.failRequests('GET /orders'),
  });
  await screen.findByText('Couldn’t load this');

  await retryWithoutFaults(server);

  expect(await screen.findByText('No pending orders')).toBeOnTheScreen();
});

it('adds a new order to the list and the count on a live event', async () => {
  const { server } = await renderOrders();
  await screen.findByText('No pending orders');
  const order = buildOrder();

  server.state.orders.push(order);
  server.live.publishEvent({ type: 'order', id: order.id });

  expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pending 1' })).toBeOnTheScreen();
});

it('holds a new order back while a finger is on the list', async () => {
  const { server } = await renderOrders({ orders: [buildOrder()] });
  const row = await screen.findByText('Meera Nair');
  const order = buildOrder({ orderNo: 1049, customerName: 'Imran Sheikh' });

  fireEvent(row, 'touchStart');
  server.state.orders.push(order);
  server.live.publishEvent({ type: 'order', id: order.id });
  await screen.findByText('2 waiting for you');

  expect(screen.queryByText('Imran Sheikh')).not.toBeOnTheScreen();
  fireEvent(row, 'touchEnd');
  expect(await screen.findByText('Imran Sheikh')).toBeOnTheScreen();
});

it('appends the next page', async () => {
  await renderOrders({
    pageSize: 1,
    orders: [buildOrder(), buildOrder({ orderNo: 1001, customerName: 'Imran Sheikh' })],
  });

  await pressButton('Load more');

  expect(await screen.findByText('Imran Sheikh')).toBeOnTheScreen();
  expect(screen.getByText('Meera Nair')).toBeOnTheScreen();
});

it('appends the next page when the end is reached during a refetch', async () => {
  const order = buildOrder();
  const { server } = await renderOrders({
    pageSize: 1,
    orders: [order, buildOrder({ orderNo: 1001, customerName: 'Imran Sheikh' })],
  });
  await screen.findByText('Load more');
  server.faults.delayRequests('GET /orders');
  server.live.publishEvent({ type: 'order', id: order.id });

  await waitFor(() => void fireEvent(screen.getByLabelText('Loading'), 'endReached'));
  server.faults.clear();

  expect(await screen.findByText('Imran Sheikh')).toBeOnTheScreen();
});
