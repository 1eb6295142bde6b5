import {
  addAttachments,
  deleteAttachments,
} from '@data/attachments/attachmentRepository';
import type { Inventory, InventoryOptions } from '@data/inventory/Inventory';
import { createThingFields } from '@data/records/thing';
import { deleteThings } from '@data/things/deleteThings';
import { createThings, saveThing } from '@data/things/saveThing';
import { createGarage } from '@test/support/garage';
import {
  addThing,
  createPhotoDraft,
  createTestInventory,
} from '@test/support/testInventory';

import { listThings, type ThingFilter } from './listThings';
import type { SortOrder } from './sortOrders';

function listNames(
  inventory: Inventory,
  order: SortOrder,
  filter: ThingFilter = {},
) {
  return listThings(inventory.catalog, order, filter).map(thing => thing.name);
}

async function createInventoryWith(
  names: string[],
  options: Partial<InventoryOptions> = {},
) {
  const inventory = await createTestInventory(options);
  for (const name of names) {
    await addThing(inventory, name);
  }
  return inventory;
}

test("six chairs at 40, two levels down, make their space's total 240", async () => {
  const { inventory, garage, box } = await createGarage();

  await addThing(inventory, 'Chair', {
    parentId: box.id,
    value: '40.00',
    quantity: 6,
  });

  expect(inventory.catalog.getContentsValue(garage.id)).toEqual([
    { amount: '240.00', currency: 'USD' },
  ]);
});

test('names sort naturally', async () => {
  const inventory = await createInventoryWith(['Box 10', 'box 2', 'Attic']);

  expect(listNames(inventory, 'name')).toEqual(['Attic', 'box 2', 'Box 10']);
});

test.each([
  ['de-DE', ['Äpfel', 'Zebra']],
  ['sv-SE', ['Zebra', 'Äpfel']],
])('names sort by the rules of %s', async (locale, expected) => {
  const inventory = await createInventoryWith(['Zebra', 'Äpfel'], { locale });

  expect(listNames(inventory, 'name')).toEqual(expected);
});

test('Things added together are listed by name', async () => {
  const inventory = await createTestInventory();
  const names = Array.from({ length: 12 }, (_, index) => `Book ${index + 1}`);

  await createThings(
    inventory,
    names.map(name => createThingFields({ currency: 'USD', name })),
  );

  expect(listNames(inventory, 'updated')).toEqual(names);
});

test('a sorted list follows later writes', async () => {
  const { inventory, bike, drill } = await createGarage();
  listNames(inventory, 'name');

  await saveThing(inventory, { id: bike.id, fields: { ...bike, name: 'Van' } });
  await deleteThings(inventory, [drill.id], 'parent');
  await addThing(inventory, 'Axe');

  expect(listNames(inventory, 'name')).toEqual([
    'Axe',
    'Box A',
    'Garage',
    'House',
    'Van',
  ]);
});

test('the space filter includes every descendant', async () => {
  const { inventory, garage } = await createGarage();

  expect(listNames(inventory, 'name', { ancestorId: garage.id })).toEqual([
    'Bike',
    'Box A',
    'Drill',
  ]);
});

test('a search combines with a filter', async () => {
  const { inventory } = await createGarage();

  expect(listNames(inventory, 'name', { query: 'b', kind: 'item' })).toEqual([
    'Bike',
  ]);
});

test('tree walks end on a cycle that sync has not repaired yet', async () => {
  const { inventory, house, garage, getPath } = await createGarage();

  await inventory.runTransaction(
    transaction =>
      transaction.putRecord('things', { ...house, parentId: garage.id }),
    'sync',
  );

  expect(getPath(garage)).toBe('House › Garage');
  expect(inventory.catalog.getDescendants(garage.id)).toHaveLength(4);
});

describe('the cover', () => {
  async function createThingWithChosenCover() {
    const inventory = await createTestInventory();
    const first = await createPhotoDraft(inventory);
    const chosen = await createPhotoDraft(inventory);
    const { id } = await addThing(inventory, 'A', { coverPhotoId: chosen.id });
    await addAttachments(inventory, id, [first, chosen]);
    return { inventory, id, first, chosen };
  }

  test('is the chosen photo', async () => {
    const { inventory, id, chosen } = await createThingWithChosenCover();

    expect(inventory.catalog.getThing(id)?.cover?.id).toBe(chosen.id);
  });

  test('falls back to the first photo', async () => {
    const { inventory, id, first, chosen } = await createThingWithChosenCover();

    await deleteAttachments(inventory, [chosen.id]);

    expect(inventory.catalog.getThing(id)?.cover?.id).toBe(first.id);
  });
});
