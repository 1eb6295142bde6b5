import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Inventory } from '@data/inventory/Inventory';
import { createThingFields } from '@data/records/thing';
import { lookUpThing } from '@data/things/deletedThings';
import { createThings } from '@data/things/saveThing';

import { createTestInventory } from './testInventory';

/** Replaces the text of the topmost field that has the label. */
export async function typeText(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1)!, text));
}

export async function readThing(inventory: Inventory, id: string) {
  const lookup = await lookUpThing(inventory.database, id);
  return lookup.status === 'found' ? lookup.thing : null;
}

export async function waitForThing(inventory: Inventory, name: string) {
  const findSummary = () =>
    inventory.catalog.getAllThings('name').find(thing => thing.name === name);
  await waitFor(() => expect(findSummary()).toBeDefined());
  return (await readThing(inventory, findSummary()!.id))!;
}

export async function createInventoryOfSize(thingCount: number) {
  const inventory = await createTestInventory();
  await createThings(
    inventory,
    Array.from({ length: thingCount }, (_, index) =>
      createThingFields({ currency: 'USD', name: `Thing ${index + 1}` }),
    ),
  );
  return inventory;
}
