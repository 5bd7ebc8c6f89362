import { spawn, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import which from 'which';
import { EMULATOR_PROJECT_ID } from '../dev/cloud/emulatorConfig.js';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const EMULATOR_ARGUMENTS = [
  '--config=firebase.dev.json',
  `--project=${EMULATOR_PROJECT_ID}`,
  '--only=auth,firestore,functions',
];

const EMULATOR_ENVIRONMENT = {
  // firebase-admin would look for credentials at a cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Function discovery would listen on every network interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // The default, 10 seconds, is too short for a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** Returns a message that names the first missing prerequisite, or null. */
export function findMissingPrerequisite() {
  if (!which.sync('firebase', { nothrow: true })) {
    return 'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools';
  }
  // macOS has a `java` command even without a runtime, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    return 'Java is not on PATH. The Firestore emulator needs it; see the README.';
  }
  return null;
}

/** Spawns `firebase <commandArguments>` for the emulators, and returns the child process. */
export function spawnFirebase(commandArguments, spawnOptions = {}) {
  return spawn(which.sync('firebase'), [...commandArguments, ...EMULATOR_ARGUMENTS], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...EMULATOR_ENVIRONMENT },
    stdio: 'inherit',
    ...spawnOptions,
  });
}
