import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  PositionError: {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
    SETTINGS_NOT_SATISFIED: 5,
  },
}));

const { getCurrentPosition, requestAuthorization } = jest.mocked(Geolocation);

beforeEach(() => {
  jest.restoreAllMocks();
  requestAuthorization.mockResolvedValue('granted');
  getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 12, longitude: 77 } }),
  );
});

it('returns the coordinates', async () => {
  expect(await location.getCurrentPosition()).toEqual({
    status: 'granted',
    coordinates: { lat: 12, lng: 77 },
  });
});

it.each([
  ['denied', 'denied'],
  ['disabled', 'unavailable'],
  ['restricted', 'unavailable'],
] as const)('maps the iOS authorization %s to %s', async (authorization, status) => {
  requestAuthorization.mockResolvedValue(authorization);

  expect(await location.getCurrentPosition()).toEqual({ status });
});

it.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])('maps Android’s fine %s and coarse %s to %s', async (fineResult, coarseResult, status) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fineResult,
    'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
  });

  expect(await location.getCurrentPosition()).toMatchObject({ status });
});

it.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
  ['SETTINGS_NOT_SATISFIED', 'unavailable'],
] as const)('maps the error %s to %s', async (errorName, status) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: PositionError[errorName] }),
  );

  expect(await location.getCurrentPosition()).toEqual({ status });
});
