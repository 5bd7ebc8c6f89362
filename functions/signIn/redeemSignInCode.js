import { randomBytes } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { revokeSessions } from '../account/sessions.js';
import { createRefusal } from '../refusals.js';
import { createHasher } from './createHasher.js';
import { consumeRateLimits } from './rateLimits.js';
import { consumeCode } from './signInCodes.js';

/** Exchanges a mailed code for a custom token, and creates the account if there is none. */
export async function redeemSignInCode({ input: { email, code }, callerAddress, services }) {
  const computeHash = createHasher(services.getHmacKey());
  await consumeRateLimits({ hourlyAttemptsPerCaller: callerAddress }, computeHash);
  await consumeCode(email, code, computeHash);

  const user = await getOrCreateUser(email);
  if (user.disabled) throw createRefusal('account-disabled');
  if (!user.emailVerified) await secureUnverifiedAccount(user.uid);

  return {
    customToken: await getAuth().createCustomToken(user.uid),
    wasPasswordReplaced: !user.emailVerified,
  };
}

async function getOrCreateUser(email) {
  try {
    return await getAuth().getUserByEmail(email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
    return getAuth().createUser({ email, emailVerified: true });
  }
}

/**
 * Whoever chose the password of an unverified account may not own its address. The address is
 * marked as verified last, so that the next code sign-in repeats these steps after a failure.
 */
async function secureUnverifiedAccount(uid) {
  await getAuth().updateUser(uid, { password: randomBytes(32).toString('base64url') });
  await revokeSessions(uid);
  await getAuth().updateUser(uid, { emailVerified: true });
}
