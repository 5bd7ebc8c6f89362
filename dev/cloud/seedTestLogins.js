import { deleteApp, initializeApp } from 'firebase/app';
import {
  applyActionCode,
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  sendEmailVerification,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { createSandboxProof } from '../functions/sandboxProof.js';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig.js';
import { fetchAuthMails } from './fetchAuthMails.js';
import { TEST_LOGINS } from './testLogins.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

// A code sign-in to an unverified account would replace its password.
async function createVerifiedUser(auth, { email, password }) {
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  await sendEmailVerification(user);
  const [{ oobCode }] = await fetchAuthMails(email);
  await applyActionCode(auth, oobCode);
}

/** Creates TEST_LOGINS in emulators that have just started. The subscriber gets a yearly plan. */
export async function seedTestLogins() {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, 'seed');
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);

  try {
    await createVerifiedUser(auth, TEST_LOGINS.free);
    await createVerifiedUser(auth, TEST_LOGINS.subscriber);

    const verifyEntitlement = httpsCallable(functions, 'verifyEntitlement');
    const purchase = { purchaseId: 'test-login', plan: 'yearly', expiresAt: Date.now() + YEAR_MS };
    await verifyEntitlement({ proof: createSandboxProof(purchase) });
  } finally {
    await deleteApp(app);
  }
}
