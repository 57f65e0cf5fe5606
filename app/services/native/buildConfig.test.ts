import { Platform } from 'react-native';
import Config from 'react-native-config';

import { getServerUrl, hasMapProvider } from './buildConfig';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

it('uses the local server in a debug build without SERVER_URL', () => {
  Config.SERVER_URL = undefined;

  expect(getServerUrl()).toBe('http://localhost:8080');
});

it.each([undefined, 'http://api.example.com'])(
  'rejects SERVER_URL %s in a release build',
  (url) => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    Config.SERVER_URL = url;

    expect(getServerUrl).toThrow('a release build requires https://');
  },
);

it('removes a trailing slash', () => {
  Config.SERVER_URL = 'https://api.example.com/';

  expect(getServerUrl()).toBe('https://api.example.com');
});

it.each([
  ['ios', '', true],
  ['android', '', false],
  ['android', 'key', true],
] as const)('on %s with the Maps key "%s", hasMapProvider is %s', (os, apiKey, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  Config.GOOGLE_MAPS_API_KEY = apiKey;

  expect(hasMapProvider()).toBe(expected);
});
