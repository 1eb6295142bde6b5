import { v4 as createUuid } from 'uuid';

import { selectRecord } from '@data/database/selectRecords';
import { ThingLimitError } from '@data/errors';
import type { Inventory } from '@data/inventory/Inventory';
import {
  createThingFields,
  type Thing,
  type ThingFields,
} from '@data/records/thing';
import {
  addThing,
  createTestInventory,
  removeThingLimit,
} from '@test/support/testInventory';

import { deleteThings } from './deleteThings';
import { createThings, saveThing } from './saveThing';

function createFieldsList(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createThingFields({ currency: 'USD', name: `Thing ${index}` }),
  );
}

function editThing(
  inventory: Inventory,
  thing: Thing,
  changes: Partial<ThingFields>,
) {
  return saveThing(inventory, {
    id: thing.id,
    initialFields: thing,
    fields: { ...thing, ...changes },
  });
}

test('stores every field', async () => {
  const inventory = await createTestInventory();
  const fields = {
    details: [
      { label: 'Lens', value: '40 mm' },
      { label: 'Lens', value: '90 mm' },
    ],
    purchaseDate: '2023-12-31',
    value: '320.00',
    quantity: 2,
    serial: '007',
    geoPoint: {
      lat: 47.66,
      lng: -122.33,
      accuracyM: 8,
      address: null,
      capturedAt: '2027-01-10T10:00:00.000Z',
    },
  };

  const { id } = await addThing(inventory, 'Camera', fields);

  expect(await selectRecord(inventory.database, 'things', id)).toMatchObject(
    fields,
  );
});

test('saving a new Thing twice at once creates one Thing', async () => {
  const inventory = await createTestInventory();
  const edit = {
    id: createUuid(),
    fields: createThingFields({ currency: 'USD', name: 'Drill' }),
  };

  await Promise.all([saveThing(inventory, edit), saveThing(inventory, edit)]);

  expect(inventory.catalog.thingCount).toBe(1);
});

test('an unchanged Thing keeps its stamps', async () => {
  const inventory = await createTestInventory();
  const thing = await addThing(inventory, 'Drill');

  expect(await editThing(inventory, thing, { name: 'Drill ' })).toEqual(thing);
});

test('an edit keeps a field that changed while the editor was open', async () => {
  const inventory = await createTestInventory();
  const thing = await addThing(inventory, 'Drill');
  await editThing(inventory, thing, { notes: 'From another device' });

  const saved = await editThing(inventory, thing, { name: 'Cordless drill' });

  expect(saved).toMatchObject({
    name: 'Cordless drill',
    notes: 'From another device',
  });
});

test('an edited value keeps the currency that the editor showed', async () => {
  const inventory = await createTestInventory();
  const thing = await addThing(inventory, 'Drill', { value: '10.00' });
  await editThing(inventory, thing, { value: '1500', currency: 'JPY' });

  const saved = await editThing(inventory, thing, { value: '12.50' });

  expect(saved).toMatchObject({ value: '12.50', currency: 'USD' });
});

test('an edit brings back a Thing deleted while the editor was open', async () => {
  const inventory = await createTestInventory();
  const thing = await addThing(inventory, 'Drill');
  await deleteThings(inventory, [thing.id], 'parent');

  await editThing(inventory, thing, { name: 'Cordless drill' });

  expect(inventory.catalog.getThing(thing.id)?.name).toBe('Cordless drill');
});

test('updatedAt advances when the clock goes back', async () => {
  let time = Date.parse('2027-01-10T10:00:00Z');
  const inventory = await createTestInventory({ getTime: () => time });
  const thing = await addThing(inventory, 'Drill');
  time -= 86_400_000;

  const saved = await editThing(inventory, thing, { name: 'Saw' });

  expect(saved.updatedAt).toBe('2027-01-10T10:00:00.001Z');
});

describe('the Thing limit', () => {
  test('rejects the 51st Thing', async () => {
    const inventory = await createTestInventory();
    await createThings(inventory, createFieldsList(50));

    await expect(addThing(inventory, 'Extra')).rejects.toThrow(ThingLimitError);
    expect(inventory.catalog.thingCount).toBe(50);
  });

  test('rejects a whole batch and reports how many fit', async () => {
    const inventory = await createTestInventory();
    await createThings(inventory, createFieldsList(48));

    await expect(
      createThings(inventory, createFieldsList(3)),
    ).rejects.toMatchObject({ availableCount: 2 });
    expect(inventory.catalog.thingCount).toBe(48);
  });

  test('does not count a deleted Thing', async () => {
    const inventory = await createTestInventory();
    await createThings(inventory, createFieldsList(49));
    const thing = await addThing(inventory, 'Drill');
    await deleteThings(inventory, [thing.id], 'parent');

    await addThing(inventory, 'Replacement');

    expect(inventory.catalog.thingCount).toBe(50);
  });

  test('allows edits after a downgrade', async () => {
    const inventory = await createTestInventory();
    await removeThingLimit(inventory);
    await createThings(inventory, createFieldsList(59));
    const thing = await addThing(inventory, 'Drill');
    await inventory.runTransaction(transaction =>
      transaction.setMetadata({ thingLimit: 50 }),
    );

    const saved = await editThing(inventory, thing, { name: 'Renamed' });

    expect(saved.name).toBe('Renamed');
  });
});
