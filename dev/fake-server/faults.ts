import { type NextFunction, type RequestHandler, Router } from 'express';

import type { ErrorBody } from '@/api/generated';

const SERVER_ERROR: ErrorBody = { code: 'internalError', message: 'Something went wrong' };

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A method and an Express path, such as `POST /orders/:id/status`. */
export type Route = `${Method} /${string}`;

/** Intercepts requests before they reach the routes. A fault lasts until `clear` is called. */
export class Faults {
  private router = Router();
  private readonly delayedRequests: NextFunction[] = [];

  readonly middleware: RequestHandler = (request, response, next) => {
    this.router(request, response, next);
  };

  /** Holds requests until `clear` is called, so that no test depends on a timer. */
  delayRequests(route: Route): void {
    this.intercept(route, (_request, _response, next) => this.delayedRequests.push(next));
  }

  failRequests(route: Route, status = 500): void {
    this.rejectRequests(route, SERVER_ERROR, status);
  }

  /** Fails the next request, then removes every fault. */
  failNextRequest(route: Route, status: number): void {
    this.intercept(route, (_request, response) => {
      this.clear();
      response.status(status).json(SERVER_ERROR);
    });
  }

  rejectRequests(route: Route, body: ErrorBody, status = 409): void {
    this.intercept(route, (_request, response) => response.status(status).json(body));
  }

  /** Lets the route do its work, but closes the connection before it can answer. */
  dropResponses(route: Route): void {
    this.intercept(route, (request, _response, next) => {
      request.socket.destroy();
      next();
    });
  }

  clear(): void {
    this.router = Router();
    this.delayedRequests.splice(0).forEach((resume) => resume());
  }

  private intercept(route: Route, handler: RequestHandler): void {
    const [method, path] = route.split(' ') as [Method, string];
    this.router[method.toLowerCase() as Lowercase<Method>](path, handler);
  }
}
