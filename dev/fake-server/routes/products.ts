import { Router } from 'express';

import type { Product, UpdateProductRequest } from '@/api/generated';

import { buildProduct } from '../../testing/factories';
import { findById } from '../errors';
import type { FakeServerState } from '../state';

function isOnOpenOrder(state: FakeServerState, product: Product): boolean {
  return state.orders
    .filter((order) => order.status === 'Pending' || order.status === 'Confirmed')
    .some((order) => order.items.some((item) => item.productId === product.id));
}

export function createProductsRouter(state: FakeServerState): Router {
  return Router()
    .get('/products', (_request, response) => response.json({ items: state.products }))
    .post('/products', (request, response) => {
      const product = buildProduct(request.body as Partial<Product>);
      state.products.push(product);
      response.status(201).json(product);
    })
    .get('/products/:id', (request, response) => {
      response.json(findById(state.products, request.params.id));
    })
    .patch('/products/:id', (request, response) => {
      const product = findById(state.products, request.params.id);
      response.json(Object.assign(product, request.body as UpdateProductRequest));
    })
    .delete('/products/:id', (request, response) => {
      const product = findById(state.products, request.params.id);
      const archived = isOnOpenOrder(state, product);
      if (archived) {
        Object.assign(product, { archived, visible: false });
      } else {
        state.products = state.products.filter(({ id }) => id !== product.id);
      }
      response.json({ archived });
    });
}
