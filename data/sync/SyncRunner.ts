import { ApiError, hasStatus, OfflineError } from '@data/api/ApiError';
import { getErrorMessage } from '@data/errors';
import { formatCount } from '@data/values/formatCount';

import { Backoff } from './Backoff';
import type { SyncContext } from './SyncContext';
import { selectSyncCounts, stageRetries } from './syncProblems';
import { syncRecords } from './syncRecords';
import type { SyncCounts, SyncState } from './syncSlice';
import { uploadFile } from './uploadFile';
import { countQueuedUploads, selectNextUpload } from './uploadQueue';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Each scope includes the work of those before it. `retry` resends what was refused. */
export enum SyncScope {
  None,
  Push,
  Pull,
  Retry,
}

interface SyncListener {
  onState(state: Partial<SyncState>): void;
  onSuccess(): void;
  onUnauthorized(): void;
}

type Outcome = Pick<SyncState, 'status' | 'errorMessage'>;

function describeSuccess({ refusedCount }: SyncCounts): Outcome {
  return refusedCount === 0
    ? { status: 'synced', errorMessage: null }
    : {
        status: 'error',
        errorMessage: `${formatCount(refusedCount, 'change')} couldn’t be backed up.`,
      };
}

function describeFailure(error: unknown): Outcome {
  return error instanceof OfflineError
    ? { status: 'offline', errorMessage: null }
    : { status: 'error', errorMessage: getErrorMessage(error) };
}

/** Runs one sync at a time, reports its status and retries a failed one. */
export class SyncRunner {
  private requestedScope = SyncScope.None;
  /** Whether a sync failed or was skipped, and may have left changes on the server. */
  private isBehind = false;
  private run: Promise<void> | null = null;
  private readonly backoff = new Backoff(MAX_RETRY_DELAY_MS);

  constructor(
    private readonly context: SyncContext,
    private readonly listener: SyncListener,
  ) {}

  /** A request during a sync extends that sync. The promise never rejects. */
  requestSync(scope: SyncScope): Promise<void> {
    this.requestedScope = Math.max(this.requestedScope, scope);
    this.run ??= this.runUntilIdle();
    return this.run;
  }

  async waitUntilIdle(): Promise<void> {
    await this.run;
  }

  stop(): void {
    this.backoff.reset();
  }

  private async runUntilIdle(): Promise<void> {
    let state: Partial<SyncState>;
    do {
      state = await this.runSyncPass();
    } while (this.requestedScope !== SyncScope.None && !this.context.isClosed);
    this.run = null;
    this.listener.onState({ ...state, progress: null });
  }

  private async runSyncPass(): Promise<Partial<SyncState>> {
    const { api, inventory } = this.context;
    try {
      if (!api.options.isConnected()) {
        // Reconnecting starts the next sync.
        this.takeScope();
        this.isBehind = true;
        const counts = await selectSyncCounts(inventory);
        return { ...counts, ...describeFailure(new OfflineError()) };
      }
      this.listener.onState({ status: 'syncing' });
      await this.syncRecordsAndFiles();
      const counts = await selectSyncCounts(inventory);
      this.backoff.reset();
      this.listener.onSuccess();
      return { ...counts, ...describeSuccess(counts) };
    } catch (error) {
      this.isBehind = true;
      const counts = await selectSyncCounts(inventory).catch(() => ({}));
      this.handleFailure(error);
      return { ...counts, ...describeFailure(error) };
    }
  }

  private handleFailure(error: unknown): void {
    if (this.context.isClosed) {
      return;
    }
    if (hasStatus(error, 401)) {
      this.listener.onUnauthorized();
      return;
    }
    this.backoff.scheduleRetry(
      () => this.requestSync(SyncScope.Pull),
      error instanceof ApiError ? error.retryAfterMs : 0,
    );
  }

  /** Records go first, and again between two files whenever a sync is requested. */
  private async syncRecordsAndFiles(): Promise<void> {
    const { context } = this;
    const { database } = context.inventory;
    let completedCount = 0;
    while (true) {
      const scope = this.takeScope();
      if (scope === SyncScope.Retry) {
        await context.runTransaction(stageRetries);
      }
      if (scope !== SyncScope.None) {
        await syncRecords(context, scope >= SyncScope.Pull || this.isBehind);
        this.isBehind = false;
      }

      const attachment = await selectNextUpload(database);
      if (!attachment) {
        return;
      }
      const totalCount = completedCount + (await countQueuedUploads(database));
      context.reportProgress({ phase: 'upload', completedCount, totalCount });
      if ((await uploadFile(context, attachment)) !== 'uploaded') {
        // A refusal can mean that the usage or the attachment changed on the server.
        void this.requestSync(SyncScope.Pull);
      }
      completedCount += 1;
    }
  }

  private takeScope(): SyncScope {
    const scope = this.requestedScope;
    this.requestedScope = SyncScope.None;
    return scope;
  }
}
