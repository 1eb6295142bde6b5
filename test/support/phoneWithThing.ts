import type { Inventory } from '@data/inventory/Inventory';

import { createTestServices, type TestServices } from './createTestServices';
import { addThing, createTestInventory } from './testInventory';

export interface PhoneWithThing {
  inventory: Inventory;
  services: TestServices;
  thingId: string;
}

/** Arranges a phone that holds one Thing. Pass the result to `renderApp`. */
export async function createPhoneWithThing(
  name: string,
): Promise<PhoneWithThing> {
  const inventory = await createTestInventory();
  const { id } = await addThing(inventory, name);
  return { inventory, services: createTestServices(inventory), thingId: id };
}
