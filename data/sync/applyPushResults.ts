import type { ApiSchemas } from '@data/api/types';
import type { Database, SqlStatement } from '@data/database/Database';
import { createStamps } from '@data/inventory/stamps';
import type { Transaction } from '@data/inventory/Transaction';
import type { RecordStamps } from '@data/records/RecordStamps';

import { storeConflicts } from './applyConflicts';
import { applyServerRecords, type ServerRecords } from './applyServerRecords';
import type { SentRecord } from './pushBatch';

type PushResult = ApiSchemas['PushResult'];

/** A record that was edited during the push stays pending, based on the sent one. */
function buildAcknowledgement(
  { tableName, record }: SentRecord,
  version: number | null,
): SqlStatement {
  // An attachment that has a file on the server comes back as a record.
  const clearRemoteKey = tableName === 'attachments' ? 'remoteKey = NULL,' : '';
  return {
    sql: `UPDATE ${tableName}
          SET ${clearRemoteKey} isPending = (writeId != ?), baseWriteId = ?, baseUpdatedAt = ?, version = ?,
            syncProblem = CASE syncProblem WHEN 'deleted' THEN syncProblem END
          WHERE id = ?`,
    params: [
      record.writeId,
      record.writeId,
      record.updatedAt,
      version,
      record.id,
    ],
  };
}

export function buildRefusal(
  { tableName, record }: SentRecord,
  status: PushResult['status'],
): SqlStatement {
  return {
    sql: `UPDATE ${tableName} SET syncProblem = ? WHERE id = ? AND writeId = ?`,
    params: [status, record.id, record.writeId],
  };
}

/** Replaces a stamp from the future with one from the server's time. */
function buildRestamp(sent: SentRecord, serverTime: string): SqlStatement {
  const { tableName, record } = sent;
  const base: RecordStamps = {
    ...record,
    updatedAt: record.baseUpdatedAt ?? '',
  };
  const { updatedAt, writeId } = createStamps(
    record.id,
    base,
    serverTime,
    null,
  );
  if (updatedAt >= record.updatedAt) {
    // The acknowledged stamp is itself ahead, so another attempt would fail alike.
    return buildRefusal(sent, 'invalid');
  }
  return {
    sql: `UPDATE ${tableName}
          SET updatedAt = ?, writeId = ?,
            createdAt = MIN(createdAt, ?), deletedAt = MIN(deletedAt, ?)
          WHERE id = ? AND writeId = ?`,
    params: [
      updatedAt,
      writeId,
      updatedAt,
      updatedAt,
      record.id,
      record.writeId,
    ],
  };
}

function buildStatements(
  sent: SentRecord,
  { status, version = null, record, tombstone }: PushResult,
  serverTime: string,
): SqlStatement[] {
  switch (status) {
    case 'accepted':
      return [buildAcknowledgement(sent, version)];
    case 'superseded':
      // The server sends its record whenever that differs from the sent one.
      return record || tombstone ? [] : [buildAcknowledgement(sent, version)];
    case 'clockAhead':
      return [buildRestamp(sent, serverTime)];
    default:
      return [buildRefusal(sent, status)];
  }
}

export async function applyPushResults(
  database: Database,
  transaction: Transaction,
  batch: SentRecord[],
  { results, conflicts = [], serverTime }: ApiSchemas['PushResponse'],
): Promise<void> {
  const sentById = new Map(batch.map(sent => [sent.record.id, sent]));
  const serverRecords: ServerRecords = {};
  for (const result of results) {
    const sent = sentById.get(result.id) as SentRecord;
    const { tableName, record } = sent;
    const isRestamped = result.status === 'clockAhead';
    transaction.queueStatements(
      tableName,
      buildStatements(sent, result, serverTime),
      // A Thing's summary holds its timestamps.
      isRestamped && tableName === 'things' ? [record.id] : [],
    );

    const serverRecord = result.record ?? result.tombstone;
    if (serverRecord) {
      const collection =
        'collection' in record
          ? record.collection
          : (tableName as keyof ServerRecords);
      (serverRecords[collection] ??= []).push(serverRecord);
    }
  }
  await applyServerRecords(
    database,
    transaction,
    serverRecords,
    local => local.writeId === sentById.get(local.id)?.record.writeId,
  );
  await storeConflicts(database, transaction, conflicts);
}
