import { Router } from 'express';

import type { CreatePaymentRequest, Order, Payment, VoidPaymentRequest } from '@/api/generated';

import { buildPayment, getPaymentTotals } from '../../testing/factories';
import { findById } from '../errors';
import type { FakeServerState } from '../state';

function refreshTotals(order: Order): Order {
  return Object.assign(order, getPaymentTotals(order.totalMinor, order.payments));
}

function updatePayment(
  state: FakeServerState,
  paymentId: string,
  changes: Partial<Payment>,
): Order {
  const entries = state.orders.flatMap((order) =>
    order.payments.map((payment) => ({ id: payment.id, payment, order })),
  );
  const { payment, order } = findById(entries, paymentId);
  Object.assign(payment, changes);
  return refreshTotals(order);
}

export function createOrderPaymentsRouter(state: FakeServerState): Router {
  return Router()
    .post('/orders/:id/payments', (request, response) => {
      const order = findById(state.orders, request.params.id);
      const { amountMinor, method, reference, idempotencyKey } =
        request.body as CreatePaymentRequest;
      if (!order.payments.some((payment) => payment.idempotencyKey === idempotencyKey)) {
        order.payments.push(
          buildPayment({ orderId: order.id, amountMinor, method, reference, idempotencyKey }),
        );
      }
      response.status(201).json(refreshTotals(order));
    })
    .post('/payments/:id/void', (request, response) => {
      const { reason } = request.body as VoidPaymentRequest;
      const changes = { voidedAt: new Date().toISOString(), voidReason: reason };
      response.json(updatePayment(state, request.params.id, changes));
    })
    .post('/payments/:id/refund', (request, response) => {
      const changes = { refundedAt: new Date().toISOString() };
      response.json(updatePayment(state, request.params.id, changes));
    });
}
