import { normalizeEmail } from '../../domain/sync/credentials';

/** Each action rejects with a CloudError and leaves the local data as it is. */
export function createSignInActions({ store, cloud, updateAccount }) {
  /** Resolves to whether the verification e-mail was sent. The account exists either way. */
  async function createAccount(email, password) {
    await cloud.createAccount(normalizeEmail(email), password);
    try {
      await cloud.sendVerificationEmail();
      return true;
    } catch {
      return false;
    }
  }

  async function signInWithCode(email, code) {
    const { wasPasswordReplaced } = await cloud.signInWithCode(normalizeEmail(email), code);
    if (wasPasswordReplaced) updateAccount({ notice: 'passwordReplaced' });
  }

  async function reloadUser() {
    const user = await cloud.reloadUser();
    if (store.getState().account.user?.uid === user.uid) updateAccount({ user });
  }

  return {
    signInWithPassword: (email, password) =>
      cloud.signInWithPassword(normalizeEmail(email), password),
    createAccount,
    sendVerificationEmail: () => cloud.sendVerificationEmail(),
    sendPasswordReset: (email) => cloud.sendPasswordReset(normalizeEmail(email)),
    requestSignInCode: (email) => cloud.requestSignInCode(normalizeEmail(email)),
    signInWithCode,
    reloadUser,
  };
}
