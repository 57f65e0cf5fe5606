import type { Page } from '@playwright/test';

import {
  fillFields,
  getButton,
  getText,
  openTab,
  signIn,
  signOut,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';

const NEW_PASSWORD = 'a-new-password';

async function changePassword(page: Page, currentPassword: string) {
  await openTab(page, 'Settings');
  await getButton(page, 'Change password').click();
  await fillFields(page, { 'Current password': currentPassword, 'New password': NEW_PASSWORD });
  await getButton(page, 'Save new password').click();
  await expect(getText(page, 'Password changed')).toBeVisible();
}

test('a forgotten password is reset with the code sent over SMTP', async ({ page, shop }) => {
  const { email } = shop.credentials;
  await page.goto('/');
  await fillFields(page, { Email: email });
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  const [code] = /\b\d{6}\b/.exec((await waitForMail(email)).text);
  await fillFields(page, { Code: code, 'New password': NEW_PASSWORD });
  await getButton(page, 'Save and sign in').click();

  await signOut(page);
  await submitSignIn(page, { email, password: NEW_PASSWORD });
  await expect(getText(page, 'Today’s sales')).toBeVisible();
});

test('changing the password signs out only the other phone', async ({ page, browser, shop }) => {
  const otherPage = await browser.newPage();
  await signIn(otherPage, shop.credentials);
  await signIn(page, shop.credentials);

  await changePassword(page, shop.credentials.password);

  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await otherPage.close();
});

test('a deleted account can no longer sign in', async ({ page, shop }) => {
  await shop.placeOrder(await shop.createProduct(), 1);
  await signIn(page, shop.credentials);
  await openTab(page, 'Settings');

  await getButton(page, 'Delete account').click();
  await fillFields(page, { 'Your password': shop.credentials.password });
  await getButton(page, 'Delete my account').click();

  await submitSignIn(page, shop.credentials);
  await expect(getText(page, 'Email or password is incorrect')).toBeVisible();
});

test('the appearance survives a restart', async ({ page, shop }) => {
  await signIn(page, shop.credentials);
  await openTab(page, 'Settings');
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await getButton(page, 'Close').click();

  await page.reload();

  await openTab(page, 'Settings');
  await expect(getButton(page, /^Appearance/)).toContainText('Dark');
});
