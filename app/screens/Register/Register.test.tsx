import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, renderApp } from '../../../dev/testing';

async function registerAccount(password = 'long-enough') {
  await pressButton('Create an account');
  await fillFields({ Email: 'new@example.com', Password: password });
  await pressButton('Create account');
}

it('leads a new account to Shop Setup', async () => {
  await renderApp({ sessionToken: null });

  await registerAccount();

  expect(await screen.findByRole('heading', { name: 'Set up your shop' })).toBeOnTheScreen();
});

it('requires a password of 8 characters', async () => {
  await renderApp({ sessionToken: null });

  await registerAccount('7-chars');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('shows the server’s error for an email that is taken', async () => {
  const { server } = await renderApp({ sessionToken: null });
  const message = 'This email already has an account';
  server.faults.rejectRequests('POST /auth/register', {
    code: 'emailTaken',
    message,
    fieldErrors: { email: message },
  });

  await registerAccount();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
