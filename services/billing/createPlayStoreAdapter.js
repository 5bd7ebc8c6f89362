import { BillingError } from './billingError';

const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

// Promotional offers have an id. The paywall states the base plan's terms, so it sells only that.
function findBasePlanOffer(product) {
  return product?.offers.find((offer) => !offer.offerId);
}

function getPurchaseState({ isPurchased, isSuspended }) {
  if (isSuspended) return 'suspended';
  return isPurchased ? 'active' : 'pending';
}

function toPurchase(record) {
  return {
    productId: record.productId,
    state: getPurchaseState(record),
    expiresAt: null,
    willRenew: record.isAutoRenewing,
    proof: { store: 'playStore', token: record.purchaseToken },
  };
}

/** Converts the records of the native module's Play Billing implementation. */
export function createPlayStoreAdapter(nativeModule, applicationId) {
  // Play refunds a purchase that stays unacknowledged for three days. A failed acknowledgement
  // must not withhold access, and the next query repeats it.
  function acknowledgePurchases(records) {
    Promise.allSettled(
      records
        .filter((record) => record.isPurchased && !record.isAcknowledged)
        .map((record) => nativeModule.acknowledgePurchase(record.purchaseToken)),
    );
  }

  function acceptPurchases(records) {
    acknowledgePurchases(records);
    return records.map(toPurchase);
  }

  return {
    storeName: 'Google Play',
    managementUrl: `${MANAGEMENT_URL}?package=${applicationId}`,

    async getProducts(productIds) {
      const products = await nativeModule.getProducts(productIds);
      return products.flatMap((product) => {
        const offer = findBasePlanOffer(product);
        if (!offer) return [];
        return {
          productId: product.productId,
          displayPrice: offer.displayPrice,
          price: offer.price,
        };
      });
    },

    getPurchases: async () => acceptPurchases(await nativeModule.getPurchases()),

    async purchase(productId) {
      // Play can refuse a purchase that starts from stale product details.
      const [product] = await nativeModule.getProducts([productId]);
      const offer = findBasePlanOffer(product);
      if (!offer) {
        throw new BillingError('productUnavailable', `Play has no base plan for ${productId}`);
      }
      const purchases = acceptPurchases(await nativeModule.purchase(productId, offer.offerToken));
      const isPaid = purchases.some(({ state }) => state === 'active');
      return { status: isPaid ? 'purchased' : 'pending', purchases };
    },

    // Play's query is already current, so there is nothing to synchronise.
    async syncPurchases() {},
  };
}
