import { getFirestore } from 'firebase-admin/firestore';
import { findUser } from '../account/sessions.js';

// A claim, `purchases/{key}`, binds a store purchase to one account:
// { uid, proof, plan, expiresAt, verifiedAt }, with times in epoch milliseconds.
// `expiresAt` is null when the purchase grants no access; `proof` is null once it was replaced.

/**
 * Stores the store's answer as a claim of `uid`. Resolves with false, and stores nothing, if
 * another existing account owns the purchase or the one that it replaced.
 */
export function claimPurchase(uid, proof, purchase) {
  const firestore = getFirestore();
  const [reference, linkedReference] = [purchase.key, purchase.linkedKey].map(
    (key) => key && firestore.collection('purchases').doc(key),
  );

  return firestore.runTransaction(async (transaction) => {
    const claims = await transaction.getAll(...[reference, linkedReference].filter(Boolean));
    for (const claim of claims) {
      if (await isOwnedByAnotherAccount(claim, uid)) return false;
    }
    // The store may still report a replaced purchase as active.
    if (claims[0].get('proof') === null && claims[0].get('uid') === uid) return true;

    const { plan, expiresAt } = purchase;
    const verifiedAt = Date.now();
    transaction.set(reference, { uid, proof, plan, expiresAt, verifiedAt });
    // The replaced purchase stays claimed, so that it cannot make a second account premium.
    if (linkedReference && expiresAt !== null) {
      transaction.set(linkedReference, { uid, proof: null, plan, expiresAt: null, verifiedAt });
    }
    return true;
  });
}

async function isOwnedByAnotherAccount(claim, uid) {
  const ownerUid = claim.get('uid');
  return claim.exists && ownerUid !== uid && (await findUser(ownerUid)) !== null;
}
