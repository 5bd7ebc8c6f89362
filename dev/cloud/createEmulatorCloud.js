import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createCloud, initializeClients } from '../../services/firebase/createCloud';
import { bindToNetwork } from './bindToNetwork';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig';

/** The real adapters on the local emulators. Each `appName` has a sign-in session of its own. */
export function createEmulatorCloud({
  network,
  appName = 'preview',
  persistence = browserLocalPersistence,
}) {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = initializeClients(app, persistence);
  connectAuthEmulator(clients.auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
  return bindToNetwork(createCloud(clients), network);
}
