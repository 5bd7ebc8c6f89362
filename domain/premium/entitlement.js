import { ESTIMATED_VALIDITY_MS, GRACE_PERIOD_MS } from '../../constants/premium';

const NO_ENTITLEMENT = {
  premium: false,
  plan: null,
  expiresAt: null,
  isExpiryEstimated: false,
  willRenew: null,
  paymentState: null,
  proof: null,
};

function createActiveEntitlement({ plan, expiresAt, willRenew, proof }, checkedAt) {
  // The store's list outranks the date: Play gives none, and Apple's can lag behind a renewal.
  const isExpiryEstimated = expiresAt === null || expiresAt <= checkedAt;
  return {
    premium: true,
    plan,
    expiresAt: isExpiryEstimated ? checkedAt + ESTIMATED_VALIDITY_MS : expiresAt,
    isExpiryEstimated,
    willRenew,
    paymentState: null,
    proof,
    checkedAt,
  };
}

/**
 * Reduces the purchases that a store lists to one entitlement. A purchase is
 * `{ plan, state: 'active' | 'pending' | 'suspended', expiresAt, willRenew, proof }`.
 */
export function createEntitlement(purchases, checkedAt) {
  const [longestEntitlement] = purchases
    .filter(({ state }) => state === 'active')
    .map((purchase) => createActiveEntitlement(purchase, checkedAt))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  if (longestEntitlement) return longestEntitlement;
  return { ...NO_ENTITLEMENT, paymentState: purchases[0]?.state ?? null, checkedAt };
}

/**
 * A successful check replaces the cached entitlement, so the grace period takes effect only
 * while checks fail or are unanswered.
 */
export function isEntitlementActive(entitlement, now) {
  return Boolean(entitlement?.premium) && now < entitlement.expiresAt + GRACE_PERIOD_MS;
}

/** Returns the next time after `now` at which an entitlement or its grace period ends, or null. */
export function findNextExpiryTime(entitlements, now) {
  const expiryTimes = entitlements
    .filter((entitlement) => entitlement?.premium)
    .flatMap(({ expiresAt }) => [expiresAt, expiresAt + GRACE_PERIOD_MS])
    .filter((time) => time > now);
  return expiryTimes.length > 0 ? Math.min(...expiryTimes) : null;
}
