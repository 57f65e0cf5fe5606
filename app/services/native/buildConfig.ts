import { Platform } from 'react-native';
import Config from 'react-native-config';

// The iOS simulator shares the computer's loopback interface; `npm run android` forwards the port.
const DEVELOPMENT_SERVER_URL = 'http://localhost:8080';

export function getServerUrl(): string {
  const serverUrl = Config.SERVER_URL || DEVELOPMENT_SERVER_URL;
  if (!__DEV__ && !serverUrl.startsWith('https://')) {
    throw new Error(`invalid SERVER_URL "${serverUrl}": a release build requires https://`);
  }
  return serverUrl.replace(/\/+$/, '');
}

/** Google Maps crashes on Android without an API key; Apple Maps needs none. */
export function hasMapProvider(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
