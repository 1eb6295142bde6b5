import type { EntryFields } from '@data/records/entry';
import { addToDate, getToday } from '@data/values/calendarDate';

import { addEntry, addThing, createTestInventory } from './testInventory';

export const PDF_CONTENT = '%PDF-1.7\n';

export function getDateFromToday(dayCount: number) {
  return addToDate(getToday(), dayCount, 'day');
}

/** Creates a mower whose oil change is due `dayCount` days from today. */
export async function createDueMower(
  dayCount: number,
  fields: Partial<EntryFields> = {},
) {
  const inventory = await createTestInventory();
  const mower = await addThing(inventory, 'Mower');
  const entry = await addEntry(inventory, mower.id, {
    title: 'Oil change',
    date: getDateFromToday(-100),
    nextDue: getDateFromToday(dayCount),
    ...fields,
  });
  return { inventory, thingId: mower.id, entryId: entry.id };
}
