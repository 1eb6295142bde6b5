import { selectRecordsIn } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { RecordChange } from '@data/inventory/Transaction';

/**
 * Moves all of the Things or none, and returns the changes for undoChanges. A
 * Thing inside another moved Thing stays inside it.
 */
export function moveThings(
  inventory: Inventory,
  ids: string[],
  parentId: string | null,
): Promise<RecordChange[]> {
  return inventory.runTransaction(async transaction => {
    const { catalog, database } = inventory;
    const movedIds = new Set(ids);
    const outermostIds = ids.filter(
      id =>
        !catalog
          .getAncestors(id)
          .some(({ id: ancestorId }) => movedIds.has(ancestorId)),
    );
    const things = await selectRecordsIn(
      database,
      'things',
      'id',
      outermostIds,
    );
    for (const thing of things) {
      transaction.updateRecord('things', thing, { parentId });
    }
    return transaction.changes;
  });
}
