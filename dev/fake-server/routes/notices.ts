import { Router } from 'express';

import { findById } from '../errors';
import { getPage } from '../pagination';
import type { FakeServerState } from '../state';

export function createNoticesRouter(state: FakeServerState): Router {
  return Router()
    .get('/notices', (request, response) => response.json(getPage(state.notices, request.query)))
    .post('/notices/read', (_request, response) => {
      state.notices = state.notices.map((notice) => ({ ...notice, read: true }));
      response.sendStatus(204);
    })
    .post('/notices/:id/read', (request, response) => {
      findById(state.notices, request.params.id).read = true;
      response.sendStatus(204);
    });
}
