import type { Billing } from '@app/services/Billing';
import { setPlatform } from '@test/native/platform';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap', () => ({
  ErrorCode: jest.requireActual('react-native-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const iap = jest.requireMock('react-native-iap');
let billing: Billing;

const MONTHLY = 'holdall.plus.monthly';
const ANNUAL = 'holdall.plus.annual';
const ACCOUNT_ID = '0b6f1c1e-6f0a-4c53-9d55-3f1f6d2b7a10';
const PURCHASE = {
  id: '1',
  productId: ANNUAL,
  purchaseState: 'purchased',
  purchaseToken: 'proof',
};

const BASE_PHASE = {
  formattedPrice: '19,99 €',
  priceAmountMicros: '19990000',
  priceCurrencyCode: 'EUR',
};
const TRIAL_PHASE = {
  ...BASE_PHASE,
  formattedPrice: 'Free',
  priceAmountMicros: '0',
};
const PLAY_PRODUCT = {
  id: ANNUAL,
  type: 'subs',
  platform: 'android',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, BASE_PHASE] },
    },
    {
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [BASE_PHASE] },
    },
  ],
};

function createAppStoreProduct(id: string, price: number) {
  return {
    id,
    type: 'subs',
    platform: 'ios',
    displayPrice: `$${price}`,
    price,
    currency: 'USD',
  };
}

function reportToListener(register: jest.Mock, event: object): void {
  iap.requestPurchase.mockImplementation(async () =>
    register.mock.lastCall[0](event),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([
    createAppStoreProduct(ANNUAL, 24.99),
    createAppStoreProduct(MONTHLY, 2.99),
  ]);
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
  reportToListener(iap.purchaseUpdatedListener, PURCHASE);
  // The adapter attaches its listeners once per process.
  jest.isolateModules(() => {
    billing = jest.requireActual('./billing').billing;
  });
});

describe('getPackages', () => {
  test('returns App Store prices, monthly first', async () => {
    expect(await billing.getPackages()).toEqual([
      {
        id: MONTHLY,
        period: 'monthly',
        displayPrice: '$2.99',
        price: '2.99',
        currency: 'USD',
      },
      {
        id: ANNUAL,
        period: 'annual',
        displayPrice: '$24.99',
        price: '24.99',
        currency: 'USD',
      },
    ]);
  });

  test("returns Google Play's base plan price, not an offer's", async () => {
    iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);

    expect(await billing.getPackages()).toEqual([
      {
        id: ANNUAL,
        period: 'annual',
        displayPrice: '19,99 €',
        price: '19.99',
        currency: 'EUR',
      },
    ]);
  });

  test('rejects when the store has no products', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    await expect(billing.getPackages()).rejects.toThrow('no Plus subscription');
  });

  test('rejects when the store is unavailable', async () => {
    iap.initConnection.mockResolvedValue(false);

    await expect(billing.getPackages()).rejects.toThrow('unavailable');
  });
});

describe('purchase', () => {
  test('sends the account id to both stores, and the base plan token to Google Play', async () => {
    iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);

    await billing.purchase(ANNUAL, ACCOUNT_ID);

    expect(iap.requestPurchase.mock.lastCall[0].request).toEqual({
      apple: { sku: ANNUAL, appAccountToken: ACCOUNT_ID },
      google: {
        skus: [ANNUAL],
        obfuscatedAccountId: ACCOUNT_ID,
        subscriptionOffers: [{ sku: ANNUAL, offerToken: 'base' }],
      },
    });
  });

  test('leaves the transaction unfinished for the server to credit', async () => {
    expect(await billing.purchase(ANNUAL, ACCOUNT_ID)).toMatchObject({
      status: 'purchased',
      entitlement: {
        store: 'appStore',
        productId: ANNUAL,
        proof: 'proof',
        isUnfinished: true,
      },
    });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['purchaseUpdatedListener', { ...PURCHASE, purchaseToken: 'old renewal' }],
    ['purchaseErrorListener', { code: 'user-cancelled' }],
  ])('ignores an earlier event that %s replays', async (name, event) => {
    iap[name].mockImplementation((listener: (event: object) => void) =>
      listener(event),
    );

    expect(await billing.purchase(ANNUAL, ACCOUNT_ID)).toMatchObject({
      entitlement: { proof: 'proof' },
    });
  });

  test('reports an unpaid purchase as pending', async () => {
    reportToListener(iap.purchaseUpdatedListener, {
      ...PURCHASE,
      purchaseState: 'pending',
    });

    expect(await billing.purchase(ANNUAL, ACCOUNT_ID)).toEqual({
      status: 'pending',
    });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'purchased'],
  ])('maps error code %s to %s', async (code, status) => {
    reportToListener(iap.purchaseErrorListener, { code });

    expect(await billing.purchase(ANNUAL, ACCOUNT_ID)).toMatchObject({
      status,
    });
  });

  test('rejects when the request itself fails', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'network-error' });

    await expect(billing.purchase(ANNUAL, ACCOUNT_ID)).rejects.toEqual({
      code: 'network-error',
    });
  });
});

describe('currentEntitlement', () => {
  test('ignores a pending purchase', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      { ...PURCHASE, purchaseState: 'pending' },
    ]);

    expect(await billing.currentEntitlement()).toBeNull();
  });

  test('is unfinished while StoreKit lists its transaction', async () => {
    iap.getPendingTransactionsIOS.mockResolvedValue([PURCHASE]);

    expect(await billing.currentEntitlement()).toMatchObject({
      isUnfinished: true,
    });
  });

  test.each([true, false])(
    'follows the Google Play acknowledgement %p',
    async isAcknowledgedAndroid => {
      setPlatform('android');
      iap.getAvailablePurchases.mockResolvedValue([
        { ...PURCHASE, isAcknowledgedAndroid },
      ]);

      expect(await billing.currentEntitlement()).toMatchObject({
        store: 'googlePlay',
        isUnfinished: !isAcknowledgedAndroid,
      });
    },
  );

  test('finishes without consuming the purchase', async () => {
    await (await billing.currentEntitlement())?.finish();

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: PURCHASE,
      isConsumable: false,
    });
  });
});

describe('restore', () => {
  test('returns the known purchase when the user dismisses the sign-in prompt', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.restore()).toMatchObject({ proof: 'proof' });
  });

  test('rejects when the store is unreachable', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'network-error' });

    await expect(billing.restore()).rejects.toEqual({ code: 'network-error' });
  });
});
