import chunk from 'lodash/chunk';

import { selectRecords } from '@data/database/selectRecords';
import { yieldToEventLoop } from '@data/values/yieldToEventLoop';

import {
  type Batch,
  BatchSender,
  createBatch,
  type PushOutcome,
} from './BatchSender';
import { listSendableRecords, type RecordKey } from './pendingRecords';
import { loadBatch } from './pushBatch';
import type { SyncContext } from './SyncContext';

const MAX_BATCH_RECORDS = 1_000;

/** Loads each batch while the one before it is in flight. */
async function sendRecords(
  context: SyncContext,
  sender: BatchSender,
  keys: RecordKey[],
): Promise<void> {
  const prepareBatch = async (batchKeys: RecordKey[]): Promise<Batch> =>
    createBatch(await loadBatch(context.inventory.database, batchKeys));
  const keyChunks = chunk(keys, MAX_BATCH_RECORDS);

  let loading: Promise<Batch> | undefined;
  for (const [index, batchKeys] of keyChunks.entries()) {
    if (keyChunks.length > 1) {
      context.reportProgress({
        phase: 'push',
        completedCount: index * MAX_BATCH_RECORDS,
        totalCount: keys.length,
      });
    }
    const sending = sender.sendBatch(
      await (loading ?? prepareBatch(batchKeys)),
    );
    const nextKeys = keyChunks[index + 1];
    loading = nextKeys && yieldToEventLoop().then(() => prepareBatch(nextKeys));
    await Promise.allSettled([sending, loading]);
    await sending;
  }
}

/** Pushes each sendable record and each dismissal once. */
export async function pushChanges(context: SyncContext): Promise<PushOutcome> {
  const keys = await listSendableRecords(context.inventory);
  const dismissedConflicts = await selectRecords(
    context.inventory.database,
    'conflicts',
    'WHERE isDismissed = 1',
  );

  const sender = new BatchSender(context);
  await sendRecords(context, sender, keys);
  // After the records, so that a restored edit is stored before its conflict goes.
  for (const conflicts of chunk(dismissedConflicts, MAX_BATCH_RECORDS)) {
    await sender.sendBatch(createBatch([], conflicts));
  }
  await sender.storeResponse();
  return sender.outcome;
}
