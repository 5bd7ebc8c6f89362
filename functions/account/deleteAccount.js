import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteEntitlementAndClaims } from '../entitlement/entitlements.js';
import { authenticateUser } from './sessions.js';

/** Deletes the caller's cloud data and account. Every step is idempotent, so a retry is safe. */
export async function deleteAccount({ idToken }) {
  const user = await authenticateUser(idToken);

  // The user goes last: while it exists, its owner can sign in and retry.
  if (user) {
    await deleteDocuments(user.uid);
    await deleteUser(user.uid);
  }
  // Until the user was deleted, another device could verify its purchase again and push records.
  await deleteDocuments(idToken.uid);
  return {};
}

async function deleteDocuments(uid) {
  // Without an entitlement the rules refuse every write, so no record arrives during the deletion.
  await deleteEntitlementAndClaims(uid);
  const firestore = getFirestore();
  await firestore.recursiveDelete(firestore.collection('users').doc(uid));
}

async function deleteUser(uid) {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    // A concurrent request may have deleted the user first.
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
