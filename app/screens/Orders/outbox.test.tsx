import { screen, waitFor } from '@testing-library/react-native';

import { buildOrder, pressButton, renderOrders } from '../../../dev/testing';

const ORDERS = [
  buildOrder({ id: 'first' }),
  buildOrder({ id: 'second', orderNo: 1049, customerName: 'Imran Sheikh' }),
];

async function confirmOrder(customerName: RegExp) {
  await pressButton(customerName);
  await pressButton('Confirm order');
  await pressButton('Back');
}

it('flags a rejected change in the list until it is dismissed', async () => {
  const { server } = await renderOrders({ orders: ORDERS });
  server.faults.rejectRequests('POST /orders/first/status', {
    code: 'invalidTransition',
    message: 'Too late',
  });
  await confirmOrder(/Meera Nair/);
  expect(await screen.findByText('Change refused')).toBeOnTheScreen();

  await pressButton('View');
  await pressButton('Dismiss');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Meera Nair/ })).not.toHaveTextContent(/refused/);
});

it.each([429, 503])('retries a change that was answered with %d', async (status) => {
  const { server } = await renderOrders({ orders: ORDERS });
  server.faults.failNextRequest('POST /orders/first/status', status);

  await confirmOrder(/Meera Nair/);

  await waitFor(() => expect(server.state.orders[0].status).toBe('Confirmed'));
});

describe('a change that keeps failing with 500', () => {
  async function renderSuspendedChange() {
    const app = await renderOrders({ orders: ORDERS });
    app.server.faults.failRequests('POST /orders/first/status');
    await confirmOrder(/Meera Nair/);
    await screen.findByText('Order #1048 needs your attention');
    return app;
  }

  it('does not hold back another order', async () => {
    const { server } = await renderSuspendedChange();

    await confirmOrder(/Imran Sheikh/);

    await waitFor(() =>
      expect(server.state.orders).toMatchObject([{ status: 'Pending' }, { status: 'Confirmed' }]),
    );
  });

  it('is sent again on Retry', async () => {
    const { server } = await renderSuspendedChange();
    server.faults.clear();

    await pressButton('View');
    await pressButton('Retry');

    await waitFor(() => expect(server.state.orders[0].status).toBe('Confirmed'));
  });
});
