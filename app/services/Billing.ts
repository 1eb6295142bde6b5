export interface BillingPackage {
  /** The store's product id. */
  id: string;
  period: 'monthly' | 'annual';
  /** The store's own formatting of the price. */
  displayPrice: string;
  /** A decimal string. */
  price: string;
  currency: string;
}

/** The store's evidence of a subscription. Only the server turns it into Plus. */
export interface Entitlement {
  store: 'appStore' | 'googlePlay';
  productId: string;
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  proof: string;
  /** Whether the store still waits for `finish`. */
  isUnfinished: boolean;
  /** Tells the store that the server has credited the purchase. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The device's app store. Each method rejects when the store is unreachable. */
export interface Billing {
  getPackages(): Promise<BillingPackage[]>;
  purchase(id: string, accountId: string): Promise<PurchaseResult>;
  /** Refreshes purchases from the store, which may ask the user to sign in to it. */
  restore(): Promise<Entitlement | null>;
  /** Returns the active subscription without a prompt. A pending one is not active. */
  currentEntitlement(): Promise<Entitlement | null>;
}
