import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'app.holdall.session';

test('stores the token for this device only, without a biometric prompt', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue({ service });

  await keychain.setToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.setToken('token')).rejects.toThrow('refused');
});

test.each([
  [{ password: 'token' }, 'token'],
  [false, null],
])('reads %p as %p', async (credentials, expected) => {
  (getGenericPassword as jest.Mock).mockResolvedValue(credentials);

  expect(await keychain.getToken()).toBe(expected);
});

test('clears the service that holds the token', async () => {
  await keychain.clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
