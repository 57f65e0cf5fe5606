import { Router } from 'express';

import { getPage } from '../pagination';
import type { FakeServerState } from '../state';

export function createNoticesRouter(state: FakeServerState): Router {
  return Router().get('/notices', (request, response) => {
    response.json(getPage(state.notices, request.query));
  });
}
