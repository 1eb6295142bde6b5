import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PreferenceStorage } from '@app/services/Device';

import { withStorageErrors } from './storageErrors';

export function createPreferenceStorage(): PreferenceStorage {
  const storage = createAsyncStorage('preferences');
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) =>
      withStorageErrors(() => storage.setItem(key, value)),
  };
}
