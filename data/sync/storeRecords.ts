import type { ApiSchemas } from '@data/api/types';
import type { RecordByTable } from '@data/database/tables';
import type { Transaction } from '@data/inventory/Transaction';
import { type Attachment, getStoredNames } from '@data/records/attachment';
import type { RecordStamps } from '@data/records/RecordStamps';

import type { RecordTable } from './pendingRecords';

export type StoredRecord = RecordByTable[RecordTable];

export type ServerRecord = ApiSchemas[
  'Thing' | 'Entry' | 'Attachment' | 'TagLink' | 'Tombstone'];

/** Adds the local stamps to `record` in place, since a pull handles thousands. */
export function markAcknowledged(
  record: ServerRecord,
): ServerRecord & RecordStamps {
  return Object.assign(record, {
    baseWriteId: record.writeId,
    baseUpdatedAt: record.updatedAt,
    priorWrites: record.priorWrites ?? null,
    isPending: false,
    syncProblem: null,
  });
}

/** Removes a record and an attachment's files, and leaves no tombstone. */
export function removeRecord(
  transaction: Transaction,
  tableName: RecordTable,
  record: StoredRecord,
): void {
  transaction.removeRecord(tableName, record);
  if ('mime' in record) {
    transaction.obsoleteFileNames.push(...getStoredNames(record));
  }
}

/** Stores the server's attachment with the files that `local` has on the device. */
export function storeAttachment(
  transaction: Transaction,
  attachment: ApiSchemas['Attachment'] & RecordStamps,
  local: Attachment | undefined,
): void {
  const isLive = attachment.deletedAt === null;
  const waitingState =
    local && local.uploadState !== 'uploaded' ? local.uploadState : 'local';
  transaction.putRecord('attachments', {
    ...attachment,
    hasFile: isLive && Boolean(local?.hasFile),
    hasThumbnail: isLive && Boolean(local?.hasThumbnail),
    uploadState: attachment.remoteKey === null ? waitingState : 'uploaded',
  });
  if (local && !isLive) {
    transaction.obsoleteFileNames.push(...getStoredNames(local));
  }
}
