import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

import type { LocationService, PositionResult } from '../types';

const POSITION_TIMEOUT_MS = 15_000;
const POSITION_MAX_AGE_MS = 60_000;

async function requestAndroidPermission(): Promise<PositionResult['status']> {
  // From Android 12 both must be requested together, and the user may grant only the coarse one.
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

async function requestIosPermission(): Promise<PositionResult['status']> {
  const result = await Geolocation.requestAuthorization('whenInUse');
  return result === 'granted' || result === 'denied' ? result : 'unavailable';
}

function readPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS, maximumAge: POSITION_MAX_AGE_MS },
    );
  });
}

export const location: LocationService = {
  async getCurrentPosition() {
    const status =
      Platform.OS === 'ios' ? await requestIosPermission() : await requestAndroidPermission();
    return status === 'granted' ? readPosition() : { status };
  },
};
