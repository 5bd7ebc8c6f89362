import { PLANS } from '../../constants/premium';
import { createEntitlement } from '../../domain/premium/entitlement';
import { createPlanOffers, findPlan, getProductId } from '../../domain/premium/plans';
import { withTimeout } from '../../utils/withTimeout';
import { BillingError, toBillingError } from './billingError';

export const QUERY_TIMEOUT_MS = 15_000;

function withBillingErrors(operation) {
  return (...args) =>
    operation(...args).catch((error) => {
      throw toBillingError(error);
    });
}

/**
 * Implements `Billing` over one store's adapter. Every method rejects with a BillingError.
 * Only queries have a timeout, because the store's own sheets wait for the user.
 */
export function createStoreBilling({ adapter, subscribe, network, clock }) {
  function toEntitlement(purchases) {
    const planPurchases = purchases
      .map((purchase) => ({ ...purchase, plan: findPlan(purchase.productId) }))
      .filter(({ plan }) => plan !== null);
    return createEntitlement(planPurchases, clock.now());
  }

  async function getPlans() {
    const productIds = PLANS.map(({ productId }) => productId);
    const plans = createPlanOffers(
      await withTimeout(adapter.getProducts(productIds), QUERY_TIMEOUT_MS),
    );
    if (plans.length === 0) {
      throw new BillingError(
        'productUnavailable',
        `The store has none of ${productIds.join(', ')}`,
      );
    }
    return plans;
  }

  async function getEntitlement() {
    const entitlement = toEntitlement(await withTimeout(adapter.getPurchases(), QUERY_TIMEOUT_MS));
    // The store's own cache can lapse offline, so an empty answer then proves nothing.
    if (!entitlement.premium && !network.isOnline()) {
      throw new BillingError('unreachable', 'The store listed no active purchase while offline');
    }
    return entitlement;
  }

  async function findExistingPurchase() {
    const entitlement = await getEntitlement();
    if (entitlement.premium) return { status: 'purchased', entitlement };
    if (entitlement.paymentState === 'pending') return { status: 'pending', entitlement };
    if (entitlement.paymentState === 'suspended') {
      throw new BillingError('suspended', 'The store account has a paused or on-hold subscription');
    }
    return null;
  }

  /** Resolves to `{ status: 'purchased' | 'pending' | 'cancelled', entitlement }`. */
  async function purchase(plan) {
    const productId = getProductId(plan);
    // Play lets one account own several plans at once, and bills for each.
    const existingResult = await findExistingPurchase();
    if (existingResult) return existingResult;

    try {
      const { status, purchases } = await adapter.purchase(productId);
      return { status, entitlement: status === 'cancelled' ? null : toEntitlement(purchases) };
    } catch (error) {
      if (error.code === 'USER_CANCELLED') return { status: 'cancelled', entitlement: null };
      const ownedResult = error.code === 'ALREADY_OWNED' && (await findExistingPurchase());
      if (ownedResult) return ownedResult;
      throw error;
    }
  }

  /** Resolves to `{ status: 'restored' | 'notFound' | 'cancelled', entitlement }`. */
  async function restore() {
    const syncError = await adapter.syncPurchases().then(
      () => null,
      (error) => error,
    );
    // The device may already know the purchase even though synchronising failed.
    const entitlement = await getEntitlement();
    if (entitlement.premium) return { status: 'restored', entitlement };
    if (!syncError) return { status: 'notFound', entitlement };
    if (syncError.code === 'USER_CANCELLED') return { status: 'cancelled', entitlement };
    throw syncError;
  }

  return {
    storeName: adapter.storeName,
    managementUrl: adapter.managementUrl,
    getPlans: withBillingErrors(getPlans),
    getEntitlement: withBillingErrors(getEntitlement),
    purchase: withBillingErrors(purchase),
    restore: withBillingErrors(restore),
    /** Calls `listener` when the entitlement should be checked again. */
    subscribe,
  };
}
