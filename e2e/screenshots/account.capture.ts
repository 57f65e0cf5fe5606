import { expect } from '@playwright/test';

import { fillFields, getButton, getField, openTab } from '../support/actions';
import { captureDemoScreen, captureScreen } from './captureScreen';

const SETTINGS_BUTTONS = {
  'account-edit-shop': /^Kashmir Dry Fruits/,
  'account-appearance-sheet': /^Appearance/,
  'account-change-password': 'Change password',
  'account-delete': 'Delete account',
};

for (const [name, buttonName] of Object.entries(SETTINGS_BUTTONS)) {
  captureDemoScreen(name, async (page) => {
    await openTab(page, 'Settings');
    await getButton(page, buttonName).click();
  });
}

captureScreen('account-reset-email', async (page) => {
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
});

captureScreen('account-reset-code', async (page, { email }) => {
  await page.goto('/');
  await fillFields(page, { Email: email });
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Code')).toBeVisible();
});
