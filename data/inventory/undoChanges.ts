import { selectRecordsIn } from '@data/database/selectRecords';
import { getChangedFields } from '@data/records/changedFields';
import { DEPENDENT_COLLECTIONS } from '@data/records/collections';
import type { Thing } from '@data/records/thing';
import { stageThingPurges } from '@data/things/deletedThings';
import { listDescendants, overlayTree } from '@data/things/tree';

import type { Inventory } from './Inventory';
import type { RecordChange, RecordUpdate, Transaction } from './Transaction';

type ThingChange = RecordChange<'things'>;

/** Returns the former value of each changed field that nothing has changed since. */
function getReversal(
  before: Thing,
  after: Thing,
  current: Thing,
): RecordUpdate<'things'> {
  const changedSince = getChangedFields('things', after, current);
  const fields = Object.entries(getChangedFields('things', after, before));
  return {
    ...Object.fromEntries(fields.filter(([name]) => !(name in changedSince))),
    deletedAt:
      current.deletedAt === after.deletedAt
        ? before.deletedAt
        : current.deletedAt,
  };
}

/**
 * Reverts the Things of an earlier transaction and keeps every later edit. A Thing
 * that it created is purged, unless that Thing was edited or given content since.
 */
export function undoChanges(
  inventory: Inventory,
  changes: RecordChange[],
): Promise<void> {
  const { database } = inventory;
  const changesById = new Map(
    changes
      .filter((change): change is ThingChange => change.collection === 'things')
      .map(change => [change.after.id, change]),
  );

  return inventory.runTransaction(async transaction => {
    const things = await selectRecordsIn(database, 'things', 'id', [
      ...changesById.keys(),
    ]);
    const unchangedNewThings = new Map<string, Thing>();
    for (const current of things) {
      const { before, after } = changesById.get(current.id) as ThingChange;
      if (before) {
        const reversal = getReversal(before, after, current);
        transaction.updateRecord('things', current, reversal);
      } else if (current.writeId === after.writeId) {
        unchangedNewThings.set(current.id, current);
      }
    }
    await stageThingPurges(
      database,
      transaction,
      await excludeThingsInUse(inventory, transaction, unchangedNewThings),
    );
  });
}

/** Keeps out each Thing that has records of its own or holds a Thing that stays. */
async function excludeThingsInUse(
  { catalog, database }: Inventory,
  transaction: Transaction,
  candidates: Map<string, Thing>,
): Promise<Thing[]> {
  const ids = [...candidates.keys()];
  const usedIds = new Set<string>();
  for (const collection of DEPENDENT_COLLECTIONS) {
    const records = await selectRecordsIn(database, collection, 'thingId', ids);
    records.forEach(record => usedIds.add(record.thingId));
  }

  const revertedThings = transaction.changes.map(({ after }) => after as Thing);
  const tree = overlayTree(
    catalog,
    new Map(revertedThings.map(thing => [thing.id, thing])),
  );
  const isKept = (id: string): boolean =>
    usedIds.has(id) || !candidates.has(id);
  return [...candidates.values()].filter(
    ({ id }) =>
      !isKept(id) && !listDescendants(tree, id).some(child => isKept(child.id)),
  );
}
