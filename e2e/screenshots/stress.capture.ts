import type { Page } from '@playwright/test';

import {
  LONG_NAMED_CUSTOMER,
  LONG_PRODUCT_NAME,
  STRESS_CREDENTIALS,
} from '../../dev/demo/stressShop';
import {
  getButton,
  getText,
  openNewestOrder,
  openProduct,
  openTab,
  openThread,
  TAB_NAMES,
} from '../support/actions';
import { openNewOrder, pickProducts } from '../support/newOrderActions';
import { openReport } from '../support/reportActions';
import { captureDemoScreen } from './captureScreen';

function captureStressScreen(name: string, openScreen: (page: Page) => Promise<void>): void {
  captureDemoScreen(`stress-${name}`, openScreen, STRESS_CREDENTIALS);
}

for (const tab of TAB_NAMES) {
  captureStressScreen(tab.toLowerCase(), (page) => openTab(page, tab));
}

captureStressScreen('order', (page) => openNewestOrder(page, 'Pending'));
captureStressScreen('editor', (page) => openProduct(page, LONG_PRODUCT_NAME));
captureStressScreen('payments', (page) => getButton(page, /Payments/).click());
captureStressScreen('reports', (page) => openReport(page, 'Month'));
captureStressScreen('thread', (page) => openThread(page, LONG_NAMED_CUSTOMER.name));
captureStressScreen('notifications', (page) => getButton(page, /^Notifications/).click());

captureStressScreen('order-bottom', async (page) => {
  await openNewestOrder(page, 'Pending');
  await getButton(page, 'Record payment').scrollIntoViewIfNeeded();
});

captureStressScreen('payment-sheet', async (page) => {
  await openNewestOrder(page, 'Pending');
  await getButton(page, 'Record payment').click();
});

captureStressScreen('stock-sheet', async (page) => {
  await openProduct(page, LONG_PRODUCT_NAME);
  await getButton(page, 'Adjust stock').click();
});

captureStressScreen('new-order', async (page) => {
  await openNewOrder(page);
  await pickProducts(page, [LONG_PRODUCT_NAME]);
  await getButton(page, 'Done').click();
});

captureStressScreen('reports-bottom', async (page) => {
  await openReport(page, 'Month');
  await getText(page, /^Payments count on/).scrollIntoViewIfNeeded();
});
