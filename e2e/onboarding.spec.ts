import {
  fillFields,
  getButton,
  getHeading,
  getText,
  registerAccount,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new vendor sets up a shop and sees an empty Dashboard', async ({
  page,
  credentials,
}) => {
  await registerAccount(page, credentials);

  await fillFields(page, {
    'Shop name': 'Kashmir Dry Fruits',
    'Contact phone': '+91 90000 00100',
    Address: '22 Market Road, Bengaluru',
  });
  await getButton(page, /^Currency/).click();
  await page.getByRole('searchbox').fill('INR');
  await getButton(page, /Indian rupee/).click();
  await getButton(page, 'Open my shop').click();

  await expect(getText(page, 'Add your first product')).toBeVisible();
  await expect(getText(page, '₹0.00')).toBeVisible();
  await expect(getButton(page, '0 Pending')).toBeVisible();
  await expect(getButton(page, '0 Low stock')).toBeVisible();
});

test('registration rejects an email that has an account', async ({ page, shop }) => {
  await registerAccount(page, shop.credentials);

  await expect(page.getByRole('alert')).toHaveText(/already/);
});

test('sign-in ignores the case of the email', async ({ page, shop }) => {
  await page.goto('/');

  await submitSignIn(page, { ...shop.credentials, email: shop.credentials.email.toUpperCase() });

  await expect(getHeading(page, 'Dashboard')).toBeVisible();
});

test('sign-in rejects a wrong password', async ({ page, shop }) => {
  await page.goto('/');

  await submitSignIn(page, { ...shop.credentials, password: 'wrong-password' });

  await expect(getText(page, 'Email or password is incorrect')).toBeVisible();
});
