import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createBilling } from './createBilling';
import { QUERY_TIMEOUT_MS } from './createStoreBilling';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));

const DAY_MS = 86_400_000;
const NOW = Date.UTC(2027, 0, 15);
const MONTHLY_ID = 'repcall_premium_monthly';

const APP_STORE = {
  product: { productId: MONTHLY_ID, displayPrice: '4,99 €', price: 4.99 },
  purchase: {
    productId: MONTHLY_ID,
    isUpgraded: false,
    signedTransaction: 'jws',
    expirationDate: NOW + 10 * DAY_MS,
    willAutoRenew: true,
  },
  createPurchaseResult: (purchase) => ({ status: 'purchased', purchase }),
};

const PLAY_STORE = {
  product: {
    productId: MONTHLY_ID,
    offers: [
      { offerId: 'promotion', offerToken: 'promotion-token', displayPrice: '0,99 €', price: 0.99 },
      { offerId: null, offerToken: 'base-token', displayPrice: '4,99 €', price: 4.99 },
    ],
  },
  purchase: {
    productId: MONTHLY_ID,
    purchaseToken: 'token',
    isPurchased: true,
    isSuspended: false,
    isAcknowledged: false,
    isAutoRenewing: true,
  },
  createPurchaseResult: (purchase) => [purchase],
};

const records = Platform.OS === 'ios' ? APP_STORE : PLAY_STORE;

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function setUp({ purchases = [], isOnline = true } = {}) {
  const nativeModule = {
    getProducts: jest.fn().mockResolvedValue([records.product]),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    purchase: jest.fn().mockResolvedValue(records.createPurchaseResult(records.purchase)),
    syncPurchases: jest.fn().mockResolvedValue(),
    acknowledgePurchase: jest.fn().mockResolvedValue(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  requireNativeModule.mockReturnValue(nativeModule);
  const billing = createBilling({
    network: { isOnline: () => isOnline },
    clock: { now: () => NOW },
  });
  return { billing, nativeModule };
}

afterEach(() => jest.useRealTimers());

describe('getPlans', () => {
  test("returns the store's own price text", async () => {
    await expect(setUp().billing.getPlans()).resolves.toEqual([
      { plan: 'monthly', displayPrice: '4,99 €', savingPercent: null },
    ]);
  });

  test('rejects when the store has no products', async () => {
    const { billing, nativeModule } = setUp();
    nativeModule.getProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'productUnavailable' });
  });
});

