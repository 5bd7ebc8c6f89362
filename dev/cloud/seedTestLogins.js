import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { createSandboxProof } from '../functions/sandboxProof.js';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig.js';
import { TEST_LOGINS } from './testLogins.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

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
    const { free, subscriber } = TEST_LOGINS;
    await createUserWithEmailAndPassword(auth, free.email, free.password);
    await createUserWithEmailAndPassword(auth, subscriber.email, subscriber.password);

    const verifyEntitlement = httpsCallable(functions, 'verifyEntitlement');
    const purchase = { purchaseId: 'test-login', plan: 'yearly', expiresAt: Date.now() + YEAR_MS };
    await verifyEntitlement({ proof: createSandboxProof(purchase) });
  } finally {
    await deleteApp(app);
  }
}
