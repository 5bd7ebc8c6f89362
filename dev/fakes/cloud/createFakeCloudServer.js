import { CloudError } from '../../../domain/sync/CloudError';
import { bindToNetwork } from '../../cloud/bindToNetwork';
import { createSandboxProof } from '../../functions/sandboxProof';
import { createFakeAccounts } from './createFakeAccounts';
import { createFakeDocuments } from './createFakeDocuments';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function toUser(session) {
  if (!session) return null;
  const { uid, email, isEmailVerified } = session.account;
  return { uid, email, isEmailVerified };
}

function createClient({ accounts, documents, network }) {
  const listeners = new Set();
  let session = null;
  let interceptRequest = () => {};

  function setSession(nextSession) {
    session = nextSession;
    listeners.forEach((listener) => listener(toUser(session)));
  }

  function getAccount() {
    if (!accounts.isSessionValid(session)) throw new CloudError('signedOut', 'No valid session');
    return session.account;
  }

  function assertCanSync(uid) {
    const isOwner = accounts.isSessionValid(session) && session.account.uid === uid;
    if (!isOwner || !accounts.getEntitlement(uid).premium) {
      throw new CloudError('permissionDenied', `No access to users/${uid}`);
    }
  }

  const requireSyncAccess =
    (accessDocuments) =>
    (uid, ...args) => {
      assertCanSync(uid);
      return accessDocuments(uid, ...args);
    };

  const handlers = {
    signInWithPassword: (email, password) =>
      setSession(accounts.signInWithPassword(email, password)),
    createAccount: (email, password) =>
      setSession(accounts.createSession(accounts.addAccount({ email, password }))),
    sendVerificationEmail() {
      accounts.mails.push({ type: 'verification', email: getAccount().email });
    },
    sendPasswordReset(email) {
      if (accounts.findAccount(email)) accounts.mails.push({ type: 'passwordReset', email });
    },
    requestSignInCode: accounts.requestSignInCode,
    signInWithCode(email, code) {
      const answer = accounts.redeemSignInCode(email, code);
      setSession(answer.session);
      return { wasPasswordReplaced: answer.wasPasswordReplaced };
    },
    reloadUser: () => toUser({ account: getAccount() }),
    signOut: () => setSession(null),
    verifyEntitlement(proof) {
      const { uid } = getAccount();
      if (proof) accounts.claimPurchase(uid, proof);
      return accounts.getEntitlement(uid);
    },
    deleteAccount() {
      const account = getAccount();
      documents.deleteAll(account.uid);
      accounts.deleteAccount(account);
    },
    fetchPage: requireSyncAccess(documents.fetchPage),
    countRecords: requireSyncAccess(documents.countRecords),
    fetchRecord: requireSyncAccess(documents.fetchRecord),
  };

  const toMethod = ([name, handleRequest]) => [
    name,
    async (...args) => {
      await interceptRequest(name, args);
      return handleRequest(...args);
    },
  ];

  async function putRecord(uid, collectionName, record) {
    // As in Firestore, a slow write becomes visible with the time at which it was received.
    const syncedAtMicros = documents.createSyncedAtMicros();
    assertCanSync(uid);
    await interceptRequest('putRecord', [uid, collectionName, record]);
    documents.putRecord(uid, collectionName, record, syncedAtMicros);
  }

  function subscribeToUser(listener) {
    listeners.add(listener);
    Promise.resolve().then(() => listeners.has(listener) && listener(toUser(session)));
    return () => listeners.delete(listener);
  }

  const methods = Object.fromEntries(Object.entries(handlers).map(toMethod));
  return {
    ...bindToNetwork({ ...methods, putRecord, subscribeToUser }, network),
    controls: {
      /** `interceptor(methodName, args)` runs before each request, and may delay or fail it. */
      setInterceptor(interceptor) {
        interceptRequest = interceptor ?? (() => {});
      },
    },
  };
}

/**
 * An in-memory backend for tests, screenshots and benchmarks. `clock` is the server's.
 * `createClient({ network })` returns the `cloud` service of one device, whose session outlives
 * an app restart.
 */
export function createFakeCloudServer({ clock }) {
  const accounts = createFakeAccounts(clock);
  const documents = createFakeDocuments(clock);

  /** Adds an account and returns its uid. A subscriber has bought Premium elsewhere. */
  function addLogin({ email, password, isSubscriber = false, isEmailVerified = true }) {
    const { uid } = accounts.addAccount({ email, password, isEmailVerified });
    if (isSubscriber) setPremiumExpiry(uid, clock.now() + YEAR_MS);
    return uid;
  }

  function setPremiumExpiry(uid, expiresAt) {
    accounts.claimPurchase(uid, createSandboxProof({ purchaseId: uid, plan: 'yearly', expiresAt }));
  }

  return {
    accounts,
    documents,
    addLogin,
    setPremiumExpiry,
    createClient: ({ network }) => createClient({ accounts, documents, network }),
  };
}
