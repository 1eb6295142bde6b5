import chunk from 'lodash/chunk';

import { hasStatus } from '@data/api/ApiError';
import type { ApiSchemas } from '@data/api/types';
import type { ConflictRecord } from '@data/records/conflict';
import { yieldToEventLoop } from '@data/values/yieldToEventLoop';

import { applyPushResults, buildRefusal } from './applyPushResults';
import { encodeBatch, type SentRecord } from './pushBatch';
import type { SyncContext } from './SyncContext';

/** A slow uplink must finish a batch within the request timeout. */
const MAX_BATCH_JSON_LENGTH = 1024 ** 2;

const PROGRESS_STATUSES = ['accepted', 'superseded', 'clockAhead'];

export interface PushOutcome {
  /** Whether a record moved on, which can make further records sendable. */
  hasProgress: boolean;
  isPullDue: boolean;
}

export interface Batch {
  records: SentRecord[];
  dismissedConflicts: ConflictRecord[];
  lists: ReturnType<typeof encodeBatch>;
  isOversized: boolean;
}

export function createBatch(
  records: SentRecord[],
  dismissedConflicts: ConflictRecord[] = [],
): Batch {
  const lists = encodeBatch(records);
  const isOversized = JSON.stringify(lists).length > MAX_BATCH_JSON_LENGTH;
  return { records, dismissedConflicts, lists, isOversized };
}

/**
 * Sends batches one at a time, and stores each response while the next request is in
 * flight. A response that is never stored is like a lost one: its records stay pending.
 */
export class BatchSender {
  readonly outcome: PushOutcome = { hasProgress: false, isPullDue: false };
  private unstored: {
    batch: Batch;
    response: ApiSchemas['PushResponse'];
  } | null = null;

  constructor(private readonly context: SyncContext) {}

  async sendBatch(batch: Batch): Promise<void> {
    if (batch.isOversized) {
      return this.sendInHalves(batch.records);
    }
    const request = this.requestPush(batch);
    const storing =
      this.unstored && yieldToEventLoop().then(() => this.storeResponse());
    // Neither may outlast the sync when the other fails.
    await Promise.allSettled([request, storing]);
    await storing;
    try {
      this.unstored = { batch, response: await request };
    } catch (error) {
      if (hasStatus(error, 413, 422) && batch.records.length > 0) {
        return this.sendInHalves(batch.records);
      }
      throw error;
    }
  }

  /** Stores the last response. Call it after the last batch. */
  async storeResponse(): Promise<void> {
    if (!this.unstored) {
      return;
    }
    const { batch, response } = this.unstored;
    this.unstored = null;
    await this.context.writeResponse(response, transaction => {
      batch.dismissedConflicts.forEach(conflict =>
        transaction.removeRecord('conflicts', conflict),
      );
      const { database } = this.context.inventory;
      return applyPushResults(database, transaction, batch.records, response);
    });
    this.outcome.isPullDue ||= response.hasMore;
    this.outcome.hasProgress ||= response.results.some(({ status }) =>
      PROGRESS_STATUSES.includes(status),
    );
  }

  private requestPush({
    lists,
    dismissedConflicts,
  }: Batch): Promise<ApiSchemas['PushResponse']> {
    const { api, deviceId, inventory } = this.context;
    this.context.checkIsOpen();
    return api.pushChanges({
      deviceId,
      since: this.unstored?.response.cursor ?? inventory.metadata.cursor,
      ...lists,
      dismissedConflictIds: dismissedConflicts.map(conflict => conflict.id),
    });
  }

  /** Narrows records that cannot go up together down to the one at fault, and flags it. */
  private async sendInHalves(records: SentRecord[]): Promise<void> {
    if (records.length > 1) {
      for (const half of chunk(records, Math.ceil(records.length / 2))) {
        await this.sendBatch(createBatch(half));
      }
      return;
    }
    const sent = records[0] as SentRecord;
    await this.context.runTransaction(transaction =>
      transaction.queueStatements(sent.tableName, [
        buildRefusal(sent, 'invalid'),
      ]),
    );
  }
}
