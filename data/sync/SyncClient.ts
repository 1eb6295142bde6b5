import type { AxiosAdapter } from 'axios';

import { CodeSignIn } from '@data/account/CodeSignIn';
import {
  claimInventory,
  hasOtherOwner,
  releaseInventory,
  retainInventory,
  wipeInventory,
} from '@data/account/ownership';
import type { Purchase } from '@data/account/Purchases';
import { endSession } from '@data/account/sessionSlice';
import { listCloudOnlyFiles } from '@data/account/storedData';
import { ApiClient } from '@data/api/ApiClient';
import { ApiError, hasStatus } from '@data/api/ApiError';
import type { Account } from '@data/api/types';
import type { DownloadAttachment } from '@data/hooks/useAttachmentUri';
import type { Attachment } from '@data/records/attachment';

import type { DownloadAllOptions } from './Downloads';
import { isThingSaved } from './syncProblems';
import { SyncScope } from './SyncRunner';
import { type SessionOptions, SyncSession } from './SyncSession';
import { resetSyncState } from './syncSlice';

export interface SyncClientOptions extends SessionOptions {
  /** The server's absolute address, without a trailing slash. */
  apiUrl: string;
  /** Null in the web app, whose session is a cookie. */
  keychain: {
    getToken(): Promise<string | null>;
    setToken(token: string): Promise<void>;
    clearToken(): Promise<void>;
  } | null;
  /** Reports the current state, then each change. */
  network: { subscribe(listener: (isConnected: boolean) => void): () => void };
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
}

export type SignInResult =
  | { status: 'signedIn' }
  | {
      /** The device holds another account's records. Nothing changes until `resolveOwnership`. */
      status: 'otherOwner';
      ownerEmail: string;
      resolveOwnership(choice: 'merge' | 'wipe' | 'cancel'): Promise<void>;
    };

/** What happens to the records on the device when a session ends. */
type LocalDataChoice = 'keep' | 'wipe';

/** Sign-in, sync and cloud files for one inventory. Its state is in the Redux store. */
export class SyncClient {
  private session: SyncSession | null = null;
  private isConnected = true;
  private isStopped = true;
  private unsubscribeFromNetwork: (() => void) | undefined;
  private readonly codes: CodeSignIn;

  constructor(private readonly options: SyncClientOptions) {
    this.codes = new CodeSignIn(
      this.createApi(null),
      options.inventory.getTime,
    );
  }

  /**
   * Resumes the stored session, if any. The phone needs no network for it. The web
   * app asks the server; when that rejects, it can call this again.
   */
  async start(): Promise<void> {
    const { inventory, keychain, network, dispatch } = this.options;
    this.stop();
    this.isStopped = false;
    this.unsubscribeFromNetwork = network.subscribe(isConnected => {
      if (isConnected !== this.isConnected) {
        this.isConnected = isConnected;
        void this.resumeSync();
      }
    });
    if (!keychain) {
      return this.resumeCookieSession();
    }
    const token = await keychain.getToken();
    // A session has both. The iOS keychain outlives the database of a deleted app.
    if (token && inventory.metadata.deviceId) {
      return this.openSession(token);
    }
    await keychain.clearToken();
    if (inventory.metadata.deviceId) {
      await retainInventory(inventory);
    }
    dispatch(endSession('signedOut'));
  }

