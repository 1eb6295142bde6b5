import type { Inventory } from '@data/inventory/Inventory';
import type { Transaction } from '@data/inventory/Transaction';

import { RECORD_TABLES } from './pendingRecords';

/**
 * Forgets what the server has. Every record and conflict becomes pending with its
 * stamps unchanged, every local file waits for upload, and the next pull starts
 * from zero.
 */
export function stageFullUpload(
  { catalog }: Inventory,
  transaction: Transaction,
): void {
  for (const tableName of RECORD_TABLES) {
    transaction.queueStatements(tableName, [
      { sql: `UPDATE ${tableName} SET isPending = 1, version = NULL` },
    ]);
  }
  transaction.queueStatements(
    'attachments',
    [{ sql: `UPDATE attachments SET remoteKey = NULL, uploadState = 'local'` }],
    catalog.getAllThings('created').map(thing => thing.id),
  );
  transaction.queueStatements('conflicts', [
    { sql: 'UPDATE conflicts SET isPending = 1' },
  ]);
  transaction.setMetadata({ cursor: null });
}
