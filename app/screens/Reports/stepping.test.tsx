import { screen } from '@testing-library/react-native';

import {
  buildReport,
  buildRevenueBucket,
  createDatePicker,
  pressButton,
  renderReports,
  retryWithoutFaults,
  selectOption,
} from '../../../dev/testing';

const TUESDAY = buildReport({ startDate: '2025-06-03', revenueMinor: 300_00 });
const MONDAY = buildReport({
  startDate: '2025-06-02',
  previousDate: '2025-06-01',
  nextDate: '2025-06-03',
  revenueMinor: 200_00,
});
const WEEK = buildReport({
  period: 'week',
  startDate: '2025-06-02',
  endDate: '2025-06-08',
  previousDate: '2025-05-26',
  revenueMinor: 500_00,
  orderCount: 2,
  revenueBuckets: [
    buildRevenueBucket('2025-06-02', { revenueMinor: 200_00, orderCount: 1 }),
    buildRevenueBucket('2025-06-03', { revenueMinor: 300_00, orderCount: 1 }),
  ],
});
const OPTIONS = { reports: [TUESDAY, MONDAY, WEEK] };

it('stops at the present period', async () => {
  await renderReports(OPTIONS);

  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

it('steps to the previous period', async () => {
  await renderReports(OPTIONS);

  await pressButton('Previous period');

  expect(await screen.findByText('2 Jun 2025')).toBeOnTheScreen();
  expect(screen.getByText('₹200.00')).toBeOnTheScreen();
});

it('returns to today', async () => {
  await renderReports(OPTIONS);
  await pressButton('Previous period');

  await pressButton('Back to today');

  expect(await screen.findByText('3 Jun 2025')).toBeOnTheScreen();
});

it('opens the picked date', async () => {
  await renderReports({ ...OPTIONS, services: { datePicker: createDatePicker('2025-06-02') } });

  await pressButton(/3 Jun 2025/);
  await pressButton('OK');

  expect(await screen.findByText('₹200.00')).toBeOnTheScreen();
});

it('keeps the title with its own figures while the next period loads', async () => {
  const { server } = await renderReports(OPTIONS);
  server.faults.delayRequests('GET /reports');

  await selectOption('Week');

  expect(screen.getByText('3 Jun 2025')).toBeOnTheScreen();
  expect(screen.getByText('₹300.00')).toBeOnTheScreen();
});

it('loads the selected period on Retry after a failure', async () => {
  const { server } = await renderReports(OPTIONS);
  server.faults.failRequests('GET /reports');
  await selectOption('Week');
  await screen.findByText(/Something went wrong/);

  await retryWithoutFaults(server);

  expect(await screen.findByText('₹500.00')).toBeOnTheScreen();
});

it('opens a day’s report from its bar', async () => {
  await renderReports(OPTIONS);
  await selectOption('Week');

  await pressButton('2 Jun · ₹200.00 · 1 order');
  await pressButton('See Mon, 2 Jun in detail');

  expect(await screen.findByText('2 Jun 2025')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
});
