import isEqual from 'lodash/isEqual';

import type { ApiClient } from '@data/api/ApiClient';
import { ApiError } from '@data/api/ApiError';
import type { Account, ApiSchemas } from '@data/api/types';
import type { Inventory } from '@data/inventory/Inventory';
import type { Transaction } from '@data/inventory/Transaction';

import type { SyncProgress } from './syncSlice';
import { stageUploadRetry } from './uploadQueue';

type Prepare = (transaction: Transaction) => Promise<void> | void;

type SyncResponse = Pick<
  ApiSchemas['PullResponse'],
  'cursor' | 'hasMore' | 'serverTime' | 'account'
>;

/** One session's access to the server and the inventory. */
export class SyncContext {
  readonly deviceId: string;
  isClosed = false;
  private readonly ownerId: string | null;

  constructor(
    readonly inventory: Inventory,
    readonly api: ApiClient,
    readonly reportProgress: (progress: SyncProgress) => void,
  ) {
    this.deviceId = inventory.metadata.deviceId as string;
    this.ownerId = inventory.metadata.ownerId;
  }

  close(): void {
    this.isClosed = true;
    this.api.abortRequests();
  }

  /** Throws once the session has ended, so that a late response changes nothing. */
  checkIsOpen(): void {
    if (this.isClosed) {
      throw new ApiError(401, 'unauthorized');
    }
  }

  /** The web app's cookie names another account once another tab signs in. */
  checkOwner(account: Account): void {
    if (account.userId !== this.ownerId) {
      throw new ApiError(401, 'unauthorized');
    }
  }

  runTransaction(prepare: Prepare): Promise<void> {
    return this.inventory.runTransaction(transaction => {
      this.checkIsOpen();
      return prepare(transaction);
    }, 'sync');
  }

  /** Commits `prepare` together with the plan and usage that a response carried. */
  writeWithAccount(account: Account, prepare?: Prepare): Promise<void> {
    return this.runTransaction(transaction => {
      this.checkOwner(account);
      if (!isEqual(account, this.inventory.metadata.account)) {
        transaction.setMetadata({ account, thingLimit: account.thingLimit });
        stageUploadRetry(transaction, account);
      }
      return prepare?.(transaction);
    });
  }

  /** Commits `prepare` together with the cursor of a push or pull response. */
  writeResponse(response: SyncResponse, prepare: Prepare): Promise<void> {
    const { cursor, hasMore, serverTime, account } = response;
    const serverOffsetMs = Date.parse(serverTime) - this.inventory.getTime();
    return this.writeWithAccount(account, transaction => {
      transaction.setMetadata({ cursor, serverOffsetMs });
      if (!hasMore) {
        transaction.setMetadata({ lastSyncAt: serverTime });
      }
      return prepare(transaction);
    });
  }
}
