function toPurchase(record) {
  const expiryTimes = [record.expirationDate, record.gracePeriodExpirationDate].filter(Boolean);
  return {
    productId: record.productId,
    state: 'active',
    expiresAt: expiryTimes.length > 0 ? Math.max(...expiryTimes) : null,
    willRenew: record.willAutoRenew ?? null,
    proof: { store: 'appStore', token: record.signedTransaction },
  };
}

/** Converts the records of the native module's StoreKit 2 implementation. */
export function createAppStoreAdapter(nativeModule) {
  return {
    storeName: 'the App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',

    getProducts: (productIds) => nativeModule.getProducts(productIds),

    async getPurchases() {
      const records = await nativeModule.getPurchases();
      return records.filter((record) => !record.isUpgraded).map(toPurchase);
    },

    async purchase(productId) {
      const { status, purchase } = await nativeModule.purchase(productId);
      return { status, purchases: purchase ? [toPurchase(purchase)] : [] };
    },

    syncPurchases: () => nativeModule.syncPurchases(),
  };
}
