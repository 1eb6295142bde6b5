import type { ApiSchemas } from '@data/api/types';
import type { Database } from '@data/database/Database';
import { selectRecordsIn } from '@data/database/selectRecords';
import type { Transaction } from '@data/inventory/Transaction';

/** Stores the server's conflicts. One that the user has dismissed stays dismissed. */
export async function storeConflicts(
  database: Database,
  transaction: Transaction,
  conflicts: ApiSchemas['Conflict'][],
): Promise<void> {
  const ids = conflicts.map(conflict => conflict.id);
  const known = await selectRecordsIn(database, 'conflicts', 'id', ids);
  const dismissedIds = new Set(
    known.filter(conflict => conflict.isDismissed).map(({ id }) => id),
  );
  for (const conflict of conflicts) {
    const isDismissed = dismissedIds.has(conflict.id);
    transaction.putRecord('conflicts', {
      ...conflict,
      isDismissed,
      isPending: false,
    });
  }
}

/**
 * Removes the conflicts that the server dismissed. A purge dismisses those of its
 * Thing, which can hold the edit that is offered, so a kept Thing keeps them.
 * `keptThingIds` are the purged Things that `transaction` keeps.
 */
export async function applyDismissals(
  database: Database,
  transaction: Transaction,
  conflictIds: string[],
  keptThingIds: Set<string>,
): Promise<void> {
  const conflicts = await selectRecordsIn(
    database,
    'conflicts',
    'id',
    conflictIds,
  );
  const thingIds = conflicts.map(conflict => conflict.thingId);
  const things = await selectRecordsIn(database, 'things', 'id', thingIds);
  const keptIds = new Set([
    ...keptThingIds,
    ...things
      .filter(thing => thing.syncProblem === 'purged')
      .map(({ id }) => id),
  ]);
  for (const conflict of conflicts) {
    if (keptIds.has(conflict.thingId)) {
      transaction.putRecord('conflicts', { ...conflict, isPending: true });
    } else {
      transaction.removeRecord('conflicts', conflict);
    }
  }
}
