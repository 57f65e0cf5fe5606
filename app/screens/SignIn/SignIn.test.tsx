import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, renderApp } from '../../../dev/testing';

async function signIn(password = 'correct-password') {
  await fillFields({ Email: 'owner@example.com', Password: password });
  await pressButton('Sign in');
}

it('opens the Dashboard for a vendor with a shop', async () => {
  await renderApp({ sessionToken: null });

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('opens Shop Setup for a vendor without a shop', async () => {
  await renderApp({ sessionToken: null, shop: null });

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Set up your shop' })).toBeOnTheScreen();
});

it('says that the credentials are wrong', async () => {
  await renderApp({ sessionToken: null });

  await signIn('wrong-password');

  expect(await screen.findByText('Email or password is incorrect')).toBeOnTheScreen();
});

it('keeps what was typed when the server is unreachable', async () => {
  const { server } = await renderApp({ sessionToken: null });
  server.faults.failRequests('POST /auth/login', 503);

  await signIn();

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('owner@example.com');
});
