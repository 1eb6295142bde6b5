import { loadPreferences, persistPreferences } from '@app/redux/persistence';
import { type AppStore, createStore } from '@app/redux/store';
import type { Services } from '@app/services/Services';
import { cleanUpInventory } from '@data/inventory/cleanUpInventory';
import { type Inventory, openInventory } from '@data/inventory/Inventory';

export interface Launch {
  inventory: Inventory;
  store: AppStore;
}

/** Opens what every screen needs. A failure changes no stored data. */
export async function launchApp(services: Services): Promise<Launch> {
  const { files, imageResizer, locale, preferenceStorage } = services;
  const [database, preferences] = await Promise.all([
    services.openDatabase(),
    loadPreferences(preferenceStorage, services.regionCurrency),
  ]);
  const inventory = await openInventory({
    database,
    files,
    imageResizer,
    locale,
  });
  // The inventory stays usable without the clean-up, on a full disk for example.
  await cleanUpInventory(inventory).catch(error =>
    console.warn('Failed to clean up the inventory', error),
  );
  const store = createStore(preferences);
  persistPreferences(store, preferenceStorage);
  return { inventory, store };
}
