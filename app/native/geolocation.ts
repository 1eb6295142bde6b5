import { PermissionsAndroid, Platform } from 'react-native';
import NativeGeolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';

import type { Geolocation, PositionResult } from '@app/services/Geolocation';

const FIX_TIMEOUT_MS = 15_000;

/** On Android, POSITION_UNAVAILABLE means that the device's location switch is off. */
function isAccessOff(error: GeolocationError): boolean {
  return (
    error.code === error.PERMISSION_DENIED ||
    (Platform.OS === 'android' && error.code === error.POSITION_UNAVAILABLE)
  );
}

function requestFix(enableHighAccuracy: boolean): Promise<PositionResult> {
  return new Promise(resolve => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'success',
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      error => resolve({ status: isAccessOff(error) ? 'denied' : 'failed' }),
      { enableHighAccuracy, timeout: FIX_TIMEOUT_MS, maximumAge: 0 },
    );
  });
}

async function getAndroidPosition(): Promise<PositionResult> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (results[ACCESS_COARSE_LOCATION] !== 'granted') {
    return { status: 'denied' };
  }
  // A high-accuracy request uses satellites only, which rarely reach indoors.
  const networkFix = requestFix(false);
  if (results[ACCESS_FINE_LOCATION] !== 'granted') {
    return networkFix;
  }
  const satelliteFix = await requestFix(true);
  return satelliteFix.status === 'success' ? satelliteFix : networkFix;
}

export function createGeolocation(): Geolocation {
  let iosAuthorization: Promise<void> | undefined;

  async function getIosPosition(): Promise<PositionResult> {
    // Awaiting the prompt keeps its duration out of the timeout. The library
    // calls back only for the first request; requestFix reports a denial.
    iosAuthorization ??= new Promise(resolve => {
      NativeGeolocation.requestAuthorization(resolve, () => resolve());
    });
    await iosAuthorization;
    return requestFix(true);
  }

  NativeGeolocation.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // iOS must prompt again after "Allow Once" expires.
    skipPermissionRequests: Platform.OS === 'android',
  });
  return {
    getCurrentPosition:
      Platform.OS === 'ios' ? getIosPosition : getAndroidPosition,
  };
}