describe('getEntitlement', () => {
  test('grants premium for a listed subscription', async () => {
    const { billing } = setUp({ purchases: [records.purchase] });
    await expect(billing.getEntitlement()).resolves.toMatchObject({
      premium: true,
      plan: 'monthly',
    });
  });

  test('ignores an unknown product', async () => {
    const { billing } = setUp({ purchases: [{ ...records.purchase, productId: 'other' }] });
    await expect(billing.getEntitlement()).resolves.toMatchObject({ premium: false });
  });

  test('treats an empty answer while offline as a failed check', async () => {
    const { billing } = setUp({ isOnline: false });
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('rejects when the store never answers', async () => {
    jest.useFakeTimers();
    const { billing, nativeModule } = setUp();
    nativeModule.getPurchases.mockReturnValue(new Promise(() => {}));
    const result = billing.getEntitlement();
    jest.advanceTimersByTime(QUERY_TIMEOUT_MS);
    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('purchase', () => {
  test('grants premium even before the store lists the purchase', async () => {
    await expect(setUp().billing.purchase('monthly')).resolves.toMatchObject({
      status: 'purchased',
      entitlement: { premium: true, plan: 'monthly' },
    });
  });

  test('does not sell a second plan to a subscriber', async () => {
    const { billing, nativeModule } = setUp({ purchases: [records.purchase] });
    await billing.purchase('yearly');
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  test('reports a cancellation as a result', async () => {
    const { billing, nativeModule } = setUp();
    nativeModule.purchase.mockRejectedValue(createNativeError('USER_CANCELLED'));
    await expect(billing.purchase('monthly')).resolves.toMatchObject({ status: 'cancelled' });
  });

  test.each([
    ['NETWORK_ERROR', 'unreachable'],
    ['BILLING_UNAVAILABLE', 'notAllowed'],
    ['PRODUCT_UNAVAILABLE', 'productUnavailable'],
    ['ERROR', 'failed'],
  ])('converts the native code %s to %s', async (nativeCode, expectedCode) => {
    const { billing, nativeModule } = setUp();
    nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('restore', () => {
  test('finds an existing subscription', async () => {
    const { billing } = setUp({ purchases: [records.purchase] });
    await expect(billing.restore()).resolves.toMatchObject({ status: 'restored' });
  });

  test('reports that there is nothing to restore', async () => {
    await expect(setUp().billing.restore()).resolves.toMatchObject({ status: 'notFound' });
  });
});

test('unsubscribing removes the native listener', () => {
  const { billing, nativeModule } = setUp();
  billing.subscribe(() => {})();
  expect(nativeModule.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  describe('on the App Store', () => {
    test('the proof is the signed transaction', async () => {
      const { proof } = await setUp({ purchases: [records.purchase] }).billing.getEntitlement();
      expect(proof).toEqual({ store: 'appStore', token: 'jws' });
    });

    test("Apple's billing grace period extends the expiry", async () => {
      const dates = { expirationDate: NOW - DAY_MS, gracePeriodExpirationDate: NOW + 5 * DAY_MS };
      const { billing } = setUp({ purchases: [{ ...records.purchase, ...dates }] });
      expect((await billing.getEntitlement()).expiresAt).toBe(NOW + 5 * DAY_MS);
    });

    test('an upgraded transaction grants nothing', async () => {
      const { billing } = setUp({ purchases: [{ ...records.purchase, isUpgraded: true }] });
      expect((await billing.getEntitlement()).premium).toBe(false);
    });

    test('Ask to Buy is pending and grants nothing', async () => {
      const { billing, nativeModule } = setUp();
      nativeModule.purchase.mockResolvedValue({ status: 'pending' });
      await expect(billing.purchase('monthly')).resolves.toMatchObject({
        status: 'pending',
        entitlement: { premium: false },
      });
    });

    test('a check never prompts for App Store credentials', async () => {
      const { billing, nativeModule } = setUp();
      await billing.getEntitlement();
      expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
    });

    test('restore finds a known subscription although synchronising failed', async () => {
      const { billing, nativeModule } = setUp({ purchases: [records.purchase] });
      nativeModule.syncPurchases.mockRejectedValue(createNativeError('NETWORK_ERROR'));
      expect((await billing.restore()).status).toBe('restored');
    });

    test('restore rejects when synchronising failed and no subscription is known', async () => {
      const { billing, nativeModule } = setUp();
      nativeModule.syncPurchases.mockRejectedValue(createNativeError('NETWORK_ERROR'));
      await expect(billing.restore()).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('dismissing the credentials prompt cancels the restore', async () => {
      const { billing, nativeModule } = setUp();
      nativeModule.syncPurchases.mockRejectedValue(createNativeError('USER_CANCELLED'));
      expect((await billing.restore()).status).toBe('cancelled');
    });
  });
} else {
  describe('on Google Play', () => {
    const pendingPurchase = { ...records.purchase, isPurchased: false };

    test('the proof is the purchase token', async () => {
      const { proof } = await setUp({ purchases: [records.purchase] }).billing.getEntitlement();
      expect(proof).toEqual({ store: 'playStore', token: 'token' });
    });

    test("purchase uses the base plan's offer token", async () => {
      const { billing, nativeModule } = setUp();
      await billing.purchase('monthly');
      expect(nativeModule.purchase).toHaveBeenCalledWith(MONTHLY_ID, 'base-token');
    });

    test('a new purchase is acknowledged', async () => {
      const { billing, nativeModule } = setUp();
      await billing.purchase('monthly');
      expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
    });

    test('a purchase that completed while the app was closed is acknowledged', async () => {
      const { billing, nativeModule } = setUp({ purchases: [records.purchase] });
      await billing.getEntitlement();
      expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
    });

    test('a failed acknowledgement still grants premium', async () => {
      const { billing, nativeModule } = setUp({ purchases: [records.purchase] });
      nativeModule.acknowledgePurchase.mockRejectedValue(createNativeError('NETWORK_ERROR'));
      expect((await billing.getEntitlement()).premium).toBe(true);
    });

    test('a pending payment is not acknowledged', async () => {
      const { billing, nativeModule } = setUp({ purchases: [pendingPurchase] });
      await billing.getEntitlement();
      expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    });

    test('a pending payment grants nothing', async () => {
      const { billing, nativeModule } = setUp();
      nativeModule.purchase.mockResolvedValue([pendingPurchase]);
      await expect(billing.purchase('monthly')).resolves.toMatchObject({
        status: 'pending',
        entitlement: { premium: false },
      });
    });

    test('a suspended subscription blocks a second purchase', async () => {
      const { billing } = setUp({ purchases: [{ ...records.purchase, isSuspended: true }] });
      await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'suspended' });
    });

    test('an already owned product is restored', async () => {
      const { billing, nativeModule } = setUp({ purchases: [records.purchase] });
      nativeModule.getPurchases.mockResolvedValueOnce([]);
      nativeModule.purchase.mockRejectedValue(createNativeError('ALREADY_OWNED'));
      expect((await billing.purchase('monthly')).status).toBe('purchased');
    });

    test('the management URL names the application', () => {
      expect(setUp().billing.managementUrl).toContain('?package=com.example.app');
    });
  });
}
