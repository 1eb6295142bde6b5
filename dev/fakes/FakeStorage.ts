import type { Keychain, PreferenceStorage } from '@app/services/Device';

/** The subset of Web Storage that the fakes keep their state in. */
export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

export function createFakePreferenceStorage(
  store: KeyValueStore,
): PreferenceStorage {
  return {
    getItem: async key => store.getItem(key),
    setItem: async (key, value) => store.setItem(key, value),
  };
}

export function createFakeKeychain(store: KeyValueStore): Keychain {
  return {
    getToken: async () => store.getItem('token'),
    setToken: async token => store.setItem('token', token),
    clearToken: async () => store.removeItem('token'),
  };
}
