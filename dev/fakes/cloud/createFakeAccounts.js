import { CloudError } from '../../../domain/sync/CloudError';
import { parseSandboxProof, STORE_DOWN_PROOF } from '../../functions/sandboxProof';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_CODE_ATTEMPT_COUNT = 5;
const NO_ENTITLEMENT = { premium: false, plan: null, expiresAt: null };

/**
 * Firebase Authentication and the Cloud Functions in memory. A session is `{ account, epoch }`,
 * and is revoked once the account's `epoch` has moved on.
 */
export function createFakeAccounts(clock) {
  const accountsByEmail = new Map();
  const codesByEmail = new Map();
  const purchasesById = new Map();
  const mails = [];
  let accountCount = 0;

  const createSession = (account) => ({ account, epoch: account.epoch });

  function addAccount({ email, password = null, isEmailVerified = false }) {
    if (accountsByEmail.has(email)) throw new CloudError('emailInUse', `${email} has an account`);
    accountCount += 1;
    const account = { uid: `user-${accountCount}`, email, password, isEmailVerified, epoch: 0 };
    accountsByEmail.set(email, account);
    return account;
  }

  function getEntitlement(uid) {
    const purchase = [...purchasesById.values()].find(
      ({ ownerUid, expiresAt }) => ownerUid === uid && expiresAt > clock.now(),
    );
    if (!purchase) return NO_ENTITLEMENT;
    return { premium: true, plan: purchase.plan, expiresAt: purchase.expiresAt };
  }

  function claimPurchase(uid, proof) {
    if (proof.token === STORE_DOWN_PROOF.token) {
      throw new CloudError('storeUnavailable', 'The store gave no answer');
    }
    const details = { entitlement: getEntitlement(uid) };
    const purchase = parseSandboxProof(proof);
    if (!purchase) throw new CloudError('invalidProof', 'proof is not a sandbox proof', details);
    const ownerUid = purchasesById.get(purchase.purchaseId)?.ownerUid ?? uid;
    if (ownerUid !== uid) {
      throw new CloudError('purchaseOwnedByAnotherAccount', `${ownerUid} owns it`, details);
    }
    purchasesById.set(purchase.purchaseId, { ...purchase, ownerUid });
  }

  function consumeCode(email, code) {
    const issued = codesByEmail.get(email);
    if (!issued || issued.remainingAttemptCount === 0 || issued.expiresAt <= clock.now()) {
      throw new CloudError('codeExpired', `${email} has no valid code`);
    }
    if (issued.code !== code) {
      issued.remainingAttemptCount -= 1;
      const { remainingAttemptCount } = issued;
      throw new CloudError('wrongCode', 'code does not match', { remainingAttemptCount });
    }
    codesByEmail.delete(email);
  }

  return {
    mails,
    addAccount,
    createSession,
    getEntitlement,
    claimPurchase,
    findAccount: (email) => accountsByEmail.get(email) ?? null,
    isSessionValid: (session) => session !== null && session.epoch === session.account.epoch,

    signInWithPassword(email, password) {
      const account = accountsByEmail.get(email);
      if (account?.password !== password) {
        throw new CloudError('invalidCredentials', 'email and password do not match');
      }
      return createSession(account);
    },

    requestSignInCode(email) {
      const code = String(482913 + mails.length);
      const expiresAt = clock.now() + CODE_LIFETIME_MS;
      codesByEmail.set(email, { code, expiresAt, remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT });
      mails.push({ type: 'signInCode', email, code });
    },

    redeemSignInCode(email, code) {
      consumeCode(email, code);
      const account = accountsByEmail.get(email) ?? addAccount({ email, isEmailVerified: true });
      const wasPasswordReplaced = !account.isEmailVerified;
      if (wasPasswordReplaced) {
        Object.assign(account, { password: null, isEmailVerified: true, epoch: account.epoch + 1 });
      }
      return { session: createSession(account), wasPasswordReplaced };
    },

    deleteAccount(account) {
      account.epoch += 1;
      accountsByEmail.delete(account.email);
      purchasesById.forEach((purchase, purchaseId) => {
        if (purchase.ownerUid === account.uid) purchasesById.delete(purchaseId);
      });
    },
  };
}
