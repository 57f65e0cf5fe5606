import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildOrder,
  buildPayment,
  fillFields,
  pressButton,
  pressControl,
  renderOrderDetail,
  selectOption,
} from '../../../../dev/testing';

it('prefills the amount due', async () => {
  await renderOrderDetail(buildOrder({ payments: [buildPayment({ amountMinor: 1000_00 })] }));

  await pressButton('Record payment');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1400.00');
  expect(screen.getByText('This pays the order in full')).toBeOnTheScreen();
});

it('sends the amount, method and reference', async () => {
  const { server } = await renderOrderDetail();
  await pressButton('Record payment');

  await fillFields({ Amount: '1,000.50', 'Reference (optional)': 'UPI 881' });
  await selectOption('Wallet');
  await pressButton('Save payment');

  await waitFor(() =>
    expect(server.state.orders[0].payments).toMatchObject([
      { amountMinor: 1000_50, method: 'wallet', reference: 'UPI 881' },
    ]),
  );
});

it('counts one payment when Save is tapped twice on a slow link', async () => {
  const { server } = await renderOrderDetail();
  server.faults.delayRequests('POST /orders/:id/payments');
  await pressButton('Record payment');
  await fillFields({ Amount: '1000' });
  const saveButton = screen.getByRole('button', { name: 'Save payment' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('₹1,000.00 recorded');
  expect(screen.getByText('₹1,400.00 due')).toBeOnTheScreen();
});

it('says what is due when another payment reached the server first', async () => {
  const { server } = await renderOrderDetail();
  server.faults.rejectRequests('POST /orders/:id/payments', {
    code: 'overpayment',
    message: 'This is more than is due',
    dueMinor: 400_00,
  });

  await pressButton('Record payment');
  await pressButton('Save payment');

  expect(
    await screen.findByText('₹2,400.00 wasn’t recorded. Only ₹400.00 is due on this order'),
  ).toBeOnTheScreen();
});

it('records the amount due together with the delivery', async () => {
  const { server } = await renderOrderDetail(buildOrder({ status: 'Dispatched' }));
  await pressButton('Mark delivered');

  await pressControl('switch', 'Record a payment too');
  await pressButton('Yes, it’s delivered');

  await waitFor(() =>
    expect(server.state.orders).toMatchObject([{ status: 'Delivered', paymentState: 'Paid' }]),
  );
});

it('offers no payment on a paid order', async () => {
  await renderOrderDetail(buildOrder({ payments: [buildPayment({ amountMinor: 2400_00 })] }));

  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record payment' })).not.toBeOnTheScreen();
});
