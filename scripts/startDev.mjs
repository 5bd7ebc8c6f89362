// Serves the browser preview, with the Firebase emulators beside it if they can run.
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { seedTestLogins } from '../dev/cloud/seedTestLogins.js';
import { findMissingPrerequisite, spawnFirebase } from './emulators.mjs';
import { spawnPreviewServer } from './preview/previewServer.mjs';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    'no-emulators': { type: 'boolean', default: false },
  },
});

function reportEmulatorFailure(reason) {
  console.warn(`${reason}\nThe app runs without sign-in and sync.`);
}

/** Returns the emulators' process, or null if a prerequisite is missing. */
function startEmulators() {
  const missingPrerequisite = findMissingPrerequisite();
  if (missingPrerequisite) {
    reportEmulatorFailure(missingPrerequisite);
    return null;
  }

  // Its own process group keeps Ctrl+C from reaching it twice, which would skip its clean-up.
  const emulators = spawnFirebase(['emulators:start'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  emulators.on(
    'exit',
    (code) => code && reportEmulatorFailure(`The emulators exited with ${code}.`),
  );
  createInterface({ input: emulators.stdout }).on('line', (line) => {
    if (line.includes('Error')) console.error(line);
    if (!line.includes('All emulators ready')) return;
    seedTestLogins().then(
      () => console.log('The Firebase emulators are ready. The dev panel lists the test logins.'),
      (error) => console.error(`Seeding the test logins failed: ${error.message}`),
    );
  });
  return emulators;
}

const emulators = options['no-emulators'] ? null : startEmulators();
const server = spawnPreviewServer({ port: options.port });
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => server.kill());

const [exitCode] = await once(server, 'exit');
if (emulators?.kill('SIGINT')) await once(emulators, 'exit');
process.exit(exitCode ?? 0);
