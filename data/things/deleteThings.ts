import { selectRecordsIn } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { RecordChange, Transaction } from '@data/inventory/Transaction';

import { canContain } from './hierarchy';

/** Where the children of a deleted Thing go. */
export type ChildDestination = 'parent' | 'topLevel';

async function stageThingDeletions(
  { catalog, database }: Inventory,
  transaction: Transaction,
  ids: string[],
  destination: ChildDestination,
): Promise<void> {
  const deletedIds = new Set(ids.filter(id => catalog.getThing(id)));
  const childIds = [...deletedIds].flatMap(id =>
    [...catalog.getChildren(id)].map(child => child.id),
  );
  const things = await selectRecordsIn(database, 'things', 'id', [
    ...new Set([...deletedIds, ...childIds]),
  ]);

  for (const thing of things) {
    if (deletedIds.has(thing.id)) {
      transaction.updateRecord('things', thing, { deletedAt: transaction.now });
    } else {
      const candidates =
        destination === 'parent' ? catalog.getAncestors(thing.id) : [];
      const parent = candidates
        .filter(
          ({ id, kind }) => !deletedIds.has(id) && canContain(kind, thing.kind),
        )
        .at(-1);
      transaction.updateRecord('things', thing, {
        parentId: parent?.id ?? null,
      });
    }
  }
}

/**
 * Moves Things to Recently deleted, with their entries and files, and keeps their
 * children. Returns the changes for undoChanges.
 */
export function deleteThings(
  inventory: Inventory,
  ids: string[],
  destination: ChildDestination,
): Promise<RecordChange[]> {
  return inventory.runTransaction(async transaction => {
    await stageThingDeletions(inventory, transaction, ids, destination);
    return transaction.changes;
  });
}
