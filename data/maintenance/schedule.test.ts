import { deleteThings } from '@data/things/deleteThings';
import {
  addEntry,
  addThing,
  createTestInventory,
} from '@test/support/testInventory';

import { listDueEntries } from './dueEntries';
import { buildSchedule } from './schedule';

const TODAY = '2026-06-01';

async function createMower(warrantyEndDate: string | null = null) {
  const inventory = await createTestInventory();
  const mower = await addThing(inventory, 'Mower', { warrantyEndDate });
  async function listSectionIds() {
    const entries = await listDueEntries(inventory.database);
    return buildSchedule(inventory.catalog, entries, TODAY).map(({ id }) => id);
  }
  return { inventory, mower, listSectionIds };
}

test.each([
  ['2026-05-31', 'overdue'],
  ['2026-06-01', 'upcoming'],
  ['2026-07-01', 'upcoming'],
  ['2026-07-02', 'later'],
])('on 1 June, a job due %s is %s', async (nextDue, expectedId) => {
  const { inventory, mower, listSectionIds } = await createMower();

  await addEntry(inventory, mower.id, { nextDue });

  expect(await listSectionIds()).toEqual([expectedId]);
});

test.each([
  ['2026-05-31', []],
  ['2026-06-01', ['warranties']],
  ['2026-07-31', ['warranties']],
  ['2026-08-01', []],
])(
  'on 1 June, a warranty until %s is listed in %j',
  async (endDate, expectedIds) => {
    const { listSectionIds } = await createMower(endDate);

    expect(await listSectionIds()).toEqual(expectedIds);
  },
);

test('the jobs of a deleted Thing are not listed', async () => {
  const { inventory, mower, listSectionIds } = await createMower();
  await addEntry(inventory, mower.id, { nextDue: TODAY });

  await deleteThings(inventory, [mower.id], 'topLevel');

  expect(await listSectionIds()).toEqual([]);
});
