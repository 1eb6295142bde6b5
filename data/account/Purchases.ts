import { hasStatus } from '@data/api/ApiError';
import type { Account, ApiSchemas } from '@data/api/types';
import type { SyncContext } from '@data/sync/SyncContext';

/** A store's evidence of a subscription. */
export interface Purchase {
  store: ApiSchemas['PurchaseRequest']['store'];
  productId: string;
  proof: string;
  isUnfinished: boolean;
  finish(): Promise<void>;
}

/** Has the server verify purchases, and replays one that it could not credit yet. */
export class Purchases {
  /** Whether the store may hold an unfinished purchase. */
  isReplayDue = true;

  constructor(
    private readonly context: SyncContext,
    private readonly getCurrentPurchase?: () => Promise<Purchase | null>,
  ) {}

  async creditPurchase(purchase: Purchase): Promise<Account> {
    const { store, productId, proof } = purchase;
    try {
      const account = await this.context.api.verifyPurchase({
        store,
        productId: productId as ApiSchemas['PurchaseRequest']['productId'],
        proof,
      });
      await this.context.writeWithAccount(account);
      if (purchase.isUnfinished) {
        // The purchase is credited. A replay finishes it if the store fails here.
        await purchase.finish().catch(() => (this.isReplayDue = true));
      }
      return account;
    } catch (error) {
      this.isReplayDue = !hasStatus(error, 400, 409, 422);
      throw error;
    }
  }

  /** Returns whether it credited a purchase. A failed replay stays due. */
  async replayPurchaseIfDue(): Promise<boolean> {
    if (!this.isReplayDue) {
      return false;
    }
    this.isReplayDue = false;
    const purchase = await this.getCurrentPurchase?.().catch(() => {
      this.isReplayDue = true;
      return null;
    });
    if (!purchase?.isUnfinished) {
      return false;
    }
    return this.creditPurchase(purchase).then(
      () => true,
      () => false,
    );
  }
}
