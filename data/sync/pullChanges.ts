import sumBy from 'lodash/sumBy';

import type { ApiSchemas } from '@data/api/types';
import type { Database } from '@data/database/Database';
import type { Transaction } from '@data/inventory/Transaction';
import { COLLECTIONS } from '@data/records/collections';

import { applyDismissals, storeConflicts } from './applyConflicts';
import { applyServerRecords } from './applyServerRecords';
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
  await storeConflicts(database, transaction, page.conflicts);
  await applyDismissals(
    database,
    transaction,
    page.dismissedConflictIds,
    keptThingIds,
  );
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
