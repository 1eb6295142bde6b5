import { v4 as createUuid } from 'uuid';

import type {
  Billing,
  BillingPackage,
  Entitlement,
  PurchaseResult,
} from '@app/services/Billing';

import type { KeyValueStore } from './FakeStorage';

type BillingOutcome =
  'succeeds' | 'cancels' | 'fails' | 'slow' | 'pending' | 'unreachable';

interface Purchase {
  productId: string;
  proof: string;
  state: 'pending' | 'unfinished' | 'finished';
}

const PURCHASE_KEY = 'purchase';
const SLOW_DELAY_MS = 4000;

const PACKAGES: BillingPackage[] = [
  {
    id: 'holdall.plus.monthly',
    period: 'monthly',
    displayPrice: '$2.99',
    price: '2.99',
    currency: 'USD',
  },
  {
    id: 'holdall.plus.annual',
    period: 'annual',
    displayPrice: '$24.99',
    price: '24.99',
    currency: 'USD',
  },
];

/** A store with two packages, whose proofs the development server accepts. */
export class FakeBilling implements Billing {
  /** `fails` rejects only a purchase; `unreachable` rejects every call. */
  outcome: BillingOutcome = 'succeeds';

  constructor(private readonly store: KeyValueStore) {}

  async getPackages(): Promise<BillingPackage[]> {
    await this.connect();
    return PACKAGES;
  }

  async purchase(id: string, accountId: string): Promise<PurchaseResult> {
    await this.connect();
    if (this.outcome === 'cancels') {
      return { status: 'cancelled' };
    }
    if (this.outcome === 'fails') {
      throw new Error(`The fake store declined the purchase of ${id}`);
    }
    const purchase: Purchase = {
      productId: id,
      proof: `fake:${accountId}:${id}:${createUuid()}`,
      state: this.outcome === 'pending' ? 'pending' : 'unfinished',
    };
    this.savePurchase(purchase);
    return purchase.state === 'pending'
      ? { status: 'pending' }
      : { status: 'purchased', entitlement: this.createEntitlement(purchase) };
  }

  restore(): Promise<Entitlement | null> {
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<Entitlement | null> {
    await this.connect();
    const purchase = this.getPurchase();
    return purchase && purchase.state !== 'pending'
      ? this.createEntitlement(purchase)
      : null;
  }

  /** Completes a pending purchase, as a parent's approval or a cash payment does. */
  approvePendingPurchase(): void {
    const purchase = this.getPurchase();
    if (purchase?.state === 'pending') {
      this.savePurchase({ ...purchase, state: 'unfinished' });
    }
  }

  getPurchase(): Purchase | null {
    return JSON.parse(this.store.getItem(PURCHASE_KEY) ?? 'null');
  }

  private savePurchase(purchase: Purchase): void {
    this.store.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  }

  private createEntitlement(purchase: Purchase): Entitlement {
    return {
      store: 'appStore',
      productId: purchase.productId,
      proof: purchase.proof,
      isUnfinished: purchase.state === 'unfinished',
      finish: async () => this.savePurchase({ ...purchase, state: 'finished' }),
    };
  }

  private async connect(): Promise<void> {
    if (this.outcome === 'unreachable') {
      throw new Error('The fake store is unreachable');
    }
    if (this.outcome === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
  }
}
