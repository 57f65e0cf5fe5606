import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { Router } from 'express';

import type { ListPaymentsApiArg, PaymentListItem, PaymentPage } from '@/api/generated';
import { getDueMinor, getRefundDueMinor } from '@/api/paymentRules';

import { getPage } from '../pagination';
import type { FakeServerState } from '../state';

function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

function listPayments(
  state: FakeServerState,
  { from, to, method }: ListPaymentsApiArg,
): PaymentListItem[] {
  return state.orders
    .flatMap(({ id: orderId, payments, orderNo, customerName, status: orderStatus }) =>
      payments.map((payment) => ({ ...payment, orderId, orderNo, customerName, orderStatus })),
    )
    .filter((payment) => !method || payment.method === method)
    .filter((payment) => {
      const date = format(payment.receivedAt, 'yyyy-MM-dd', {
        in: tz(state.shop?.timeZone ?? 'UTC'),
      });
      return (!from || date >= from) && (!to || date <= to);
    })
    .sort((left, right) => right.receivedAt.localeCompare(left.receivedAt));
}

export function createPaymentHistoryRouter(state: FakeServerState): Router {
  return Router().get('/payments', (request, response) => {
    const payments = listPayments(state, request.query);
    response.json({
      ...getPage(payments, request.query),
      receivedMinor: sumAmounts(
        payments.map((payment) => (payment.voidedAt ? 0 : payment.amountMinor)),
      ),
      refundedMinor: sumAmounts(
        payments.map((payment) => (payment.refundedAt ? payment.amountMinor : 0)),
      ),
      outstandingMinor: sumAmounts(state.orders.map(getDueMinor)),
      refundDueMinor: sumAmounts(state.orders.map(getRefundDueMinor)),
    } satisfies PaymentPage);
  });
}