  /** Stops all requests, sockets and timers. The session stays stored. */
  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromNetwork?.();
    this.session?.close();
    this.session = null;
  }

  /** Rejects with SignInError, or another UserError for a failure of the server. */
  requestCode(email: string): Promise<void> {
    return this.codes.requestCode(email);
  }

  /** Rejects like requestCode. The first sync continues after it resolves. */
  async verifyCode(email: string, code: string): Promise<SignInResult> {
    const { inventory, keychain } = this.options;
    const transport = keychain ? 'bearer' : 'cookie';
    const response = await this.codes.redeemCode({ email, code, transport });
    const { account, token } = response;
    if (!(await hasOtherOwner(inventory, account))) {
      await this.completeSignIn(account, token);
      return { status: 'signedIn' };
    }
    return {
      status: 'otherOwner',
      ownerEmail: inventory.metadata.account?.email ?? '',
      resolveOwnership: async choice => {
        if (choice === 'cancel') {
          return this.revokeSession(this.createApi(token));
        }
        if (choice === 'wipe') {
          await wipeInventory(inventory);
        }
        return this.completeSignIn(account, token);
      },
    };
  }

  /** The phone signs out offline too. The web app rejects with OfflineError. */
  async signOut(localData: LocalDataChoice): Promise<void> {
    const token = this.session?.context.api.options.token ?? null;
    if (token || !this.options.keychain) {
      await this.revokeSession(this.createApi(token));
    }
    await this.closeSession(
      'signedOut',
      localData === 'wipe' ? wipeInventory : retainInventory,
    );
  }

  /** Deletes the account and its cloud data. Kept records become a guest's. */
  async deleteAccount(localData: LocalDataChoice): Promise<void> {
    const { context } = this.requireSession();
    // An API client of its own: the deletion closes the session, which aborts its requests.
    const api = this.createApi(context.api.options.token);
    context.checkOwner(await api.getAccount());
    await api.deleteAccount();
    await this.closeSession(
      'signedOut',
      localData === 'wipe' ? wipeInventory : releaseInventory,
    );
  }

  /** Syncs and reconnects the socket. Call it on a return to the foreground. */
  async resumeSync(): Promise<void> {
    await this.session?.resumeSync(SyncScope.Pull);
  }

  /** Also retries refused records and files. A failure shows in the sync status. */
  async syncNow(): Promise<void> {
    await this.session?.runner.requestSync(SyncScope.Retry);
  }

  /** Resolves when the running sync ends, whatever its outcome. */
  async waitUntilIdle(): Promise<void> {
    await this.session?.runner.waitUntilIdle();
  }

  /** Waits for the running sync. Returns whether the server has all of the Thing. */
  async waitUntilSaved(thingId: string): Promise<boolean> {
    await this.waitUntilIdle();
    return isThingSaved(this.options.inventory.database, thingId);
  }

  /** Verifies, then finishes the transaction. After a transient failure it retries by itself. */
  async creditPurchase(purchase: Purchase): Promise<Account> {
    const { purchases, runner } = this.requireSession();
    try {
      return await purchases.creditPurchase(purchase);
    } finally {
      void runner.requestSync(SyncScope.Pull);
    }
  }

  readonly downloadFile: DownloadAttachment = async (attachment, variant) =>
    this.requireSession().downloads.downloadAttachment(attachment, variant);

  /** Returns the files that it could not get: all of them when signed out or offline. */
  async downloadCloudOnlyFiles(
    options: DownloadAllOptions = {},
  ): Promise<Attachment[]> {
    const files = await listCloudOnlyFiles(this.options.inventory.database);
    return this.session?.downloads.downloadAttachments(files, options) ?? files;
  }

  private createApi(token: string | null): ApiClient {
    const { apiUrl, adapter } = this.options;
    const isConnected = (): boolean => this.isConnected;
    return new ApiClient({ apiUrl, adapter, token, isConnected });
  }

  private requireSession(): SyncSession {
    if (!this.session) {
      throw new ApiError(401, 'unauthorized');
    }
    return this.session;
  }

  private async resumeCookieSession(): Promise<void> {
    const account = await this.createApi(null)
      .getAccount()
      .catch(ignoreUnauthorized);
    if (account && !(await hasOtherOwner(this.options.inventory, account))) {
      await this.completeSignIn(account, null);
    } else {
      this.options.dispatch(endSession('signedOut'));
    }
  }

  private async completeSignIn(
    account: Account,
    token: string | null,
  ): Promise<void> {
    this.session?.close();
    await claimInventory(this.options.inventory, account);
    if (token) {
      await this.options.keychain?.setToken(token);
    }
    this.openSession(token);
  }

  private openSession(token: string | null): void {
    if (this.isStopped) {
      return;
    }
    this.session?.close();
    this.session = new SyncSession(this.options, this.createApi(token), () => {
      // If this fails, the next launch gets the 401 again.
      this.closeSession('expired', retainInventory).catch(() => {});
    });
    void this.session.resumeSync(SyncScope.Retry);
  }

  /** Only the server can clear a cookie, whereas the phone can forget its token. */
  private async revokeSession(api: ApiClient): Promise<void> {
    const request = api.signOut().catch(ignoreUnauthorized);
    if (this.options.keychain) {
      request.catch(() => {});
    } else {
      await request;
    }
  }

  private async closeSession(
    status: 'signedOut' | 'expired',
    updateInventory: typeof wipeInventory,
  ): Promise<void> {
    const { dispatch, inventory, keychain } = this.options;
    this.session?.close();
    this.session = null;
    try {
      await updateInventory(inventory);
    } finally {
      dispatch(resetSyncState());
      dispatch(endSession(status));
      await keychain?.clearToken();
    }
  }
}

function ignoreUnauthorized(error: unknown): null {
  if (!hasStatus(error, 401)) {
    throw error;
  }
  return null;
}
