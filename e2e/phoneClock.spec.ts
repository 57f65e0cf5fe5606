import { addDays, differenceInMinutes, subHours } from 'date-fns';

import { getButton, getText, openNewestOrder, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

for (const [direction, dayOffset] of Object.entries({ fast: 1, slow: -1 })) {
  test.describe(`on a phone whose clock is a day ${direction}`, () => {
    test.beforeEach(({ page }) => page.clock.install({ time: addDays(new Date(), dayOffset) }));

    test('a transition queued for an hour keeps the true time of its tap', async ({
      page,
      context,
      shop,
      api,
    }) => {
      const { id } = await shop.placeOrder(
        await shop.createProduct(),
        2,
        [],
        subHours(new Date(), 48),
      );
      await signIn(page, shop.credentials);
      await openNewestOrder(page, 'Pending');
      await context.setOffline(true);
      await getButton(page, 'Confirm order').click();

      await page.clock.fastForward('01:00:00');
      await context.setOffline(false);

      await expect.poll(() => api.getOrder(id)).toMatchObject({ status: 'Confirmed' });
      const { history } = await api.getOrder(id);
      expect(differenceInMinutes(new Date(), history[1].at, { roundingMethod: 'round' })).toBe(60);
    });

    test('an order shows its true age', async ({ page, shop }) => {
      await shop.placeOrder(await shop.createProduct(), 2, [], subHours(new Date(), 2.5));

      await signIn(page, shop.credentials);

      await expect(getText(page, '#1001 · 1 item · 2 h')).toBeVisible();
    });
  });
}
