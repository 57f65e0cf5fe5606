import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, renderApp } from '../../../dev/testing';

async function requestCode() {
  await fillFields({ Email: 'owner@example.com' });
  await pressButton('Forgot password?');
  await pressButton('Send code');
}

async function submitCode(code: string) {
  await fillFields({ Code: code, 'New password': 'new-password' });
  await pressButton('Save and sign in');
}

it.each(['123456', ' 123 456 ', '١٢٣٤٥٦'])('signs in with the code typed as "%s"', async (code) => {
  await renderApp({ sessionToken: null });
  await requestCode();

  await submitCode(code);

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

it.each([
  ['123', 'Enter the 6 digits from the email'],
  ['654321', 'This code is incorrect or has expired'],
])('rejects the code "%s"', async (code, expectedError) => {
  await renderApp({ sessionToken: null });
  await requestCode();

  await submitCode(code);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('says so when the server cannot send mail', async () => {
  const message = 'Password reset is unavailable';
  const { server } = await renderApp({ sessionToken: null });
  server.faults.rejectRequests('POST /auth/password-reset', { code: 'mailUnavailable', message });

  await requestCode();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
