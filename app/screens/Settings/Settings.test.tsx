import { screen } from '@testing-library/react-native';

import {
  buildOrder,
  openTab,
  pressButton,
  pressSheetButton,
  renderApp,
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
  server.faults.delay('POST /orders/:id/status');
  await pressButton(/Meera Nair/);
  await pressButton('Confirm order');
  await pressButton('Back');
  await openTab('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/1 change hasn’t been sent yet/)).toBeOnTheScreen();
});
