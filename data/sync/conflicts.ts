import pick from 'lodash/pick';

import {
  selectRecord,
  selectRecords,
  selectRecordsIn,
} from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { RecordUpdate } from '@data/inventory/Transaction';
import { deleteEntry } from '@data/maintenance/entryRepository';
import { deleteThings } from '@data/things/deleteThings';

import {
  describeDifferences,
  type Difference,
  type EditedCollection,
  type Version,
} from './describeDifferences';

/** An edit that lost to another device's, ready for display. */
export interface Conflict {
  id: string;
  thingId: string;
  collection: EditedCollection;
  recordId: string;
  losingRecord: Version<EditedCollection>;
  /** The current name of the Thing or title of the entry. */
  title: string;
  /** When the losing edit was made. */
  editedAt: string;
  differences: Difference[];
}

/**
 * Returns the conflicts that differ from their record, newest first. Attachments
 * and tag links have no field that the user edits, so theirs are not shown.
 */
export async function listConflicts(inventory: Inventory): Promise<Conflict[]> {
  const { catalog, database } = inventory;
  const stored = await selectRecords(
    database,
    'conflicts',
    'WHERE isDismissed = 0 ORDER BY createdAt DESC, id',
  );
  const ids = stored.map(conflict => conflict.recordId);
  const records = [
    ...(await selectRecordsIn(database, 'things', 'id', ids)),
    ...(await selectRecordsIn(database, 'entries', 'id', ids)),
  ];
  const recordsById = new Map(records.map(record => [record.id, record]));

  return stored.flatMap(({ id, thingId, recordId, record }) => {
    const current = recordsById.get(recordId);
    if (!current || !catalog.getThing(thingId)) {
      return [];
    }
    const isThing = 'name' in current;
    const collection = isThing ? 'things' : 'entries';
    const losing = record as Version<EditedCollection>;
    const differences = describeDifferences(
      inventory,
      collection,
      current,
      losing,
    );
    const title = isThing ? current.name : current.title;
    return differences.length === 0
      ? []
      : {
          id,
          thingId,
          collection,
          recordId,
          losingRecord: losing,
          title,
          editedAt: record.updatedAt,
          differences,
        };
  });
}

/**
 * Writes the losing values of `differences` onto the current record and dismisses
 * the conflict. Rejects with ValidationError if the former parent cannot hold it.
 */
export async function restoreConflict(
  inventory: Inventory,
  {
    id,
    collection,
    recordId,
    losingRecord,
    differences: allDifferences,
  }: Conflict,
  differences = allDifferences,
): Promise<void> {
  const update: RecordUpdate<EditedCollection> = pick(
    losingRecord,
    differences.flatMap(difference => difference.fieldNames),
  );
  if (!update.deletedAt) {
    await inventory.runTransaction(async transaction => {
      const current = await selectRecord(
        inventory.database,
        collection,
        recordId,
      );
      if (current) {
        transaction.updateRecord(collection, current, update);
      }
    });
  } else if (collection === 'things') {
    await deleteThings(inventory, [recordId], 'parent');
  } else {
    await deleteEntry(inventory, recordId);
  }
  await dismissConflict(inventory, id);
}

/** Keeps the current record, and discards the losing edit on every device. */
export function dismissConflict(
  inventory: Inventory,
  conflictId: string,
): Promise<void> {
  return inventory.runTransaction(async transaction => {
    const stored = await selectRecord(
      inventory.database,
      'conflicts',
      conflictId,
    );
    if (stored) {
      transaction.putRecord('conflicts', { ...stored, isDismissed: true });
    }
  });
}
