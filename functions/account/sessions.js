import { setTimeout as delay } from 'node:timers/promises';
import { getAuth } from 'firebase-admin/auth';
import { updateEntitlement } from '../entitlement/entitlements.js';
import { createRefusal } from '../refusals.js';

/** Returns the Auth user, or null if the account does not exist. */
export async function findUser(uid) {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users[0] ?? null;
}

/**
 * Returns the user of a decoded ID token, or null if the account was deleted. A callable function
 * checks only the token's signature and expiry, so revocation is checked here.
 */
export async function authenticateUser(idToken) {
  if (!idToken) throw createRefusal('signed-out');
  const user = await findUser(idToken.uid);
  if (!user) return null;
  if (user.disabled) throw createRefusal('account-disabled');
  if (idToken.auth_time < getValidAfterSeconds(user)) throw createRefusal('session-revoked');
  return user;
}

/** Ends every existing session of `uid`, for Auth, the functions and the Firestore rules. */
export async function revokeSessions(uid) {
  // Revocation has a resolution of one second and spares the sessions of the current one.
  await delay(1000);
  await getAuth().revokeRefreshTokens(uid);
  await updateEntitlement(uid, getValidAfterSeconds(await getAuth().getUser(uid)));
}

/** The earliest `auth_time` of a token that is not revoked. */
export function getValidAfterSeconds(user) {
  return user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) / 1000 : 0;
}
