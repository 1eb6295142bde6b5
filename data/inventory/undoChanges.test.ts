import { v4 as createUuid } from 'uuid';

import { createThingFields } from '@data/records/thing';
import { listDeletedThings } from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { moveThings } from '@data/things/moveThings';
import { saveThing } from '@data/things/saveThing';
import { createGarage } from '@test/support/garage';

import type { Inventory } from './Inventory';
import { undoChanges } from './undoChanges';

async function createCrate(inventory: Inventory) {
  return inventory.runTransaction(transaction => {
    const crate = transaction.createRecord('things', {
      ...createThingFields({ currency: 'USD', name: 'Crate' }),
      kind: 'container',
      id: createUuid(),
    });
    return { crate, changes: transaction.changes };
  });
}

test('undoing a deletion puts the children back inside', async () => {
  const { inventory, garage, drill, getPath } = await createGarage();
  const changes = await deleteThings(inventory, [garage.id], 'topLevel');

  await undoChanges(inventory, changes);

  expect(getPath(drill)).toBe('House › Garage › Box A › Drill');
});

test('undoing a move keeps a later rename', async () => {
  const { inventory, bike, getPath } = await createGarage();
  const changes = await moveThings(inventory, [bike.id], null);
  await saveThing(inventory, {
    id: bike.id,
    initialFields: bike,
    fields: { ...bike, name: 'City bike' },
  });

  await undoChanges(inventory, changes);

  expect(getPath(bike)).toBe('House › Garage › City bike');
});

test('undoing a creation leaves nothing in Recently deleted', async () => {
  const { inventory } = await createGarage();
  const { crate, changes } = await createCrate(inventory);

  await undoChanges(inventory, changes);

  expect(inventory.catalog.getThing(crate.id)).toBeUndefined();
  expect(await listDeletedThings(inventory.database)).toEqual([]);
});

test('undoing a creation keeps a container that was filled since', async () => {
  const { inventory, bike, getPath } = await createGarage();
  const { crate, changes } = await createCrate(inventory);
  await moveThings(inventory, [bike.id], crate.id);

  await undoChanges(inventory, changes);

  expect(getPath(bike)).toBe('Crate › Bike');
});
