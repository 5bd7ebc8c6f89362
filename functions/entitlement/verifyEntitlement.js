import { logger } from 'firebase-functions/logger';
import { authenticateUser, findUser, getValidAfterSeconds } from '../account/sessions.js';
import { createRefusal } from '../refusals.js';
import { deleteEntitlementAndClaims, queryClaims, updateEntitlement } from './entitlements.js';
import { InvalidProofError } from './InvalidProofError.js';
import { claimPurchase } from './purchaseClaims.js';

/**
 * Asks the stores about the submitted proof, if any, and about every purchase that the account has
 * claimed, then updates its entitlement. A claim whose check fails keeps its stored state.
 */
export async function verifyEntitlement({ input: { proof }, idToken, services }) {
  const user = await authenticateUser(idToken);
  if (!user) throw createRefusal('account-deleted');

  const outcomesByToken = await refreshClaims(user.uid, services);
  if (proof && !outcomesByToken.has(proof.token)) {
    outcomesByToken.set(proof.token, await checkProof(user.uid, proof, services));
  }
  const entitlement = await updateEntitlement(user.uid, getValidAfterSeconds(user));

  // The account may have been deleted while the stores were answering.
  if (!(await findUser(user.uid))) {
    await deleteEntitlementAndClaims(user.uid);
    throw createRefusal('account-deleted');
  }

  // The app treats "not premium" as final, so that answer needs every check to have succeeded.
  const hasFailedCheck = [...outcomesByToken.values()].includes('store-unavailable');
  if (hasFailedCheck && !entitlement.premium) throw createRefusal('store-unavailable');

  const proofOutcome = outcomesByToken.get(proof?.token);
  if (proofOutcome === 'invalid-proof' || proofOutcome === 'purchase-owned-by-another-account') {
    throw createRefusal(proofOutcome, { entitlement });
  }
  return entitlement;
}

/** Resolves with 'verified', or with the reason why the proof was not stored as a claim. */
async function checkProof(uid, proof, { verifyPurchase }) {
  let purchase;
  try {
    purchase = await verifyPurchase(proof);
  } catch (error) {
    const isDefinite = error instanceof InvalidProofError;
    logger.warn('verifyPurchase failed', { store: proof.store, cause: error.message, isDefinite });
    return isDefinite ? 'invalid-proof' : 'store-unavailable';
  }
  const isClaimed = await claimPurchase(uid, proof, purchase);
  return isClaimed ? 'verified' : 'purchase-owned-by-another-account';
}

async function refreshClaims(uid, services) {
  const outcomesByToken = new Map();
  for (const claim of (await queryClaims(uid).get()).docs) {
    const proof = claim.get('proof');
    if (proof === null) continue;

    const outcome = await checkProof(uid, proof, services);
    if (outcome === 'invalid-proof') await claim.ref.update({ expiresAt: null });
    outcomesByToken.set(proof.token, outcome);
  }
  return outcomesByToken;
}
