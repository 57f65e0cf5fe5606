import { Router } from 'express';

import type { CreateStockChangeRequest } from '@/api/generated';

import { buildStockChange } from '../../testing/factories';
import { findById } from '../errors';
import { getPage } from '../pagination';
import type { FakeServerState } from '../state';

export function createStockRouter(state: FakeServerState): Router {
  return Router()
    .get('/products/:id/stock-changes', (request, response) => {
      response.json(getPage(state.stockChanges, request.query));
    })
    .post('/products/:id/stock-changes', (request, response) => {
      const product = findById(state.products, request.params.id);
      const { reason, packs, note = null } = request.body as CreateStockChangeRequest;
      const deltas = { restock: packs, stockCount: packs - product.stockPacks, spoilage: -packs };
      product.stockPacks += deltas[reason];
      state.stockChanges.unshift(
        buildStockChange({
          reason,
          note,
          deltaPacks: deltas[reason],
          balancePacks: product.stockPacks,
        }),
      );
      response.status(201).json(product);
    });
}
