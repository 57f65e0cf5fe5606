import { Router } from 'express';
import { randomUUID } from 'node:crypto';

import type { Product } from '@/api/generated';

import { findById } from '../errors';
import type { FakeServerState } from '../state';

function setImageUrls(product: Product, imageUrls: string[]): Product {
  return Object.assign(product, { imageUrls, thumbnailUrl: imageUrls[0] ?? null });
}

/** Records an upload's URL and discards its content. */
export function createImagesRouter(state: FakeServerState): Router {
  return Router()
    .post('/products/:id/images', (request, response) => {
      const product = findById(state.products, request.params.id);
      const imageUrls = [...product.imageUrls, `/images/${randomUUID()}.jpg`];
      response.status(201).json(setImageUrls(product, imageUrls));
    })
    .put('/products/:id/images', (request, response) => {
      const { imageUrls } = request.body as Pick<Product, 'imageUrls'>;
      response.json(setImageUrls(findById(state.products, request.params.id), imageUrls));
    })
    .delete('/products/:id/images/:fileName', (request, response) => {
      const product = findById(state.products, request.params.id);
      const imageUrls = product.imageUrls.filter(
        (url) => !url.endsWith(`/${request.params.fileName}`),
      );
      response.json(setImageUrls(product, imageUrls));
    });
}
