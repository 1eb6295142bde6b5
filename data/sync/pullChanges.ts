import sumBy from 'lodash/sumBy';

import type { ApiSchemas } from '@data/api/types';
import type { Database } from '@data/database/Database';
import { selectRecordsIn } from '@data/database/selectRecords';
import type { Transaction } from '@data/inventory/Transaction';
import { COLLECTIONS } from '@data/records/collections';

import { applyServerRecords } from './applyServerRecords';
import { listDeletionOffers } from './deletionOffers';
import { isUnsyncedEdit } from './pendingRecords';
import type { ServerRecord, StoredRecord } from './storeRecords';
import type { SyncContext } from './SyncContext';

type Page = ApiSchemas['PullResponse'];

/**
 * A pending record waits for its push. An edited Thing meets its tombstone here,
 * so that it is kept before the tombstones of its entries and files arrive.
 */
function canReplace(local: StoredRecord, received: ServerRecord): boolean {
  return (
    !local.isPending ||
    ('kind' in local &&
      'purgedAt' in received &&
      isUnsyncedEdit(local) &&
      local.baseWriteId !== received.writeId)
  );
}

async function applyConflicts(
  database: Database,
  transaction: Transaction,
  { conflicts, dismissedConflictIds }: Page,
  keptThingIds: Set<string>,
): Promise<void> {
  const ids = conflicts.map(conflict => conflict.id);
  const known = await selectRecordsIn(database, 'conflicts', 'id', ids);
  const knownIds = new Set(known.map(conflict => conflict.id));
  conflicts
    .filter(conflict => !knownIds.has(conflict.id))
    .forEach(conflict =>
      transaction.putRecord('conflicts', { ...conflict, isDismissed: false }),
    );

  const dismissed = await selectRecordsIn(
    database,
    'conflicts',
    'id',
    dismissedConflictIds,
  );
  if (dismissed.length > 0) {
    // A purge dismisses a Thing's conflicts, which can hold the edit that is offered.
    const offers = await listDeletionOffers(database);
    const purgedIds = offers
      .filter(thing => thing.syncProblem === 'purged')
      .map(thing => thing.id);
    const keptIds = new Set([...keptThingIds, ...purgedIds]);
    dismissed
      .filter(conflict => !keptIds.has(conflict.thingId))
      .forEach(conflict => transaction.removeRecord('conflicts', conflict));
  }
}

async function applyPage(
  database: Database,
  transaction: Transaction,
  page: Page,
): Promise<void> {
  const records = Object.fromEntries(
    COLLECTIONS.map(collection => [
      collection,
      [
        ...page[collection],
        ...page.tombstones.filter(record => record.collection === collection),
      ],
    ]),
  );
  const keptThingIds = await applyServerRecords(
    database,
    transaction,
    records,
    canReplace,
  );
  await applyConflicts(database, transaction, page, keptThingIds);
}

/** Pulls until the device is current. Each page commits together with its cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, inventory } = context;
  let completedCount = 0;
  let request: Promise<Page> | null = api.pullChanges(
    inventory.metadata.cursor,
  );
  while (request) {
    const page: Page = await request;
    // The next page downloads while this one is written.
    request = page.hasMore ? api.pullChanges(page.cursor) : null;
    // If the write fails, nothing awaits the request.
    request?.catch(() => {});

    await context.writeResponse(page, transaction =>
      applyPage(inventory.database, transaction, page),
    );
    completedCount += sumBy(COLLECTIONS, name => page[name].length);
    if (request) {
      context.reportProgress({
        phase: 'pull',
        completedCount,
        totalCount: null,
      });
    }
  }
}
