import { screen } from '@testing-library/react-native';

import {
  buildNewOrderNotice,
  buildOrder,
  openTab,
  pressButton,
  renderApp,
  type RenderOptions,
} from '../../../dev/testing';

async function renderOrders(options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab('Orders');
  return app;
}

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
    setUpFaults: (faults) => faults.delay('GET /orders'),
  });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  server.faults.clear();

  expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
});

it('loads the orders on Retry after a failure', async () => {
  const { server } = await renderOrders({ setUpFaults: (faults) => faults.fail('GET /orders') });
  await screen.findByText('Couldn’t load this');
  server.faults.clear();

  await pressButton('Retry');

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

it('opens a new order from its toast', async () => {
  const order = buildOrder();
  const { server } = await renderOrders({ orders: [order] });
  await screen.findByText('Meera Nair');
  const notice = buildNewOrderNotice(order);
  server.state.notices.push(notice);
  server.live.publishEvent({ type: 'notice', id: notice.id });

  await pressButton('Open');

  expect(await screen.findByRole('heading', { name: 'Order #1048' })).toBeOnTheScreen();
});
