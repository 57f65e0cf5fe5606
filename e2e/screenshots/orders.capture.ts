import {
  getButton,
  getText,
  goBack,
  openNewestOrder,
  openOrders,
  openTab,
} from '../support/actions';
import { captureDemoScreen } from './captureScreen';

for (const status of ['Pending', 'Dispatched', 'Delivered', 'Cancelled'] as const) {
  captureDemoScreen(`order-${status.toLowerCase()}`, (page) => openNewestOrder(page, status));
}

captureDemoScreen('order-cancel-sheet', async (page) => {
  await openNewestOrder(page, 'Confirmed');
  await getButton(page, 'Cancel').click();
});

captureDemoScreen('order-dispatch-sheet', async (page) => {
  await openNewestOrder(page, 'Confirmed');
  await getButton(page, 'Dispatch order').click();
});

captureDemoScreen('order-deliver-sheet', async (page) => {
  await openNewestOrder(page, 'Dispatched');
  await getButton(page, 'Mark delivered').click();
});

captureDemoScreen('order-rejected', async (page) => {
  await openTab(page, 'Orders');
  await getButton(page, /Harpreet Kaur/).click();
  await getButton(page, 'Confirm order').click();
  await getText(page, /^Not enough stock for/).waitFor();
});

captureDemoScreen('orders-queued', async (page) => {
  await openNewestOrder(page, 'Pending');
  await page.context().setOffline(true);
  await getButton(page, 'Confirm order').click();
  await goBack(page);
  await openOrders(page, 'Confirmed');
});

captureDemoScreen('orders-search', async (page) => {
  await openTab(page, 'Orders');
  await page.getByRole('searchbox').fill('Meera');
  await getText(page, 'Delivered').first().waitFor();
});

captureDemoScreen('order-payments', async (page) => {
  await openNewestOrder(page, 'Pending');
  await getButton(page, 'Share receipt').scrollIntoViewIfNeeded();
});

captureDemoScreen('order-payment-sheet', async (page) => {
  await openNewestOrder(page, 'Pending');
  await getButton(page, 'Record payment').click();
});

captureDemoScreen('order-deliver-payment-sheet', async (page) => {
  await openNewestOrder(page, 'Dispatched');
  await getButton(page, 'Mark delivered').click();
  await page.getByRole('switch').click();
});

captureDemoScreen('order-refund-sheet', async (page) => {
  await openNewestOrder(page, 'Cancelled');
  await getButton(page, 'Mark refunded').click();
});

captureDemoScreen('order-void-sheet', async (page) => {
  await openTab(page, 'Orders');
  await page.getByRole('searchbox').fill('Lotus');
  await getButton(page, /Delivered Partial/).click();
  await getButton(page, 'Void').click();
});
