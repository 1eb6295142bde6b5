import type { Inventory } from '@data/inventory/Inventory';
import { listDueEntries } from '@data/maintenance/dueEntries';
import { addToDate } from '@data/values/calendarDate';
import {
  addEntry,
  addThing,
  createTestInventory,
} from '@test/support/testInventory';

import { planReminders, SCHEDULE_URL } from './planReminders';

async function planRemindersAt(
  inventory: Inventory,
  localTime = '2026-06-01T08:00',
) {
  const entries = await listDueEntries(inventory.database);
  return planReminders(
    inventory.catalog,
    entries,
    new Date(localTime).getTime(),
  );
}

async function createMower(dueDatesByTitle: Record<string, string>) {
  const inventory = await createTestInventory();
  const mower = await addThing(inventory, 'Mower');
  for (const [title, nextDue] of Object.entries(dueDatesByTitle)) {
    await addEntry(inventory, mower.id, { title, nextDue });
  }
  return { inventory, mower };
}

test('a job is announced at 9:00 local time on its due date, with a link to its Thing', async () => {
  const { inventory, mower } = await createMower({
    'Oil change': '2026-06-10',
  });

  expect(await planRemindersAt(inventory)).toMatchObject([
    {
      title: 'Mower',
      body: 'Due today: Oil change',
      date: new Date('2026-06-10T09:00'),
      url: `holdall://thing/${mower.id}`,
    },
  ]);
});

test.each([
  ['2026-06-01T08:59', 1],
  ['2026-06-01T09:00', 0],
  ['2026-06-02T08:00', 0],
])('at %s, a job due 1 June has %d reminders', async (time, expectedCount) => {
  const { inventory } = await createMower({ 'Oil change': '2026-06-01' });

  expect(await planRemindersAt(inventory, time)).toHaveLength(expectedCount);
});

test('a warranty is announced 30 and 7 days before it ends', async () => {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Drill', { warrantyEndDate: '2026-08-31' });

  expect(await planRemindersAt(inventory)).toMatchObject([
    { body: 'Warranty ends in 30 days', date: new Date('2026-08-01T09:00') },
    { body: 'Warranty ends in 7 days', date: new Date('2026-08-24T09:00') },
  ]);
});

test('the jobs of one Thing on one day share a reminder', async () => {
  const { inventory } = await createMower({
    'Oil change': '2026-06-10',
    Sharpen: '2026-06-10',
  });

  expect(await planRemindersAt(inventory)).toMatchObject([
    { body: 'Due today: Oil change\nDue today: Sharpen' },
  ]);
});

test('four Things on one day share a summary that opens the schedule', async () => {
  const inventory = await createTestInventory();
  for (const name of ['Bike', 'Boiler', 'Car', 'Mower']) {
    const thing = await addThing(inventory, name);
    await addEntry(inventory, thing.id, {
      title: `${name} service`,
      nextDue: '2026-06-10',
    });
  }

  expect(await planRemindersAt(inventory)).toMatchObject([
    {
      title: '4 Things need attention',
      body: 'Bike, Boiler, Car and 1 more',
      url: SCHEDULE_URL,
    },
  ]);
});

test('only the earliest 60 reminders are planned', async () => {
  const dueDates = Array.from({ length: 61 }, (_, index) =>
    addToDate('2026-06-01', index, 'day'),
  );
  const { inventory } = await createMower(
    Object.fromEntries(dueDates.map(date => [`Job ${date}`, date])),
  );

  const reminders = await planRemindersAt(inventory);

  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1)?.date).toEqual(new Date('2026-07-30T09:00'));
});
