import { getEmulatorFunctionUrl } from './emulatorConfig.js';

/** Resolves with the latest code that the emulated functions mailed to `email`, or null. */
export async function fetchSignInCode(email) {
  const query = new URLSearchParams({ email });
  const response = await fetch(`${getEmulatorFunctionUrl('readOutbox')}?${query}`);
  if (!response.ok) throw new Error(`readOutbox answered with HTTP ${response.status}.`);
  const mail = await response.json();
  return mail?.text.match(/\d{6}/)[0] ?? null;
}
