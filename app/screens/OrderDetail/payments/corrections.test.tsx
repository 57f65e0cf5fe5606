import { screen } from '@testing-library/react-native';

import {
  buildOrder,
  buildPayment,
  fillFields,
  pressButton,
  renderOrderDetail,
} from '../../../../dev/testing';

it('keeps a voided payment visible and makes its amount due again', async () => {
  await renderOrderDetail(buildOrder({ payments: [buildPayment()] }));

  await pressButton('Void');
  await fillFields({ Reason: 'Wrong order' });
  await pressButton('Void payment');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  expect(screen.getByText('₹2,400.00 due')).toBeOnTheScreen();
});

it('requires a reason to void a payment', async () => {
  await renderOrderDetail(buildOrder({ payments: [buildPayment()] }));

  await pressButton('Void');
  await pressButton('Void payment');

  expect(await screen.findByText('Say what was wrong with it')).toBeOnTheScreen();
});

it('does not offer to void a storefront payment', async () => {
  await renderOrderDetail(buildOrder({ payments: [buildPayment({ source: 'storefront' })] }));

  expect(screen.queryByRole('button', { name: 'Void' })).not.toBeOnTheScreen();
});

it('warns of the refund before cancelling a prepaid order', async () => {
  await renderOrderDetail(buildOrder({ payments: [buildPayment()] }));

  await pressButton('Cancel');

  expect(screen.getByText('You’ll owe the customer a refund of ₹1,000.00.')).toBeOnTheScreen();
});

it('keeps a refund due when it cannot be sent', async () => {
  const { server } = await renderOrderDetail(
    buildOrder({ status: 'Cancelled', payments: [buildPayment()] }),
  );
  server.faults.failRequests('POST /payments/:id/refund', 503);

  await pressButton('Mark refunded');
  await pressButton('Yes, it’s refunded');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('Refund due')).toBeOnTheScreen();
});
