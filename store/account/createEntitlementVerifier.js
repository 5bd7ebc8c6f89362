import pLimit from 'p-limit';

import { selectPurchaseProof } from '../premium/premiumSelectors';

const SESSION_ERROR_CODES = ['signedOut', 'accountDisabled'];

/** Asks the server whether the signed-in account is premium, and publishes the answer. */
export function createEntitlementVerifier({ store, cloud, actions, updateAccount }) {
  // One request at a time, so that an older answer never replaces a newer one.
  const runExclusively = pLimit(1);
  const getUid = () => store.getState().account.user?.uid;

  async function fetchAnswer() {
    try {
      const entitlement = await cloud.verifyEntitlement(selectPurchaseProof(store.getState()));
      return { entitlement, proofErrorCode: null };
    } catch (error) {
      // A refused proof still comes with what the account itself owns.
      if (!error.details?.entitlement) throw error;
      return { entitlement: error.details.entitlement, proofErrorCode: error.code };
    }
  }

  async function handleFailure(error) {
    if (SESSION_ERROR_CODES.includes(error.code)) {
      await cloud.signOut();
    } else if (!store.getState().account.entitlement?.premium) {
      // An earlier "not premium" may predate a purchase, so it must not keep sync paused.
      updateAccount({ entitlement: null, hasVerificationFailed: true });
    }
  }

  async function verifyUser(uid) {
    let answer;
    try {
      answer = await fetchAnswer();
    } catch (error) {
      if (getUid() !== uid) return null;
      await handleFailure(error);
      throw error;
    }
    if (getUid() !== uid) return null;
    updateAccount({ ...answer, hasVerificationFailed: false });
    await actions.setAccountEntitlement(answer.entitlement);
    return answer.entitlement;
  }

  return {
    /** Resolves to `{ premium, plan, expiresAt }`, or to null when signed out. */
    verifyEntitlement: () => runExclusively(() => (getUid() ? verifyUser(getUid()) : null)),
    /** Runs `task` while no verification is in flight, because one would claim the purchase. */
    runExclusively,
  };
}
