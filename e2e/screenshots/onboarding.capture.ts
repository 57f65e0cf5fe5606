import type { Page } from '@playwright/test';

import type { Credentials } from '@/api/generated';

import { DEMO_SHOP } from '../../dev/demo/shop';
import {
  fillFields,
  getButton,
  getText,
  openTab,
  registerAccount,
  submitSignIn,
} from '../support/actions';
import { captureScreen } from './captureScreen';

async function fillShopSetup(page: Page, credentials: Credentials): Promise<void> {
  await registerAccount(page, credentials);
  await fillFields(page, {
    'Shop name': DEMO_SHOP.name,
    'Contact phone': DEMO_SHOP.phone,
    Address: DEMO_SHOP.addressText,
  });
}

captureScreen('sign-in', async (page) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
});

captureScreen('sign-in-rejected', async (page, credentials) => {
  await page.goto('/');
  await submitSignIn(page, credentials);
  await page.getByRole('alert').waitFor();
});

captureScreen('register', async (page) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
});

captureScreen('shop-setup', fillShopSetup);

captureScreen('shop-setup-pinned', async (page, credentials) => {
  await fillShopSetup(page, credentials);
  await getButton(page, /Pin my location/).click();
});

captureScreen('shop-setup-currency-sheet', async (page, credentials) => {
  await fillShopSetup(page, credentials);
  await getButton(page, /^Currency/).click();
});

function captureEmptyScreen(name: string, openScreen: (page: Page) => Promise<void>): void {
  captureScreen(`${name}-empty`, async (page, credentials) => {
    await fillShopSetup(page, credentials);
    await getButton(page, 'Open my shop').click();
    await getText(page, 'Add your first product').waitFor();
    await openScreen(page);
  });
}

for (const tab of ['Dashboard', 'Orders', 'Products', 'Inquiries'] as const) {
  captureEmptyScreen(tab.toLowerCase(), (page) => openTab(page, tab));
}

captureEmptyScreen('notifications', (page) => getButton(page, 'Notifications').click());
