// The Firebase CLI contacts no real service for a project id that starts with "demo-".
export const EMULATOR_PROJECT_ID = 'demo-repcall';

// These values repeat firebase.dev.json.
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function getEmulatorFunctionUrl(name) {
  const origin = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}`;
  return `${origin}/${EMULATOR_PROJECT_ID}/us-central1/${name}`;
}
