import { getButton, getText, openNewestOrder, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { openReport, openReportAt } from './support/reportActions';

test('acceptance 10: the Day report totals and averages today’s deliveries', async ({
  page,
  shop,
}) => {
  const almonds = await shop.createProduct({ priceMinor: 1200_00 });
  await shop.placeDeliveredOrder(almonds, 1);
  await shop.placeDeliveredOrder(almonds, 2);
  await signIn(page, shop.credentials);

  await openReport(page, 'Day');

  await expect(getText(page, '₹3,600.00').first()).toBeVisible();
  await expect(getText(page, '2')).toBeVisible();
  await expect(getText(page, '₹1,800.00')).toBeVisible();
});

test('the Dashboard’s sales follow a delivery made on another phone', async ({ page, shop }) => {
  await signIn(page, shop.credentials);

  await shop.placeDeliveredOrder(await shop.createProduct(), 2);

  await expect(getButton(page, /Today’s sales/)).toContainText('₹2,400.00');
});

test('an open report follows a delivery made on another phone', async ({ page, shop }) => {
  await signIn(page, shop.credentials);
  await openReport(page, 'Week');

  await shop.placeDeliveredOrder(await shop.createProduct(), 2);

  await expect(getButton(page, /₹2,400\.00 · 1 order/)).toBeVisible();
});

test('the month after 31 January is February', async ({ page, shop }) => {
  await signIn(page, shop.credentials);
  await openReportAt(page, 'Month', '2026-01-31');

  await getButton(page, 'Next period').click();

  await expect(getText(page, 'February 2026')).toBeVisible();
});

test('dragging across the chart selects the bar where the drag ends', async ({ page, shop }) => {
  await shop.placeDeliveredOrder(await shop.createProduct(), 2, new Date('2026-06-01T06:00Z'));
  await signIn(page, shop.credentials);
  await openReportAt(page, 'Week', '2026-06-01');

  await getButton(page, /^1 Jun ·/).dragTo(getButton(page, /^5 Jun ·/), { steps: 10 });

  await expect(getText(page, '5 Jun · ₹0.00 · 0 orders')).toBeVisible();
});

test.describe('a delivery at 00:15 on 1 June in Kolkata, on a phone in Dubai', () => {
  test.use({ timezoneId: 'Asia/Dubai' });

  test.beforeEach(async ({ page, shop }) => {
    await shop.placeDeliveredOrder(await shop.createProduct(), 2, new Date('2026-05-31T18:45Z'));
    await signIn(page, shop.credentials);
  });

  test('shows the shop’s time on the order', async ({ page }) => {
    await openNewestOrder(page, 'Delivered');

    await expect(page.getByRole('listitem').filter({ hasText: 'Delivered' })).toContainText(
      '1 Jun 12:15 am',
    );
  });

  for (const period of ['Week', 'Month'] as const) {
    test(`counts in the ${period} of 1 June`, async ({ page }) => {
      await openReportAt(page, period, '2026-06-01');

      await expect(getButton(page, '1 Jun · ₹2,400.00 · 1 order')).toBeVisible();
    });
  }
});
