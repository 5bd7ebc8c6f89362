import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { VERIFICATION_LIFETIME_MS } from '../limits.js';

const FREE_ENTITLEMENT = { premium: false, plan: null, expiresAt: null };

/** The `purchases` documents that `uid` has claimed; purchaseClaims.js describes them. */
export function queryClaims(uid) {
  return getFirestore().collection('purchases').where('uid', '==', uid);
}

/**
 * Derives `entitlements/{uid}`, which the rules read, from the account's claims. Resolves with
 * `{ premium, plan, expiresAt }` for the app, where `expiresAt` is the store's date. The rules refuse
 * a token whose `auth_time` is before `validAfterSeconds`, which never decreases.
 */
export function updateEntitlement(uid, validAfterSeconds) {
  const reference = getEntitlementReference(uid);

  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const claims = (await transaction.get(queryClaims(uid))).docs.map((claim) => claim.data());
    const activeClaim = findLongestActiveClaim(claims);
    const entitlement = activeClaim
      ? { premium: true, plan: activeClaim.plan, expiresAt: activeClaim.expiresAt }
      : FREE_ENTITLEMENT;

    transaction.set(reference, {
      ...entitlement,
      expiresAt: activeClaim ? Timestamp.fromMillis(getSyncExpiry(activeClaim)) : null,
      validAfterSeconds: Math.max(stored?.validAfterSeconds ?? 0, validAfterSeconds),
    });
    return entitlement;
  });
}

export async function deleteEntitlementAndClaims(uid) {
  const claims = await queryClaims(uid).get();
  const batch = getFirestore().batch().delete(getEntitlementReference(uid));
  claims.forEach((claim) => batch.delete(claim.ref));
  await batch.commit();
}

function findLongestActiveClaim(claims) {
  const now = Date.now();
  return claims
    .filter((claim) => claim.expiresAt !== null && getSyncExpiry(claim) > now)
    .sort((first, second) => second.expiresAt - first.expiresAt)[0];
}

function getSyncExpiry(claim) {
  return Math.min(claim.expiresAt, claim.verifiedAt + VERIFICATION_LIFETIME_MS);
}

function getEntitlementReference(uid) {
  return getFirestore().collection('entitlements').doc(uid);
}
