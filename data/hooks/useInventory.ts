import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';

import type { Catalog } from '@data/catalog/Catalog';
import type { Inventory } from '@data/inventory/Inventory';
import type { Metadata } from '@data/inventory/metadata';

export const InventoryContext = createContext<Inventory | null>(null);

export function useInventory(): Inventory {
  const inventory = useContext(InventoryContext);
  if (!inventory) {
    throw new Error('useInventory requires an InventoryProvider');
  }
  return inventory;
}

/** Renders again when a write changes the selected value. */
export function useInventoryState<Value>(
  select: (inventory: Inventory) => Value,
): Value {
  const inventory = useInventory();
  const subscribe = useCallback(
    (onChange: () => void) => inventory.subscribe(onChange),
    [inventory],
  );
  return useSyncExternalStore(subscribe, () => select(inventory));
}

export function useCatalog(): Catalog {
  return useInventoryState(inventory => inventory.catalog);
}

export function useMetadata<Key extends keyof Metadata>(
  key: Key,
): Metadata[Key] {
  return useInventoryState(inventory => inventory.metadata[key]);
}

interface ThingUsage {
  thingCount: number;
  /** Null on a plan without a limit. */
  thingLimit: number | null;
}

export function useThingUsage(): ThingUsage {
  return {
    thingCount: useInventoryState(inventory => inventory.catalog.thingCount),
    thingLimit: useMetadata('thingLimit'),
  };
}
