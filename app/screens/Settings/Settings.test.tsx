import { screen, waitFor } from '@testing-library/react-native';

import { darkPalette } from '@/config';

import { createFakePush, SETTINGS_URL } from '../../../dev/fakes';
import {
  buildOrder,
  openTab,
  pressButton,
  pressControl,
  pressSheetButton,
  renderApp,
  selectOption,
} from '../../../dev/testing';

it('ends the session on the server when the vendor signs out', async () => {
  const { server } = await renderApp();
  await openTab('Settings');

  await pressButton('Sign out');
  await pressSheetButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(server.state.sessionToken).toBeNull();
});

it('warns about queued changes before signing out', async () => {
  const { server } = await renderApp({ orders: [buildOrder()] });
  server.faults.delayRequests('POST /orders/:id/status');
  await pressButton(/Meera Nair/);
  await pressButton('Confirm order');
  await pressButton('Back');
  await openTab('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

it('saves a toggle without changing the others', async () => {
  const { server } = await renderApp();
  await openTab('Settings');

  await pressControl('switch', 'Low stock');

  await waitFor(() =>
    expect(server.state.shop.notificationPrefs).toEqual({
      newOrder: true,
      payment: true,
      lowStock: false,
      inquiry: true,
    }),
  );
});

it('restores a toggle that could not be saved', async () => {
  await renderApp({
    setUpFaults: (faults) => faults.failRequests('PATCH /shop/notification-prefs', 503),
  });
  await openTab('Settings');

  await pressControl('switch', 'Low stock');

  await screen.findByText(/This needs a connection/);
  expect(screen.getByRole('switch', { name: 'Low stock' })).toBeChecked();
});

it('links to the phone’s settings when notifications are denied', async () => {
  const { services } = await renderApp({ services: { push: createFakePush('denied') } });
  await openTab('Settings');

  await pressButton('Turn on');

  expect(services.links.openedUrls).toEqual([SETTINGS_URL]);
});

it('requests the notification permission when it is undetermined', async () => {
  const { services } = await renderApp({ services: { push: createFakePush('undetermined') } });
  await openTab('Settings');

  await pressButton('Turn on');

  expect(await services.push.getPermission()).toBe('granted');
});

it('applies the dark appearance', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/Appearance/);
  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
    color: darkPalette.text,
  });
});
