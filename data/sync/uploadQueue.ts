import type { Account } from '@data/api/types';
import type { Database } from '@data/database/Database';
import { selectRecords } from '@data/database/selectRecords';
import type { Transaction } from '@data/inventory/Transaction';
import type { Attachment } from '@data/records/attachment';

import { countRows } from './countRows';

/** Repeats the predicate of the index attachmentsToUpload. */
export const IS_NOT_UPLOADED = 'hasFile = 1 AND remoteKey IS NULL';

/** A file goes up after its record. Between uploads, `uploading` means interrupted. */
const IS_QUEUED = `${IS_NOT_UPLOADED} AND uploadState IN ('local', 'uploading') AND isPending = 0`;

export function getFreeBytes(account: Account): number {
  return account.storageQuotaBytes - account.storageUsedBytes;
}

/** Returns the smallest queued file, so that a large one delays no others. */
export async function selectNextUpload(
  database: Database,
): Promise<Attachment | undefined> {
  const [attachment] = await selectRecords(
    database,
    'attachments',
    `WHERE ${IS_QUEUED} ORDER BY bytes LIMIT 1`,
  );
  return attachment;
}

export function countQueuedUploads(database: Database): Promise<number> {
  return countRows(database, ['attachments'], IS_QUEUED);
}

export function listBlockedFiles(database: Database): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    `WHERE ${IS_NOT_UPLOADED} AND uploadState = 'blockedQuota' ORDER BY bytes DESC`,
  );
}

/** Blocks the queued files that exceed the account's free space, without sending them. */
export function stageUploadBlock(
  transaction: Transaction,
  account: Account,
): void {
  transaction.queueStatements('attachments', [
    {
      sql: `UPDATE attachments SET uploadState = 'blockedQuota'
            WHERE ${IS_QUEUED} AND bytes > ?`,
      params: [getFreeBytes(account)],
    },
  ]);
}

/** Queues the blocked files that fit the account's free space. */
export function stageUploadRetry(
  transaction: Transaction,
  account: Account,
): void {
  transaction.queueStatements('attachments', [
    {
      sql: `UPDATE attachments SET uploadState = 'local'
            WHERE ${IS_NOT_UPLOADED} AND uploadState = 'blockedQuota' AND bytes <= ?`,
      params: [getFreeBytes(account)],
    },
  ]);
}
