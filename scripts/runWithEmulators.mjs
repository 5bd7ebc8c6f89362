// Runs a shell command while the Firebase emulators are up, and exits with its exit code.
import { once } from 'node:events';
import { findMissingPrerequisite, spawnFirebase } from './emulators.mjs';

const command = process.argv[2];
const problem = command
  ? findMissingPrerequisite()
  : 'Usage: node scripts/runWithEmulators.mjs "COMMAND"';

if (problem) {
  console.error(problem);
  process.exit(1);
}

const firebase = spawnFirebase(['emulators:exec', command, '--log-verbosity=QUIET']);

// The CLI needs time to stop the Firestore process. A terminal sends it SIGINT directly.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => firebase.kill('SIGTERM'));

const [exitCode] = await once(firebase, 'exit');
process.exit(exitCode ?? 1);
