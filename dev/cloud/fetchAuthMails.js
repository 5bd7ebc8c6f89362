import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig.js';

const MAILS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`;

/** Resolves to the Auth emulator's unused links for `email`, each `{ requestType, oobCode, oobLink }`. */
export async function fetchAuthMails(email) {
  const response = await fetch(MAILS_URL);
  if (!response.ok) throw new Error(`oobCodes answered with HTTP ${response.status}.`);
  const { oobCodes } = await response.json();
  return oobCodes.filter((mail) => mail.email === email);
}
