import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressButton, renderApp } from '../../../dev/testing';

async function deleteAccount(password: string) {
  await openTab('Settings');
  await pressButton(/Delete account/);
  await fillFields({ 'Your password': password });
  await pressButton('Delete my account');
}

it('returns to Sign in after the deletion', async () => {
  await renderApp();

  await deleteAccount('correct-password');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows a wrong password beside its field', async () => {
  await renderApp();

  await deleteAccount('wrong-password');

  expect(await screen.findByText('This password is incorrect')).toBeOnTheScreen();
});
