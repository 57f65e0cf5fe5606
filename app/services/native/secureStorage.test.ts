import { getGenericPassword } from 'react-native-keychain';

import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

it.each([
  [false, null],
  [{ username: 'session', password: 'secret' }, 'secret'],
])('reads the keychain result %j as %j', async (credentials, expectedValue) => {
  jest.mocked(getGenericPassword).mockResolvedValue(credentials);

  expect(await secureStorage.getItem('session')).toBe(expectedValue);
});
