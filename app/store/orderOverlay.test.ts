import { buildOrder, buildPayment } from '../../dev/testing/factories';
import { overlayOrder } from './orderOverlay';

const QUEUED_AT = '2026-06-01T05:00:00Z';

function buildEntry(order, kind, request) {
  return { orderId: order.id, queuedAt: QUEUED_AT, change: { kind, request } };
}

function buildPaymentEntry(order, amountMinor) {
  return buildEntry(order, 'payment', { amountMinor, method: 'card', idempotencyKey: 'key-1' });
}

it('applies queued transitions in order', () => {
  const order = buildOrder({ status: 'Pending' });
  const entries = ['Confirmed', 'Dispatched'].map((status) =>
    buildEntry(order, 'transition', { status }),
  );

  expect(overlayOrder(order, entries).history.map(({ status }) => status)).toEqual([
    'Pending',
    'Confirmed',
    'Dispatched',
  ]);
});

it('skips a transition that the order has already made', () => {
  const order = buildOrder({ status: 'Dispatched' });

  expect(overlayOrder(order, [buildEntry(order, 'transition', { status: 'Confirmed' })])).toBe(
    order,
  );
});

it('ignores the entries of other orders', () => {
  const order = buildOrder();

  expect(
    overlayOrder(order, [buildEntry(buildOrder(), 'transition', { status: 'Confirmed' })]),
  ).toBe(order);
});

it('counts a queued payment as paid', () => {
  const order = buildOrder();

  expect(overlayOrder(order, [buildPaymentEntry(order, 100)])).toMatchObject({
    paidMinor: 100,
    paymentState: 'Partial',
  });
});

it('skips a payment that the order already contains', () => {
  const order = buildOrder({
    payments: [buildPayment({ amountMinor: 100, idempotencyKey: 'key-1' })],
  });

  expect(overlayOrder(order, [buildPaymentEntry(order, 100)])).toBe(order);
});

it('skips a payment above the amount due', () => {
  const order = buildOrder();

  expect(overlayOrder(order, [buildPaymentEntry(order, order.totalMinor + 1)])).toBe(order);
});
