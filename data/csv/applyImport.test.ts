import { ThingLimitError } from '@data/errors';
import { undoChanges } from '@data/inventory/undoChanges';
import {
  importCsv,
  listThings,
  planCsv,
  readCsvFixture,
} from '@test/support/csvImport';
import {
  addThing,
  createTestInventory,
  removeThingLimit,
} from '@test/support/testInventory';

import { applyImport } from './applyImport';
import { selectFittingDrafts } from './planImport';

function buildCsv(rowCount: number) {
  return [
    'Name,Room',
    ...Array.from({ length: rowCount }, (_, index) => `Thing ${index},Garage`),
  ].join('\n');
}

test('writes nothing when the rows exceed the Free limit', async () => {
  const inventory = await createTestInventory();
  const plan = await planCsv(buildCsv(50), inventory);

  await expect(applyImport(inventory, plan.drafts)).rejects.toThrow(
    ThingLimitError,
  );

  expect(await listThings(inventory)).toEqual([]);
});

test('counts new locations among the rows that fit', async () => {
  const plan = await planCsv(
    'Name,Location\nDrill,Garage\nSaw,Garage\nTent,Attic / Crate\nRope,',
  );

  const names = selectFittingDrafts(plan.drafts, 5).map(draft => draft.name);

  expect(names).toEqual(['Garage', 'Drill', 'Saw']);
});

test('reports progress for a large file', async () => {
  const inventory = await createTestInventory();
  await removeThingLimit(inventory);
  const plan = await planCsv(buildCsv(1_999), inventory);
  const onProgress = jest.fn();

  await applyImport(inventory, plan.drafts, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('can be undone', async () => {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Garage', { kind: 'space' });
  const before = await listThings(inventory);
  const { changes } = await importCsv(
    readCsvFixture('spreadsheet.csv'),
    inventory,
  );

  await undoChanges(inventory, changes);

  expect(await listThings(inventory)).toEqual(before);
});
