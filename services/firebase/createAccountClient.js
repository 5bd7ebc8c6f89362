import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { CloudError } from '../../domain/sync/CloudError';
import { callFirebase } from './callFirebase';

// The function deletes every document of the account before it answers.
const DELETE_ACCOUNT_TIMEOUT_MS = 5 * 60 * 1000;

function toUser(firebaseUser) {
  if (!firebaseUser) return null;
  const { uid, email, emailVerified } = firebaseUser;
  return { uid, email, isEmailVerified: emailVerified };
}

export function createAccountClient({ auth, functions }) {
  function getFirebaseUser() {
    if (!auth.currentUser) throw new CloudError('signedOut', 'No user is signed in');
    return auth.currentUser;
  }

  async function callFunction(name, data, options) {
    const response = await httpsCallable(functions, name, options)(data);
    return response.data;
  }

  async function callAuthenticatedFunction(name, data, options) {
    // The SDK sends no token when refreshing it fails, which the server reports as a sign-out.
    await getFirebaseUser().getIdToken();
    return callFunction(name, data, options);
  }

  return {
    /** Calls `listener` once the stored session is restored, and on each sign-in and sign-out. */
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(toUser(user))),

    signInWithPassword: (email, password) =>
      callFirebase(() => signInWithEmailAndPassword(auth, email, password)),

    createAccount: (email, password) =>
      callFirebase(() => createUserWithEmailAndPassword(auth, email, password)),

    sendVerificationEmail: () => callFirebase(() => sendEmailVerification(getFirebaseUser())),

    sendPasswordReset: (email) =>
      callFirebase(async () => {
        try {
          await sendPasswordResetEmail(auth, email);
        } catch (error) {
          // The result must not reveal whether `email` has an account.
          if (error.code !== 'auth/user-not-found') throw error;
        }
      }),

    requestSignInCode: (email) => callFirebase(() => callFunction('requestSignInCode', { email })),

    signInWithCode: (email, code) =>
      callFirebase(async () => {
        const answer = await callFunction('redeemSignInCode', { email, code });
        await signInWithCustomToken(auth, answer.customToken);
        return { wasPasswordReplaced: answer.wasPasswordReplaced };
      }),

    /** Resolves to the user as the server has it now, such as after verifying the address. */
    reloadUser: () =>
      callFirebase(async () => {
        const firebaseUser = getFirebaseUser();
        await reload(firebaseUser);
        return toUser(firebaseUser);
      }),

    signOut: () => callFirebase(() => signOut(auth)),

    verifyEntitlement: (proof) =>
      callFirebase(() => callAuthenticatedFunction('verifyEntitlement', { proof })),

    deleteAccount: () =>
      callFirebase(
        () =>
          callAuthenticatedFunction('deleteAccount', {}, { timeout: DELETE_ACCOUNT_TIMEOUT_MS }),
        DELETE_ACCOUNT_TIMEOUT_MS,
      ),
  };
}
