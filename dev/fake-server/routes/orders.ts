import { Router } from 'express';

import type {
  ListOrdersApiArg,
  Order,
  OrderCounts,
  UpdateOrderStatusRequest,
} from '@/api/generated';
import { compareNewestFirst } from '@/api/orderRules';
import { getDueMinor, getRefundDueMinor } from '@/api/paymentRules';

import { findById, HttpError } from '../errors';
import { getPage } from '../pagination';
import type { FakeServerState } from '../state';

export function listNewestOrders(state: FakeServerState): Order[] {
  return [...state.orders].sort(compareNewestFirst);
}

function matchesFilter(order: Order, { status, search, balance }: ListOrdersApiArg): boolean {
  const balances = { due: getDueMinor(order), refundDue: getRefundDueMinor(order) };
  return (
    (!status || order.status === status) &&
    (!search || `${order.orderNo} ${order.customerName}`.includes(search)) &&
    (!balance || balances[balance] > 0)
  );
}

function countOrders(orders: Order[]): OrderCounts {
  const counts = { Pending: 0, Confirmed: 0, Dispatched: 0, Delivered: 0, Cancelled: 0 };
  for (const order of orders) {
    counts[order.status] += 1;
  }
  return counts;
}

function transitionOrder(order: Order, request: UpdateOrderStatusRequest): void {
  if (order.history.some((entry) => entry.status === request.status)) {
    throw new HttpError(409, {
      code: 'statusAlreadyReached',
      message: `This order is already ${request.status}`,
    });
  }
  order.status = request.status;
  order.history.push({ status: request.status, at: new Date().toISOString() });
  order.cancelReason = request.cancelReason ?? order.cancelReason;
  order.courier = request.courier ?? order.courier;
  order.trackingRef = request.trackingRef ?? order.trackingRef;
}

export function createOrdersRouter(state: FakeServerState): Router {
  return Router()
    .get('/orders', (request, response) => {
      const orders = listNewestOrders(state).filter((order) => matchesFilter(order, request.query));
      response.json(getPage(orders, request.query, state.pageSize));
    })
    .get('/orders/counts', (_request, response) => response.json(countOrders(state.orders)))
    .get('/orders/:id', (request, response) => {
      response.json(findById(state.orders, request.params.id));
    })
    .post('/orders/:id/status', (request, response) => {
      const order = findById(state.orders, request.params.id);
      transitionOrder(order, request.body as UpdateOrderStatusRequest);
      response.json(order);
    });
}
