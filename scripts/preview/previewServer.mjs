import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../expoCli.mjs';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));
const START_TIMEOUT_MS = 120_000;

export function spawnPreviewServer({ port, isProduction, stdio = 'inherit', environment }) {
  const expoArguments = ['start', DEV_DIRECTORY, '--localhost', '--port', String(port)];
  if (isProduction) expoArguments.push('--no-dev');
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    stdio,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function isServing(url) {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

/** Serves the preview on a free port, or uses the running one at `PREVIEW_URL`. */
export async function startPreviewServer({ isProduction = false } = {}) {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  // CI=1 turns off the file watcher, which would reload pages during a run.
  const stdio = ['ignore', 'ignore', 'inherit'];
  const server = spawnPreviewServer({ port, isProduction, stdio, environment: { CI: '1' } });
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServing(url))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      server.kill();
      throw new Error(`The preview did not start at ${url}.`);
    }
    await delay(500);
  }
  return { url, stop: () => server.kill() };
}
