import type { Database } from '@data/database/Database';
import { selectRecord, selectRecords } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { Thing } from '@data/records/thing';
import { stageThingPurges } from '@data/things/deletedThings';

/**
 * Returns the Things that were deleted elsewhere while this device changed them.
 * The user answers with restoreThing or discardDeletedThing.
 */
export function listDeletionOffers(database: Database): Promise<Thing[]> {
  return selectRecords(
    database,
    'things',
    `WHERE syncProblem IN ('deleted', 'purged') ORDER BY deletedAt DESC`,
  );
}

/** Accepts the deletion. A Thing that is not purged yet stays in Recently deleted. */
export function discardDeletedThing(
  inventory: Inventory,
  thingId: string,
): Promise<void> {
  const { database } = inventory;
  return inventory.runTransaction(async transaction => {
    const thing = await selectRecord(database, 'things', thingId);
    if (thing?.syncProblem === 'purged') {
      await stageThingPurges(database, transaction, [thing]);
    } else if (thing?.syncProblem === 'deleted') {
      transaction.putRecord('things', { ...thing, syncProblem: null });
    }
  });
}
