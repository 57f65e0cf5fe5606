import { Router } from 'express';

import type { SaveShopRequest, ShopOptions } from '@/api/generated';

import { buildShop } from '../../testing/factories';
import { HttpError } from '../errors';
import type { FakeServerState } from '../state';

const SHOP_OPTIONS: ShopOptions = {
  currencies: [
    { code: 'AED', name: 'United Arab Emirates dirham', symbol: 'د.إ' },
    { code: 'INR', name: 'Indian rupee', symbol: '₹' },
    { code: 'TRY', name: 'Turkish lira', symbol: '₺' },
  ],
  timeZones: ['Asia/Dubai', 'Asia/Kolkata', 'Europe/Istanbul'],
};

export function createShopRouter(state: FakeServerState): Router {
  return Router()
    .get('/shop/options', (_request, response) => response.json(SHOP_OPTIONS))
    .get('/shop', (_request, response) => {
      if (!state.shop) {
        throw new HttpError(404, { code: 'shopNotFound', message: 'Set up your shop first' });
      }
      response.json(state.shop);
    })
    .put('/shop', (request, response) => {
      state.shop = buildShop({ ...state.shop, ...(request.body as SaveShopRequest) });
      response.json(state.shop);
    });
}
