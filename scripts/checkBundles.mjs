// Exports the iOS and Android bundles, prints their sizes, and fails if one contains dev or test code.
import { execFileSync } from 'node:child_process';
import { readFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli.mjs';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|bench|functions|scripts)\/|\.test\.jsx?$|\/node_modules\/(react-native-web|react-dom)\//;

// The Hermes compiler has no build for Linux on Arm.
const hasBytecodeCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...(hasBytecodeCompiler ? [] : ['--no-bytecode']),
  ],
  { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, ...EXPO_ENVIRONMENT } },
);

for (const platform of ['ios', 'android']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(directory, mapName), 'utf8'));
  if (!sources.includes('/app/App.jsx')) {
    throw new Error(
      `The ${platform} source map does not list /app/App.jsx, so it cannot be checked.`,
    );
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev code: ${forbiddenSources.join(', ')}`);
  }

  const { size } = await stat(path.join(directory, path.basename(mapName, '.map')));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, no dev code`);
}
