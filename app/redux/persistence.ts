import type { PreferenceStorage } from '@app/services/Device';

import { type Preferences, preferencesSchema } from './preferencesSlice';
import type { AppStore } from './store';

export const PREFERENCES_KEY = 'preferences';

/** Unreadable preferences give the defaults: they must not keep the inventory closed. */
export async function loadPreferences(
  storage: PreferenceStorage,
  regionCurrency: string,
): Promise<Preferences> {
  const storedValues: Partial<Preferences> = await storage
    .getItem(PREFERENCES_KEY)
    .then(json => JSON.parse(json ?? '{}'))
    .catch(() => ({}));
  return preferencesSchema.parse({ currency: regionCurrency, ...storedValues });
}

/** Writes the preferences to `storage` after each change. */
export function persistPreferences(
  store: AppStore,
  storage: PreferenceStorage,
): void {
  let savedPreferences = store.getState().preferences;
  store.subscribe(() => {
    const { preferences } = store.getState();
    if (preferences !== savedPreferences) {
      savedPreferences = preferences;
      storage
        .setItem(PREFERENCES_KEY, JSON.stringify(preferences))
        .catch(error => console.warn('Failed to save the preferences', error));
    }
  });
}
