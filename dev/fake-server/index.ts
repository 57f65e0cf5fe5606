import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { sendHttpError } from './errors';
import { Faults } from './faults';
import { attachLiveServer, type LiveServer } from './live';
import { createAccountRouter, createPasswordResetRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createDashboardRouter } from './routes/dashboard';
import { createImagesRouter } from './routes/images';
import { createManualOrdersRouter } from './routes/manualOrders';
import { createNoticesRouter } from './routes/notices';
import { createOrderPaymentsRouter } from './routes/orderPayments';
import { createOrdersRouter } from './routes/orders';
import { createPaymentHistoryRouter } from './routes/paymentHistory';
import { createProductsRouter } from './routes/products';
import { createReportsRouter } from './routes/reports';
import { createShopRouter } from './routes/shop';
import { createStockRouter } from './routes/stock';
import { createThreadsRouter } from './routes/threads';
import type { FakeServerState } from './state';

export interface FakeServer {
  url: string;
  state: FakeServerState;
  faults: Faults;
  live: LiveServer;
  stop(): Promise<void>;
}

/** Serves the API's routes from `state`. The business rules stay with the real server's tests. */
export async function startFakeServer(state: FakeServerState): Promise<FakeServer> {
  const faults = new Faults();
  const httpServer = express()
    .use(express.json(), faults.middleware)
    .use(createPasswordResetRouter(state))
    .use(createAuthRouter(state))
    .use(createAccountRouter(state))
    .use(createShopRouter(state))
    .use(createProductsRouter(state))
    .use(createImagesRouter(state))
    .use(createStockRouter(state))
    .use(createOrdersRouter(state))
    .use(createOrderPaymentsRouter(state))
    .use(createManualOrdersRouter(state))
    .use(createPaymentHistoryRouter(state))
    .use(createDashboardRouter(state))
    .use(createReportsRouter(state))
    .use(createNoticesRouter(state))
    .use(createThreadsRouter(state))
    .use(sendHttpError)
    .listen(0, '127.0.0.1');
  const live = attachLiveServer(httpServer, state);
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    faults,
    live,
    async stop() {
      live.dropConnections();
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
