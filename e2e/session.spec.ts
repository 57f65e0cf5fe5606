import { getButton, getHeading, getText, killApp, signIn, signOut } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page, shop }) => signIn(page, shop.credentials));

test('the session survives a restart', async ({ page }) => {
  await page.reload();

  await expect(getHeading(page, 'Dashboard')).toBeVisible();
});

test('a signed-out vendor stays signed out after a restart', async ({ page }) => {
  await signOut(page);

  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a 401 returns to Sign in with an explanation', async ({ page, shop }) => {
  // With the app closed, the live socket cannot report the revocation before a request does.
  await killApp(page);
  await shop.revokeSessions();

  await page.goto('/');

  await expect(getText(page, 'You’ve been signed out. Sign in again to carry on.')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
