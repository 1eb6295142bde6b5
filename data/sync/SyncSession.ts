import type { Dispatch } from '@reduxjs/toolkit';

import { type Purchase, Purchases } from '@data/account/Purchases';
import { setAccount } from '@data/account/sessionSlice';
import type { ApiClient } from '@data/api/ApiClient';
import type { Account } from '@data/api/types';
import type { Inventory } from '@data/inventory/Inventory';

import { Downloads } from './Downloads';
import { LiveUpdates, type OpenSocket } from './LiveUpdates';
import { SyncContext } from './SyncContext';
import { SyncRunner, SyncScope } from './SyncRunner';
import { type SyncState, updateSyncState } from './syncSlice';

const SYNC_INTERVAL_MS = 15 * 60_000;

export interface SessionOptions {
  inventory: Inventory;
  /** Of a store that mounts sessionSlice and syncSlice. */
  dispatch: Dispatch;
  /** Returns the store's active subscription without a prompt. */
  getCurrentPurchase?: () => Promise<Purchase | null>;
  /** Replaces the platform's WebSocket. */
  openSocket?: OpenSocket;
}

/** Everything that runs between a sign-in and its end, and the triggers of a sync. */
export class SyncSession {
  readonly context: SyncContext;
  readonly runner: SyncRunner;
  readonly downloads: Downloads;
  readonly purchases: Purchases;

  private readonly liveUpdates: LiveUpdates;
  private readonly interval: ReturnType<typeof setInterval>;
  private readonly unsubscribe: () => void;
  private publishedAccount: Account | null = null;

  constructor(
    private readonly options: SessionOptions,
    api: ApiClient,
    onUnauthorized: () => void,
  ) {
    const { inventory, getCurrentPurchase, openSocket } = options;
    this.context = new SyncContext(inventory, api, progress =>
      this.publishState({ progress }),
    );
    this.runner = new SyncRunner(this.context, {
      onState: state => this.publishState(state),
      onSuccess: () => this.replayPurchase(),
      onUnauthorized,
    });
    this.downloads = new Downloads(this.context);
    this.purchases = new Purchases(this.context, getCurrentPurchase);

    const requestPull = (): Promise<void> =>
      this.runner.requestSync(SyncScope.Pull);
    this.liveUpdates = new LiveUpdates(this.context, requestPull, openSocket);
    this.interval = setInterval(requestPull, SYNC_INTERVAL_MS);
    this.unsubscribe = inventory.subscribe(({ origin, tableNames }) => {
      if (tableNames.has('metadata')) {
        this.publishMetadata();
      }
      if (origin === 'local') {
        void this.runner.requestSync(SyncScope.Push);
      }
    });
    this.publishMetadata();
  }

  /** Catches up after a launch, a change of network or a return to the foreground. */
  resumeSync(scope: SyncScope): Promise<void> {
    this.purchases.isReplayDue = true;
    if (this.context.api.options.isConnected()) {
      this.liveUpdates.connect();
    } else {
      this.liveUpdates.disconnect();
    }
    return this.runner.requestSync(scope);
  }

  close(): void {
    this.unsubscribe();
    clearInterval(this.interval);
    this.liveUpdates.disconnect();
    this.runner.stop();
    this.context.close();
  }

  private async replayPurchase(): Promise<void> {
    if (await this.purchases.replayPurchaseIfDue()) {
      await this.runner.requestSync(SyncScope.Pull);
    }
  }

  private publishMetadata(): void {
    const { account, lastSyncAt } = this.options.inventory.metadata;
    if (account && account !== this.publishedAccount) {
      this.publishedAccount = account;
      this.options.dispatch(setAccount(account));
    }
    this.publishState({ lastSyncAt });
  }

  private publishState(state: Partial<SyncState>): void {
    if (!this.context.isClosed) {
      this.options.dispatch(updateSyncState(state));
    }
  }
}
