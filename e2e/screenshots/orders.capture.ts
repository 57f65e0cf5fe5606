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
