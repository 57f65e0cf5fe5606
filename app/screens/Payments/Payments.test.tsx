import { screen } from '@testing-library/react-native';

import type { Order, Payment } from '@/api';

import {
  buildOrder,
  buildPayment,
  createDatePicker,
  pressButton,
  renderApp,
  type RenderOptions,
  retryWithoutFaults,
} from '../../../dev/testing';

function buildPaidOrder(order: Partial<Order>, payment: Partial<Payment> = {}) {
  return buildOrder({
    ...order,
    payments: [buildPayment({ receivedAt: new Date().toISOString(), ...payment })],
  });
}

async function renderPayments(orders: Order[], options?: RenderOptions) {
  const app = await renderApp({ orders, ...options });
  await pressButton(/Payments$/);
  return app;
}

const JUNE_ORDER = buildPaidOrder({}, { receivedAt: '2025-06-01T04:09:00Z' });

it('groups payments under their day', async () => {
  await renderPayments([buildPaidOrder({})]);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('opens the order of a payment', async () => {
  await renderPayments([buildPaidOrder({})]);

  await pressButton(/#1048 · Cash on delivery/);

  expect(await screen.findByRole('heading', { name: 'Order #1048' })).toBeOnTheScreen();
});

it('filters by method', async () => {
  await renderPayments([buildPaidOrder({}), buildPaidOrder({ orderNo: 1049 }, { method: 'card' })]);

  await pressButton('Card');

  await screen.findByText(/#1049 · Card/);
  expect(screen.queryByText(/#1048 · Cash on delivery/)).not.toBeOnTheScreen();
});

it('starts with the present month', async () => {
  await renderPayments([JUNE_ORDER]);

  expect(await screen.findByText('No payments here')).toBeOnTheScreen();
});

it('applies a date preset', async () => {
  await renderPayments([JUNE_ORDER]);

  await pressButton('Choose dates');
  await pressButton('All time');

  expect(await screen.findByRole('heading', { name: '1 Jun 2025' })).toBeOnTheScreen();
});

it('moves the start of the range back to an earlier end', async () => {
  await renderPayments([JUNE_ORDER], { services: { datePicker: createDatePicker('2025-06-01') } });

  await pressButton('Choose dates');
  await pressButton(/\bTo\b/);
  await pressButton('OK');
  await pressButton('Show these dates');

  expect(await screen.findByRole('heading', { name: '1 Jun 2025' })).toBeOnTheScreen();
});

it('shows the refunds that are due', async () => {
  await renderPayments([buildPaidOrder({ status: 'Cancelled' })]);

  expect(await screen.findByText('₹1,000.00 to refund')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  const { server } = await renderPayments([buildPaidOrder({})], {
    setUpFaults: (faults) => faults.failRequests('GET /payments'),
  });
  await screen.findByText('Couldn’t load this');

  await retryWithoutFaults(server);

  expect(await screen.findByText(/#1048 · Cash on delivery/)).toBeOnTheScreen();
});
