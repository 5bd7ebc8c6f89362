// Reaches the emulators as the app does (callable protocol, Auth API) and as an administrator.
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID, getEmulatorFunctionUrl } from '../../../dev/cloud/emulatorConfig';
import { fetchSignInCode } from '../../../dev/cloud/fetchSignInCode';
import { createSandboxProof } from '../../../dev/functions/sandboxProof';

export const DAY_MS = 86_400_000;
export const PASSWORD = 'test-password';

const AUTH_HOST = process.env.FIREBASE_AUTH_EMULATOR_HOST;
const FIRESTORE_HOST = process.env.FIRESTORE_EMULATOR_HOST;
// Without these variables firebase-admin would contact Google.
if (!AUTH_HOST || !FIRESTORE_HOST) {
  throw new Error('The emulator hosts are not set. Use: npm run test:emulator');
}

const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID });
export const adminAuth = getAuth();
export const adminFirestore = getFirestore();

afterAll(() => deleteApp(adminApp));

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Rejects with `{ status, ...details }`. By default each call is a new caller for rate limits. */
export async function callFunction(name, data, { idToken, callerAddress = randomUUID() } = {}) {
  const headers = { 'x-forwarded-for': callerAddress };
  if (idToken) headers.authorization = `Bearer ${idToken}`;
  const { result, error } = await postJson(getEmulatorFunctionUrl(name), { data }, headers);
  if (error) throw Object.assign(new Error(error.message), { status: error.status }, error.details);
  return result;
}

async function callAuthApi(method, body) {
  const baseUrl = `http://${AUTH_HOST}/identitytoolkit.googleapis.com/v1`;
  const { idToken, error } = await postJson(`${baseUrl}/accounts:${method}?key=emulator`, {
    ...body,
    returnSecureToken: true,
  });
  if (error) throw new Error(error.message);
  const { uid } = await adminAuth.verifyIdToken(idToken);
  return { uid, idToken };
}

export function createEmail() {
  return `${randomUUID()}@repcall.test`;
}

export function signInWithPassword(email) {
  return callAuthApi('signInWithPassword', { email, password: PASSWORD });
}

/** Registers an unverified password account, and resolves with `{ uid, idToken, email }`. */
export async function signUp() {
  const email = createEmail();
  return { email, ...(await callAuthApi('signUp', { email, password: PASSWORD })) };
}

export async function requestCode(email) {
  await callFunction('requestSignInCode', { email });
  return fetchSignInCode(email);
}

export async function signInWithCode(email) {
  const code = await requestCode(email);
  const { customToken, ...result } = await callFunction('redeemSignInCode', { email, code });
  return { ...result, ...(await callAuthApi('signInWithCustomToken', { token: customToken })) };
}

export function createProof(overrides) {
  const purchase = { purchaseId: randomUUID(), plan: 'monthly', expiresAt: Date.now() + DAY_MS };
  return createSandboxProof({ ...purchase, ...overrides });
}

export function verifyEntitlement(session, proof) {
  return callFunction('verifyEntitlement', { proof }, session);
}

export async function signUpSubscriber(proof = createProof()) {
  const session = await signUp();
  await verifyEntitlement(session, proof);
  return session;
}

export async function readEntitlement({ uid }) {
  return (await adminFirestore.doc(`entitlements/${uid}`).get()).data();
}

export async function readClaims({ uid }) {
  return (await adminFirestore.collection('purchases').where('uid', '==', uid).get()).docs;
}

/** Whether the rules let `session` list its own sets. */
export async function canReadSets({ uid, idToken }) {
  const baseUrl = `http://${FIRESTORE_HOST}/v1/projects/${EMULATOR_PROJECT_ID}`;
  const response = await fetch(`${baseUrl}/databases/(default)/documents/users/${uid}/sets`, {
    headers: { authorization: `Bearer ${idToken}` },
  });
  return response.ok;
}

/** Runs the calls at once, and resolves with 'ok' or the refusal's reason for each, sorted. */
export async function collectOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.reason))
    .sort();
}
