import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { createAccountClient } from './createAccountClient';
import { createRecordClient } from './createRecordClient';

/** The three clients share one Firebase app, so each request carries the signed-in user's token. */
export function initializeClients(app, persistence) {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** The `cloud` service. Every method but `subscribeToUser` is async and rejects with a CloudError. */
export function createCloud({ auth, firestore, functions }) {
  return { ...createAccountClient({ auth, functions }), ...createRecordClient(firestore) };
}
