import type { ErrorRequestHandler } from 'express';

import type { ErrorBody } from '@/api/generated';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) {
    throw new HttpError(404, { code: 'notFound', message: 'This record no longer exists' });
  }
  return item;
}

export const sendHttpError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof HttpError) {
    response.status(error.status).json(error.body);
  } else {
    next(error);
  }
};
