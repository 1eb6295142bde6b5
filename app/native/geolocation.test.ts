import { PermissionsAndroid } from 'react-native';
import NativeGeolocation from '@react-native-community/geolocation';

import { setPlatform } from '@test/native/platform';

import { createGeolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = NativeGeolocation.getCurrentPosition as jest.Mock;

function answerAndroidPrompt(fine: string, coarse: string): void {
  setPlatform('android');
  PermissionsAndroid.requestMultiple = jest.fn().mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

beforeEach(() => {
  setPlatform('ios');
  // Like the library, calls back for the first request only.
  jest
    .mocked(NativeGeolocation.requestAuthorization)
    .mockReset()
    .mockImplementationOnce(onSuccess => onSuccess?.());
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 52.5, longitude: 13.4, accuracy: 8 } }),
  );
});

test('configures when-in-use access without prompting', () => {
  createGeolocation();

  expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    }),
  );
  expect(NativeGeolocation.requestAuthorization).not.toHaveBeenCalled();
});

test('returns a fresh fix within 15 s', async () => {
  expect(await createGeolocation().getCurrentPosition()).toEqual({
    status: 'success',
    lat: 52.5,
    lng: 13.4,
    accuracyM: 8,
  });
  expect(getCurrentPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    timeout: 15_000,
    maximumAge: 0,
  });
});

test('a second request on iOS does not wait for authorization again', async () => {
  const geolocation = createGeolocation();
  await geolocation.getCurrentPosition();

  expect(await geolocation.getCurrentPosition()).toMatchObject({
    status: 'success',
  });
});

test.each([
  [1, 'denied'],
  [2, 'failed'],
  [3, 'failed'],
])('maps error code %i to %s', async (code, status) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code, PERMISSION_DENIED: 1 }),
  );

  expect(await createGeolocation().getCurrentPosition()).toEqual({ status });
});

test('a refused Android prompt is a denial', async () => {
  answerAndroidPrompt('never_ask_again', 'never_ask_again');

  expect(await createGeolocation().getCurrentPosition()).toEqual({
    status: 'denied',
  });
});

test('approximate access on Android requests a coarse fix', async () => {
  answerAndroidPrompt('denied', 'granted');

  await createGeolocation().getCurrentPosition();

  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: false,
  });
});

test.each([
  ['the satellite fix', true, 8],
  ['the network fix when satellites time out', false, 40],
])('Android returns %s', async (_name, hasSatellites, accuracyM) => {
  answerAndroidPrompt('granted', 'granted');
  getCurrentPosition.mockImplementation(
    (onSuccess, onError, { enableHighAccuracy }) =>
      enableHighAccuracy && !hasSatellites
        ? onError({ code: 3 })
        : onSuccess({ coords: { accuracy: enableHighAccuracy ? 8 : 40 } }),
  );

  expect(await createGeolocation().getCurrentPosition()).toMatchObject({
    accuracyM,
  });
});

test('location switched off on Android is a denial', async () => {
  answerAndroidPrompt('granted', 'granted');
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 2, POSITION_UNAVAILABLE: 2 }),
  );

  expect(await createGeolocation().getCurrentPosition()).toEqual({
    status: 'denied',
  });
});
