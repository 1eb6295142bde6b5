import { Platform } from 'react-native';
import once from 'lodash/once';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type SubscriptionOffer,
} from 'react-native-iap';

import type {
  Billing,
  BillingPackage,
  Entitlement,
  PurchaseResult,
} from '@app/services/Billing';

const PRODUCT_PERIODS = new Map<string, BillingPackage['period']>([
  ['holdall.plus.monthly', 'monthly'],
  ['holdall.plus.annual', 'annual'],
]);

/** Settles the purchase that the user has started. Null at other times. */
let activeFlow: {
  resolve(purchase: Purchase): void;
  reject(error: unknown): void;
} | null = null;

/**
 * The listeners stay attached. The library replays the events that had no listener,
 * so one added for a purchase would take an old renewal or error for its outcome.
 */
const attachListeners = once(() => {
  purchaseUpdatedListener(purchase => activeFlow?.resolve(purchase));
  purchaseErrorListener(error => activeFlow?.reject(error));
});

/** Has no effect while connected. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection failed: the store is unavailable');
  }
  attachListeners();
}

async function fetchSubscriptions(
  skus: string[],
): Promise<ProductSubscription[]> {
  await connectToStore();
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter(product => product.type === 'subs');
}

/** Google Play lists the base plan among the offers, as the one with a single phase. */
function findBasePlan(
  product: ProductSubscription | undefined,
): SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Returns undefined for a product that the store does not sell in the user's region. */
function getPrice(
  product: ProductSubscription,
): Omit<BillingPackage, 'id' | 'period'> | undefined {
  if (product.platform === 'ios') {
    const { displayPrice, price, currency } = product;
    return typeof price === 'number'
      ? { displayPrice, price: String(price), currency }
      : undefined;
  }
  const phase =
    findBasePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  return (
    phase && {
      displayPrice: phase.formattedPrice,
      price: String(Number(phase.priceAmountMicros) / 1_000_000),
      currency: phase.priceCurrencyCode,
    }
  );
}

async function isAwaitingFinish(purchase: Purchase): Promise<boolean> {
  if (Platform.OS === 'ios') {
    const unfinishedTransactions = await getPendingTransactionsIOS();
    return unfinishedTransactions.some(({ id }) => id === purchase.id);
  }
  return !(
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid
  );
}

function toEntitlement(purchase: Purchase, isUnfinished: boolean): Entitlement {
  if (!purchase.purchaseToken) {
    throw new Error(`Purchase ${purchase.id} has no purchaseToken`);
  }
  return {
    store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    productId: purchase.productId,
    proof: purchase.purchaseToken,
    isUnfinished,
    async finish() {
      await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

async function getCurrentEntitlement(): Promise<Entitlement | null> {
  await connectToStore();
  const purchases = await getAvailablePurchases({
    onlyIncludeActiveItemsIOS: true,
  });
  const purchase = purchases.find(
    ({ productId, purchaseState }) =>
      PRODUCT_PERIODS.has(productId) && purchaseState === 'purchased',
  );
  return purchase
    ? toEntitlement(purchase, await isAwaitingFinish(purchase))
    : null;
}

/** The library reports the outcome to listeners, not through requestPurchase's promise. */
async function runPurchaseFlow(
  sku: string,
  accountId: string,
): Promise<Purchase> {
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      activeFlow = { resolve, reject };
      requestPurchase({
        type: 'subs',
        request: {
          apple: { sku, appAccountToken: accountId },
          google: {
            skus: [sku],
            obfuscatedAccountId: accountId,
            subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
          },
        },
      }).catch(reject);
    });
  } finally {
    activeFlow = null;
  }
}

function getErrorCode(error: unknown): ErrorCode | undefined {
  return (error as { code?: ErrorCode }).code;
}

async function resolvePurchaseError(error: unknown): Promise<PurchaseResult> {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase: {
      const entitlement = await getCurrentEntitlement();
      if (entitlement) {
        return { status: 'purchased', entitlement };
      }
    }
  }
  throw error;
}

export const billing: Billing = {
  async getPackages() {
    const products = await fetchSubscriptions([...PRODUCT_PERIODS.keys()]);
    const packages = [...PRODUCT_PERIODS].flatMap(([id, period]) => {
      const product = products.find(candidate => candidate.id === id);
      const price = product && getPrice(product);
      return price ? [{ id, period, ...price }] : [];
    });
    if (packages.length === 0) {
      throw new Error('fetchProducts returned no Plus subscription');
    }
    return packages;
  },

  async purchase(id, accountId) {
    try {
      const purchase = await runPurchaseFlow(id, accountId);
      return purchase.purchaseState === 'purchased'
        ? { status: 'purchased', entitlement: toEntitlement(purchase, true) }
        : { status: 'pending' };
    } catch (error) {
      return resolvePurchaseError(error);
    }
  },

  async restore() {
    await connectToStore();
    try {
      await restorePurchases();
    } catch (error) {
      // Dismissing the store's sign-in prompt leaves the known purchases valid.
      if (getErrorCode(error) !== ErrorCode.UserCancelled) {
        throw error;
      }
    }
    return getCurrentEntitlement();
  },

  currentEntitlement: getCurrentEntitlement,
};
