import type { Database } from '@data/database/Database';
import { selectRecords } from '@data/database/selectRecords';
import type { MaintenanceEntry } from '@data/records/entry';

export type DueEntry = MaintenanceEntry & { nextDue: string };

/**
 * A SQL condition on `entries`. A due date is open until the Thing has a later
 * entry with the same normalized title.
 */
export const IS_OPEN_DUE_ENTRY = `
  entries.deletedAt IS NULL AND entries.nextDue IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM entries AS later
    WHERE later.thingId = entries.thingId AND later.titleKey = entries.titleKey
      AND later.deletedAt IS NULL
      AND later.date || later.createdAt || later.id
        > entries.date || entries.createdAt || entries.id)`;

/** Returns the open due dates, earliest first, those of deleted Things included. */
export async function listDueEntries(database: Database): Promise<DueEntry[]> {
  const entries = await selectRecords(
    database,
    'entries',
    `WHERE ${IS_OPEN_DUE_ENTRY} ORDER BY nextDue, titleKey`,
  );
  return entries as DueEntry[];
}

export async function listDueEntriesOfThing(
  database: Database,
  thingId: string,
): Promise<DueEntry[]> {
  const entries = await selectRecords(
    database,
    'entries',
    `WHERE thingId = ? AND ${IS_OPEN_DUE_ENTRY} ORDER BY nextDue, titleKey`,
    [thingId],
  );
  return entries as DueEntry[];
}

/** A date that is due today is not overdue. */
export function isOverdue(nextDue: string | null, today: string): boolean {
  return nextDue !== null && nextDue < today;
}
