import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressButton, renderApp } from '../../../dev/testing';

async function changePassword(currentPassword: string, newPassword: string) {
  await openTab('Settings');
  await pressButton(/Change password/);
  await fillFields({ 'Current password': currentPassword, 'New password': newPassword });
  await pressButton('Save new password');
}

it('changes the password', async () => {
  const { server } = await renderApp();

  await changePassword('correct-password', 'new-password');

  await screen.findByText('Password changed');
  expect(server.state.password).toBe('new-password');
});

it.each([
  ['wrong-password', 'new-password', 'This password is incorrect'],
  ['correct-password', 'short', 'Use at least 8 characters'],
])('rejects a change from "%s" to "%s"', async (currentPassword, newPassword, expectedError) => {
  await renderApp();

  await changePassword(currentPassword, newPassword);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});
