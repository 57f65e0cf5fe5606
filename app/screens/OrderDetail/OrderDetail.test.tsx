import { screen, waitFor } from '@testing-library/react-native';

import {
  buildNotice,
  buildOrder,
  fillFields,
  pressButton,
  renderOrderDetail,
} from '../../../dev/testing';

const STOCK_ERROR = {
  code: 'insufficientStock',
  message: 'Not enough stock for Roasted Almonds',
} as const;

it('shows the items, totals, address and note', async () => {
  await renderOrderDetail(buildOrder({ deliveryFeeMinor: 60_00, note: 'Ring twice.' }));

  expect(screen.getByText('500 g · 2 × ₹1,200.00')).toBeOnTheScreen();
  expect(screen.getByText('₹2,460.00')).toBeOnTheScreen();
  expect(screen.getByText(/14 Lake View Road/)).toBeOnTheScreen();
  expect(screen.getByText('Ring twice.')).toBeOnTheScreen();
});

it('shows times in the shop’s zone on a phone in another zone', async () => {
  const locale = { languageTag: 'en-IN', currency: 'INR', timeZone: 'Asia/Dubai' };
  const order = buildOrder({ status: 'Delivered', createdAt: '2026-05-31T18:45:00Z' });

  await renderOrderDetail(order, { services: { locale } });

  expect(screen.getByRole('listitem', { name: /Delivered/ })).toHaveTextContent(/1 Jun\s12:15\sam/);
});

it('shows a confirmation before the server answers', async () => {
  const { server } = await renderOrderDetail();
  server.faults.delayRequests('POST /orders/:id/status');

  await pressButton('Confirm order');

  expect(await screen.findByRole('button', { name: 'Dispatch order' })).toBeOnTheScreen();
});

it('returns to Pending and says why when a confirmation is rejected', async () => {
  const { server } = await renderOrderDetail();
  server.faults.rejectRequests('POST /orders/:id/status', STOCK_ERROR);

  await pressButton('Confirm order');

  expect(await screen.findByText(STOCK_ERROR.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm order' })).toBeOnTheScreen();
});

it('removes a rejection when it is dismissed', async () => {
  const { server } = await renderOrderDetail();
  server.faults.rejectRequests('POST /orders/:id/status', STOCK_ERROR);
  await pressButton('Confirm order');

  await pressButton('Dismiss');

  expect(screen.queryByText(STOCK_ERROR.message)).not.toBeOnTheScreen();
});

it('dispatches with the courier and tracking number', async () => {
  const { server } = await renderOrderDetail(buildOrder({ status: 'Confirmed' }));

  await pressButton('Dispatch order');
  await fillFields({ 'Courier (optional)': 'City Express', 'Tracking number (optional)': 'CE481' });
  await pressButton('Mark dispatched');

  await waitFor(() =>
    expect(server.state.orders).toMatchObject([
      { status: 'Dispatched', courier: 'City Express', trackingRef: 'CE481' },
    ]),
  );
});

it('asks before marking an order delivered', async () => {
  const { server } = await renderOrderDetail(buildOrder({ status: 'Dispatched' }));

  await pressButton('Mark delivered');

  expect(await screen.findByText('Has it been delivered?')).toBeOnTheScreen();
  expect(server.state.orders).toMatchObject([{ status: 'Dispatched' }]);
});

it('requires a reason to cancel', async () => {
  await renderOrderDetail();

  await pressButton('Cancel');
  await pressButton('Cancel order');

  expect(await screen.findByText('Say why you’re cancelling')).toBeOnTheScreen();
});

it('offers no cancellation once the order is dispatched', async () => {
  await renderOrderDetail(buildOrder({ status: 'Dispatched' }));

  expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
});

it.each(['Delivered', 'Cancelled'] as const)('offers no transition from %s', async (status) => {
  await renderOrderDetail(buildOrder({ status }));

  expect(
    screen.queryByRole('button', { name: /Cancel|Confirm|Dispatch|Mark/ }),
  ).not.toBeOnTheScreen();
});

it('cancels with a common reason', async () => {
  const { server } = await renderOrderDetail();
  await pressButton('Cancel');

  await pressButton('Too far to deliver');
  await pressButton('Cancel order');

  await waitFor(() =>
    expect(server.state.orders).toMatchObject([{ cancelReason: 'Too far to deliver' }]),
  );
});

it('fills in a recent courier', async () => {
  const order = buildOrder({ status: 'Confirmed' });
  const earlierOrder = buildOrder({ orderNo: 1001, status: 'Delivered', courier: 'Swift Parcel' });
  await renderOrderDetail(order, { orders: [order, earlierOrder] });
  await pressButton('Dispatch order');

  await pressButton('Swift Parcel');

  expect(screen.getByLabelText('Courier (optional)')).toHaveDisplayValue('Swift Parcel');
});

it('confirms only the order whose toast was tapped while another was open', async () => {
  const openOrder = buildOrder({ orderNo: 41 });
  const newOrder = buildOrder({ orderNo: 42 });
  const { server } = await renderOrderDetail(openOrder);
  server.state.orders.push(newOrder);
  server.live.publishNotice(buildNotice({ refId: newOrder.id }));

  await pressButton('Open');
  await screen.findByRole('heading', { name: 'Order #42' });
  await pressButton('Confirm order');

  await waitFor(() =>
    expect(server.state.orders).toMatchObject([{ status: 'Pending' }, { status: 'Confirmed' }]),
  );
});
