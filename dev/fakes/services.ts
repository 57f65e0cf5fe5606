import type { Coordinates, Services } from '@/services';

import { version } from '../../package.json';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { FakeCalendar } from './FakeCalendar';
import { FakePinMap } from './FakePinMap';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakePhotos } from './photos';
import { createFakePush, type FakePush } from './push';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createMemoryStorage } from './storage';

export const FAKE_COORDINATES: Coordinates = { lat: 28.6577, lng: 77.2206 };

/** `Services` with the controls that tests use to script and observe the device. */
export interface FakeServices extends Services {
  connectivity: FakeConnectivity;
  links: FakeLinks;
  push: FakePush;
  sharing: FakeSharing;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    // Port 0 accepts no connections, so a test cannot reach a development server by accident.
    serverUrl: 'http://127.0.0.1:0',
    appVersion: version,
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    locale: { languageTag: 'en-IN', currency: 'INR', timeZone: 'Asia/Kolkata' },
    location: {
      getCurrentPosition: async () => ({ status: 'granted', coordinates: FAKE_COORDINATES }),
    },
    links: createFakeLinks(),
    photos: createFakePhotos(),
    push: createFakePush(),
    sharing: createFakeSharing(),
    datePicker: { Calendar: FakeCalendar },
    hideSplashScreen: () => Promise.resolve(),
    setNativeAppearance: () => undefined,
    PinMap: FakePinMap,
    ...overrides,
  };
}
