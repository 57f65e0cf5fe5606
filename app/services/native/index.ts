import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { version } from '../../../package.json';
import type { Services } from '../types';
import { getServerUrl, hasMapProvider } from './buildConfig';
import { connectivity } from './connectivity';
import { datePicker } from './datePicker';
import { getDeviceLocale } from './locale';
import { location } from './location';
import { photos } from './photos';
import { PinMap } from './PinMap';
import { createPushService } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const nativeServices: Services = {
  serverUrl: getServerUrl(),
  appVersion: version,
  secureStorage,
  keyValueStorage: createAsyncStorage('anjeer'),
  connectivity,
  locale: getDeviceLocale(),
  location,
  links: {
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  },
  photos,
  push: createPushService(),
  sharing,
  datePicker,
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  PinMap: hasMapProvider() ? PinMap : null,
};
