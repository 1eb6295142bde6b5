import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '@app/services/Device';

const SERVICE = 'app.holdall.session';

export const keychain: Keychain = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused the token for service ${SERVICE}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
