import {
  addAttachments,
  listAttachments,
} from '@data/attachments/attachmentRepository';
import { ThingLimitError } from '@data/errors';
import { listEntries } from '@data/maintenance/entryRepository';
import { createGarage } from '@test/support/garage';
import { addEntry, createPhotoDraft } from '@test/support/testInventory';

import { lookUpThing, purgeThings, restoreThing } from './deletedThings';
import { deleteThings } from './deleteThings';

test('deleting a space keeps its item and its full container', async () => {
  const { inventory, garage, bike, drill, getPath } = await createGarage();

  await deleteThings(inventory, [garage.id], 'parent');

  expect([bike, drill].map(getPath)).toEqual([
    'House › Bike',
    'House › Box A › Drill',
  ]);
});

test('children can move to the top level instead', async () => {
  const { inventory, garage, bike, drill, getPath } = await createGarage();

  await deleteThings(inventory, [garage.id], 'topLevel');

  expect([bike, drill].map(getPath)).toEqual(['Bike', 'Box A › Drill']);
});

test('a child skips an ancestor that is deleted with its parent', async () => {
  const { inventory, garage, box, drill, getPath } = await createGarage();

  await deleteThings(inventory, [garage.id, box.id], 'parent');

  expect(getPath(drill)).toBe('House › Drill');
});

describe('restoring', () => {
  test('returns a Thing to its parent', async () => {
    const { inventory, drill, getPath } = await createGarage();
    await deleteThings(inventory, [drill.id], 'parent');

    await restoreThing(inventory, drill.id);

    expect(getPath(drill)).toBe('House › Garage › Box A › Drill');
  });

  test('uses the top level when the parent is gone', async () => {
    const { inventory, box, drill, getPath } = await createGarage();
    await deleteThings(inventory, [box.id, drill.id], 'parent');

    await restoreThing(inventory, drill.id);

    expect(getPath(drill)).toBe('Drill');
  });

  test('brings back its entries and files', async () => {
    const { inventory, drill } = await createGarage();
    await addEntry(inventory, drill.id);
    await addAttachments(inventory, drill.id, [
      await createPhotoDraft(inventory),
    ]);
    await deleteThings(inventory, [drill.id], 'parent');

    await restoreThing(inventory, drill.id);

    expect(await listEntries(inventory.database, drill.id)).toHaveLength(1);
    expect(await listAttachments(inventory.database, drill.id)).toMatchObject([
      { hasFile: true },
    ]);
  });

  test('is subject to the Thing limit', async () => {
    const { inventory, drill } = await createGarage();
    await deleteThings(inventory, [drill.id], 'parent');
    await inventory.runTransaction(transaction =>
      transaction.setMetadata({ thingLimit: 4 }),
    );

    await expect(restoreThing(inventory, drill.id)).rejects.toThrow(
      ThingLimitError,
    );
  });
});

describe('deleting permanently', () => {
  test('leaves a tombstone and no files', async () => {
    const { inventory, drill } = await createGarage();
    await addAttachments(inventory, drill.id, [
      await createPhotoDraft(inventory),
    ]);
    await deleteThings(inventory, [drill.id], 'parent');

    await purgeThings(inventory, [drill.id]);

    expect(await lookUpThing(inventory.database, drill.id)).toEqual({
      status: 'purged',
    });
    expect(await inventory.files.listNames()).toEqual([]);
  });

  test('spares a Thing that is not deleted', async () => {
    const { inventory, drill } = await createGarage();

    await purgeThings(inventory, [drill.id]);

    expect(inventory.catalog.getThing(drill.id)).toBeDefined();
  });
});
