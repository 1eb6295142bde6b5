import type { EntryFields } from '@data/records/entry';
import {
  addEntry,
  addThing,
  createTestInventory,
} from '@test/support/testInventory';

import { deleteEntry } from './entryRepository';

async function createDueJob() {
  const inventory = await createTestInventory();
  const { id } = await addThing(inventory, 'Mower');
  await addEntry(inventory, id, {
    title: 'Oil change',
    date: '2026-05-01',
    nextDue: '2026-06-01',
  });
  return {
    inventory,
    logEntry: (fields: Partial<EntryFields>) => addEntry(inventory, id, fields),
    getNextDue: () => inventory.catalog.getThing(id)?.nextDue,
  };
}

test('a job due 1 June and done 30 May advances', async () => {
  const { logEntry, getNextDue } = await createDueJob();

  await logEntry({
    title: 'Oil change',
    date: '2026-05-30',
    nextDue: '2026-06-30',
  });

  expect(getNextDue()).toBe('2026-06-30');
});

test('a later entry closes the due date whatever its case and spacing', async () => {
  const { logEntry, getNextDue } = await createDueJob();

  await logEntry({ title: 'OIL  change', date: '2026-07-01' });

  expect(getNextDue()).toBeNull();
});

test.each([
  ['a different title', { title: 'Sharpen', date: '2026-07-01' }],
  ['an earlier date', { title: 'Oil change', date: '2026-04-01' }],
])('an entry with %s leaves the due date open', async (_, fields) => {
  const { logEntry, getNextDue } = await createDueJob();

  await logEntry(fields);

  expect(getNextDue()).toBe('2026-06-01');
});

test('deleting the later entry opens the due date again', async () => {
  const { inventory, logEntry, getNextDue } = await createDueJob();
  const later = await logEntry({ title: 'Oil change', date: '2026-07-01' });

  await deleteEntry(inventory, later.id);

  expect(getNextDue()).toBe('2026-06-01');
});

test('a due date before the entry date is rejected', async () => {
  const { logEntry } = await createDueJob();

  await expect(
    logEntry({ date: '2026-07-01', nextDue: '2026-06-30' }),
  ).rejects.toMatchObject({ field: 'nextDue' });
});
