import { deleteAccount as handleDeletion } from '../../functions/account/deleteAccount';
import { findUser } from '../../functions/account/sessions';
import {
  adminAuth,
  adminFirestore,
  callFunction,
  canReadSets,
  collectOutcomes,
  createProof,
  DAY_MS,
  readClaims,
  readEntitlement,
  signUp,
  signUpSubscriber,
  verifyEntitlement,
} from '../support/server/emulatorServer';

const COLLECTIONS = ['exercises', 'workouts', 'sets', 'voiceLogs', 'routines'];
const INTACT_ACCOUNT = { hasUser: true, hasEntitlement: true, claimCount: 1, collectionCount: 5 };
const NO_ACCOUNT = { hasUser: false, hasEntitlement: false, claimCount: 0, collectionCount: 0 };

afterEach(() => jest.restoreAllMocks());

async function createAccountWithRecords(proof) {
  const session = await signUpSubscriber(proof);
  for (const collection of COLLECTIONS) {
    await adminFirestore.doc(`users/${session.uid}/${collection}/record`).set({ id: 'record' });
  }
  return session;
}

async function inspectAccount(session) {
  const collections = await adminFirestore.doc(`users/${session.uid}`).listCollections();
  return {
    hasUser: (await findUser(session.uid)) !== null,
    hasEntitlement: (await readEntitlement(session)) !== undefined,
    claimCount: (await readClaims(session)).length,
    collectionCount: collections.length,
  };
}

function deleteAccount(session) {
  return callFunction('deleteAccount', {}, session);
}

/** Runs the handler in this process, where a test can make one of its steps fail. */
async function deleteAccountInProcess(session) {
  return handleDeletion({ idToken: await adminAuth.verifyIdToken(session.idToken) });
}

test('deletes the entitlement, the claims, every record and the user', async () => {
  const session = await createAccountWithRecords();
  await deleteAccount(session);
  expect(await inspectAccount(session)).toEqual(NO_ACCOUNT);
});

test('leaves other accounts intact', async () => {
  const otherSession = await createAccountWithRecords();
  await deleteAccount(await createAccountWithRecords());
  expect(await inspectAccount(otherSession)).toEqual(INTACT_ACCOUNT);
});

test('a lapsed subscriber can delete the account', async () => {
  const session = await createAccountWithRecords(createProof({ expiresAt: Date.now() - DAY_MS }));
  await deleteAccount(session);
  expect(await inspectAccount(session)).toEqual(NO_ACCOUNT);
});

test('a new account can claim the purchase', async () => {
  const proof = createProof();
  await deleteAccount(await signUpSubscriber(proof));
  expect(await verifyEntitlement(await signUp(), proof)).toHaveProperty('premium', true);
});

test('the unexpired token can no longer sync', async () => {
  const session = await signUpSubscriber();
  await deleteAccount(session);
  expect(await canReadSets(session)).toBe(false);
});

test('a retry succeeds when the first answer was lost', async () => {
  const session = await signUp();
  await deleteAccount(session);
  expect(await deleteAccount(session)).toEqual({});
});

test('concurrent requests both succeed', async () => {
  const session = await createAccountWithRecords();
  const outcomes = await collectOutcomes([deleteAccount(session), deleteAccount(session)]);
  expect(outcomes).toEqual(['ok', 'ok']);
});

test('a failure in deleting the records keeps the user, and a retry completes', async () => {
  const session = await createAccountWithRecords();
  jest.spyOn(adminFirestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Unavailable'));

  await expect(deleteAccountInProcess(session)).rejects.toThrow('Unavailable');
  expect(await inspectAccount(session)).toMatchObject({ hasUser: true, hasEntitlement: false });

  await deleteAccount(session);
  expect(await inspectAccount(session)).toEqual(NO_ACCOUNT);
});

test('what another device writes during the deletion is deleted too', async () => {
  const session = await createAccountWithRecords();
  jest.spyOn(adminAuth, 'deleteUser').mockImplementationOnce(async (uid) => {
    await verifyEntitlement(session, createProof());
    await adminFirestore.doc(`users/${uid}/sets/late`).set({ id: 'late' });
    await adminAuth.deleteUser(uid);
  });

  await deleteAccountInProcess(session);

  expect(await inspectAccount(session)).toEqual(NO_ACCOUNT);
});

test('a signed-out caller is refused', async () => {
  await expect(deleteAccount({})).rejects.toHaveProperty('reason', 'signed-out');
});
