import { Router } from 'express';

import type { CreateOrderRequest, Customer } from '@/api/generated';

import { buildOrder, buildOrderItem } from '../../testing/factories';
import { findById } from '../errors';
import type { FakeServerState } from '../state';

export function createManualOrdersRouter(state: FakeServerState): Router {
  return Router()
    .post('/orders', (request, response) => {
      const { items, idempotencyKey, ...fields } = request.body as CreateOrderRequest;
      const order = buildOrder({
        ...fields,
        orderNo: Math.max(1000, ...state.orders.map(({ orderNo }) => orderNo)) + 1,
        source: 'manual',
        items: items.map(({ productId, qty }) =>
          buildOrderItem(findById(state.products, productId), qty),
        ),
      });
      state.orders.push(order);
      response.status(201).json(order);
    })
    .get('/customers', (_request, response) => {
      const items = state.orders.map((order): Customer => ({
        name: order.customerName,
        phone: order.customerPhone,
        deliveryAddress: order.deliveryAddress,
      }));
      response.json({ items });
    });
}
