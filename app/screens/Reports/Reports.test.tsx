import { screen } from '@testing-library/react-native';

import { buildReport, buildRevenueBucket, renderReports } from '../../../dev/testing';

it('shows an empty period with a dash for its average', async () => {
  await renderReports();

  expect(screen.getByText('No sales in this period')).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
});

it('shows each figure’s change against the previous period', async () => {
  const report = buildReport({
    revenueMinor: 3000_00,
    orderCount: 3,
    averageOrderValueMinor: 1000_00,
    previous: { revenueMinor: 2500_00, orderCount: 2, averageOrderValueMinor: 1250_00 },
  });

  await renderReports({ reports: [report] });

  expect(screen.getByLabelText('Up 20%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Up 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down 20%')).toBeOnTheScreen();
});

it('shows no change against a period without sales', async () => {
  await renderReports({ reports: [buildReport({ revenueMinor: 3000_00, orderCount: 3 })] });

  expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
});

it('gives a screen reader each bar’s hour and value', async () => {
  const revenueBuckets = [
    buildRevenueBucket('2025-06-03'),
    buildRevenueBucket('2025-06-03', {
      startsAt: '2025-06-03T14:00:00+05:30',
      revenueMinor: 3600_00,
      orderCount: 2,
    }),
  ];

  await renderReports({ reports: [buildReport({ orderCount: 2, revenueBuckets })] });

  expect(screen.getByLabelText('12:00 am · ₹0.00 · 0 orders')).toBeOnTheScreen();
  expect(screen.getByLabelText('2:00 pm · ₹3,600.00 · 2 orders')).toBeOnTheScreen();
});

it('lists a top product with its packs and revenue', async () => {
  const topProducts = [
    { productId: 'figs', name: 'Dried Figs', thumbnailUrl: null, qty: 4, revenueMinor: 2280_00 },
  ];

  await renderReports({ reports: [buildReport({ topProducts })] });

  expect(screen.getByText('Dried Figs')).toBeOnTheScreen();
  expect(screen.getByText('4 packs')).toBeOnTheScreen();
  expect(screen.getByText('₹2,280.00')).toBeOnTheScreen();
});

it('lists refunds apart from the payment methods', async () => {
  const report = buildReport({
    paymentsByMethod: [{ method: 'card', amountMinor: 900_00 }],
    refundedMinor: 200_00,
  });

  await renderReports({ reports: [report] });

  expect(screen.getByText('₹900.00')).toBeOnTheScreen();
  expect(screen.getByText(/^[-−]₹200\.00/)).toBeOnTheScreen();
});
