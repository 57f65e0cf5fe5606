import type { Page, Route } from '@playwright/test';

import { DEMO_CREDENTIALS } from '../../dev/demo/shop';
import {
  getButton,
  getText,
  openProduct,
  openTab,
  openThread,
  submitSignIn,
} from '../support/actions';
import { captureDemoScreen, captureScreen, getSkeleton, waitForContent } from './captureScreen';

const SERVER_ERROR = { code: 'internalError', message: 'Something went wrong. Please try again' };

async function openStockHistory(page: Page): Promise<void> {
  await openProduct(page, 'Dried Figs');
  await getButton(page, 'Stock history').click();
}

/** This order is not among the Dashboard's latest, so it has no cached copy without the lists. */
async function openOrderFromNotice(page: Page): Promise<void> {
  await getButton(page, /^Notifications/).click();
  await getButton(page, /New order.*Anil Desai/)
    .first()
    .click();
}

/** Each screen's name, the API requests that fill it, and the way to it from the Dashboard. */
const SCREENS: [string, RegExp, (page: Page) => Promise<void>][] = [
  ['dashboard', /api\/dashboard/, (page) => openTab(page, 'Dashboard')],
  ['orders', /api\/orders/, (page) => openTab(page, 'Orders')],
  ['order', /api\/orders/, openOrderFromNotice],
  ['products', /api\/products/, (page) => openTab(page, 'Products')],
  ['stock-history', /stock-changes/, openStockHistory],
  ['payments', /api\/payments/, (page) => getButton(page, /Payments/).click()],
  ['reports', /api\/reports/, (page) => getButton(page, /View reports/).click()],
  ['inquiries', /api\/threads/, (page) => openTab(page, 'Inquiries')],
  ['thread', /messages/, (page) => openThread(page, 'Sana Mirza')],
  ['notifications', /api\/notices/, (page) => getButton(page, /^Notifications/).click()],
];

for (const [name, urlPattern, openScreen] of SCREENS) {
  async function openWithRoute(page: Page, handleRoute: (route: Route) => unknown): Promise<void> {
    await page.route(urlPattern, handleRoute);
    await page.goto('/');
    await submitSignIn(page, DEMO_CREDENTIALS);
    await openScreen(page);
  }

  captureScreen(`${name}-loading`, async (page) => {
    await openWithRoute(page, () => undefined);
    await getSkeleton(page).first().waitFor();
  });

  captureScreen(`${name}-error`, async (page) => {
    await openWithRoute(page, (route) => route.fulfill({ status: 500, json: SERVER_ERROR }));
    await getButton(page, 'Retry').waitFor();
  });

  captureDemoScreen(`${name}-offline`, async (page) => {
    await openScreen(page);
    await waitForContent(page);
    await page.context().setOffline(true);
    await getText(page, 'Offline').waitFor();
  });
}
