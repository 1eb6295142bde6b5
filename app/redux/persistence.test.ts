import {
  createFakePreferenceStorage,
  createMemoryStore,
} from '@dev/fakes/FakeStorage';

import { loadPreferences, PREFERENCES_KEY } from './persistence';

async function loadFromJson(json: string | null) {
  const storage = createFakePreferenceStorage(createMemoryStore());
  if (json !== null) {
    await storage.setItem(PREFERENCES_KEY, json);
  }
  return loadPreferences(storage, 'NZD');
}

test.each([null, 'not JSON', 'null'])(
  'uses the region’s currency when the stored text is %s',
  async json => {
    expect(await loadFromJson(json)).toMatchObject({ currency: 'NZD' });
  },
);

test('keeps the valid preferences beside an invalid one', async () => {
  const preferences = await loadFromJson(
    '{"listView":"carousel","currency":"EUR"}',
  );

  expect(preferences).toMatchObject({ listView: 'cards', currency: 'EUR' });
});
