import chunk from 'lodash/chunk';

import { hasStatus } from '@data/api/ApiError';
import type { ApiSchemas } from '@data/api/types';
import { selectRecords } from '@data/database/selectRecords';
import type { ConflictRecord } from '@data/records/conflict';

import { applyPushResults, buildRefusal } from './applyPushResults';
import { listSendableRecords } from './pendingRecords';
import { encodeBatch, loadBatch, type SentRecord } from './pushBatch';
import type { SyncContext } from './SyncContext';

const MAX_BATCH_RECORDS = 1_000;
/** A slow uplink must finish a batch within the request timeout. */
const MAX_BATCH_JSON_LENGTH = 1024 ** 2;

const PROGRESS_STATUSES = ['accepted', 'superseded', 'clockAhead'];

export interface PushOutcome {
  /** Whether a record moved on, which can make further records sendable. */
  hasProgress: boolean;
  isPullDue: boolean;
}

function mergeOutcomes(outcomes: PushOutcome[]): PushOutcome {
  return {
    hasProgress: outcomes.some(outcome => outcome.hasProgress),
    isPullDue: outcomes.some(outcome => outcome.isPullDue),
  };
}

/** Narrows a batch that cannot go up whole down to the record at fault, and flags it. */
async function sendInHalves(
  context: SyncContext,
  batch: SentRecord[],
): Promise<PushOutcome> {
  const outcomes: PushOutcome[] = [];
  if (batch.length === 1) {
    const sent = batch[0] as SentRecord;
    await context.runTransaction(transaction =>
      transaction.queueStatements(sent.tableName, [
        buildRefusal(sent, 'invalid'),
      ]),
    );
  } else {
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
      outcomes.push(await sendBatch(context, half));
    }
  }
  return mergeOutcomes(outcomes);
}

async function sendBatch(
  context: SyncContext,
  batch: SentRecord[],
  dismissedConflicts: ConflictRecord[] = [],
): Promise<PushOutcome> {
  const { api, deviceId, inventory } = context;
  const lists = encodeBatch(batch);
  if (JSON.stringify(lists).length > MAX_BATCH_JSON_LENGTH) {
    return sendInHalves(context, batch);
  }

  let response: ApiSchemas['PushResponse'];
  try {
    context.checkIsOpen();
    response = await api.pushChanges({
      deviceId,
      since: inventory.metadata.cursor,
      ...lists,
      dismissedConflictIds: dismissedConflicts.map(conflict => conflict.id),
    });
  } catch (error) {
    if (hasStatus(error, 413, 422) && batch.length > 0) {
      return sendInHalves(context, batch);
    }
    throw error;
  }

  await context.writeResponse(response, transaction => {
    dismissedConflicts.forEach(conflict =>
      transaction.removeRecord('conflicts', conflict),
    );
    return applyPushResults(inventory.database, transaction, batch, response);
  });
  return {
    hasProgress: response.results.some(({ status }) =>
      PROGRESS_STATUSES.includes(status),
    ),
    isPullDue: response.hasMore,
  };
}

/** Pushes each sendable record and each dismissal once. */
export async function pushChanges(context: SyncContext): Promise<PushOutcome> {
  const { database } = context.inventory;
  const keys = await listSendableRecords(context.inventory);
  const dismissedConflicts = await selectRecords(
    database,
    'conflicts',
    'WHERE isDismissed = 1',
  );

  const outcomes: PushOutcome[] = [];
  for (const [index, batchKeys] of chunk(keys, MAX_BATCH_RECORDS).entries()) {
    if (keys.length > MAX_BATCH_RECORDS) {
      context.reportProgress({
        phase: 'push',
        completedCount: index * MAX_BATCH_RECORDS,
        totalCount: keys.length,
      });
    }
    const batch = await loadBatch(database, batchKeys);
    outcomes.push(await sendBatch(context, batch));
  }
  // After the records, so that a restored edit is stored before its conflict goes.
  for (const conflicts of chunk(dismissedConflicts, MAX_BATCH_RECORDS)) {
    outcomes.push(await sendBatch(context, [], conflicts));
  }
  return mergeOutcomes(outcomes);
}
