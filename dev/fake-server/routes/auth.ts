import { Router } from 'express';
import { randomUUID } from 'node:crypto';

import type { AuthSession, Credentials } from '@/api/generated';

import { HttpError } from '../errors';
import type { FakeServerState } from '../state';

export function startSession(state: FakeServerState): AuthSession {
  state.sessionToken = randomUUID();
  return { token: state.sessionToken, vendor: state.vendor };
}

/** Also requires a session for every route that is mounted after it. */
export function createAuthRouter(state: FakeServerState): Router {
  return Router()
    .post('/auth/register', (request, response) => {
      const { email, password } = request.body as Credentials;
      state.vendor.email = email;
      state.password = password;
      state.shop = null;
      response.status(201).json(startSession(state));
    })
    .post('/auth/login', (request, response) => {
      const { email, password } = request.body as Credentials;
      if (email !== state.vendor.email || password !== state.password) {
        throw new HttpError(401, {
          code: 'invalidCredentials',
          message: 'Email or password is incorrect',
        });
      }
      response.json(startSession(state));
    })
    .use((request, _response, next) => {
      if (request.headers.authorization !== `Bearer ${state.sessionToken}`) {
        throw new HttpError(401, { code: 'unauthorized', message: 'Sign in to continue' });
      }
      next();
    })
    .post('/auth/logout', (_request, response) => {
      state.sessionToken = null;
      response.sendStatus(204);
    });
}
