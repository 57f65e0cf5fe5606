import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderReports } from '../../../../dev/testing';

it.each([
  [/Customers, items and amounts/, /^orders-/],
  [/Amounts, methods and references/, /^payments-/],
])('shares the CSV file of the option %s', async (optionName, expectedFileName) => {
  const { services } = await renderReports();
  await pressButton('Export');

  await pressButton(optionName);

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(expectedFileName), mimeType: 'text/csv' },
    ]),
  );
});

it('shows progress while the file is prepared', async () => {
  await renderReports({ setUpFaults: (faults) => faults.delayRequests('GET /reports/export') });
  await pressButton('Export');

  await pressButton(/Delivered orders/);

  expect(
    await screen.findByRole('button', { name: /Delivered orders/, busy: true }),
  ).toBeOnTheScreen();
});

it('shows a failure in the sheet', async () => {
  await renderReports({ setUpFaults: (faults) => faults.failRequests('GET /reports/export') });
  await pressButton('Export');

  await pressButton(/Delivered orders/);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
