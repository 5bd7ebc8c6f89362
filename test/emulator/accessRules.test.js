import { collectionGroup, deleteDoc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import {
  AUTH_TIME,
  getReference,
  isAllowed,
  OWNER_UID,
  RECORDS,
  setEntitlement,
  writeAsServer,
  writeRecord,
} from '../support/server/rulesEnvironment';

const FULL_ACCESS = { canGet: true, canList: true, canWrite: true };
const NO_ACCESS = { canGet: false, canList: false, canWrite: false };
const ENTITLEMENT_PATH = `entitlements/${OWNER_UID}`;

describe.each(Object.keys(RECORDS))('%s', (collection) => {
  const path = `users/${OWNER_UID}/${collection}/record`;

  async function measureAccess(uid) {
    const reference = getReference(path, uid);
    return {
      canGet: await isAllowed(getDoc(reference)),
      canList: await isAllowed(getDocs(reference.parent)),
      canWrite: await isAllowed(writeRecord(collection, {}, uid)),
    };
  }

  test('the subscribed owner has full access', async () => {
    expect(await measureAccess(OWNER_UID)).toEqual(FULL_ACCESS);
  });

  test('another subscriber has no access', async () => {
    await setEntitlement('other');
    expect(await measureAccess('other')).toEqual(NO_ACCESS);
  });

  test('a signed-out client has no access', async () => {
    expect(await measureAccess(null)).toEqual(NO_ACCESS);
  });

  test.each([
    ['is not premium', { premium: false }],
    ['has expired', { expiresAt: new Date('2020-01-01') }],
    ['has no expiry', { expiresAt: null }],
    ['revokes the session', { validAfterSeconds: AUTH_TIME + 1 }],
  ])('the owner has no access when the entitlement %s', async (_, overrides) => {
    await setEntitlement(OWNER_UID, overrides);
    expect(await measureAccess(OWNER_UID)).toEqual(NO_ACCESS);
  });

  test('a session that began at validAfterSeconds has full access', async () => {
    await setEntitlement(OWNER_UID, { validAfterSeconds: AUTH_TIME });
    expect(await measureAccess(OWNER_UID)).toEqual(FULL_ACCESS);
  });

  test('a user without an entitlement cannot read their own collection', async () => {
    const reference = getReference(`users/free/${collection}/record`, 'free');
    expect(await isAllowed(getDocs(reference.parent))).toBe(false);
  });

  test('updatedAt may stay or rise, but not decrease', async () => {
    await writeRecord(collection, { updatedAt: 100 });
    expect(await isAllowed(writeRecord(collection, { updatedAt: 100 }))).toBe(true);
    expect(await isAllowed(writeRecord(collection, { updatedAt: 101 }))).toBe(true);
    expect(await isAllowed(writeRecord(collection, { updatedAt: 100 }))).toBe(false);
  });

  test('a deletion wins a tie, and only a higher updatedAt restores the record', async () => {
    await writeRecord(collection, { updatedAt: 100 });
    expect(await isAllowed(writeRecord(collection, { updatedAt: 100, deleted: true }))).toBe(true);
    expect(await isAllowed(writeRecord(collection, { updatedAt: 100 }))).toBe(false);
    expect(await isAllowed(writeRecord(collection, { updatedAt: 101 }))).toBe(true);
  });

  test('the owner can mark a record as deleted, but not remove it', async () => {
    expect(await isAllowed(writeRecord(collection, { deleted: true }))).toBe(true);
    expect(await isAllowed(deleteDoc(getReference(path)))).toBe(false);
  });

  test('a query across all users is refused', async () => {
    const query = collectionGroup(getReference(path).firestore, collection);
    expect(await isAllowed(getDocs(query))).toBe(false);
  });
});

describe('entitlements', () => {
  test('only the owner can read one', async () => {
    expect(await isAllowed(getDoc(getReference(ENTITLEMENT_PATH)))).toBe(true);
    expect(await isAllowed(getDoc(getReference(ENTITLEMENT_PATH, 'other')))).toBe(false);
    expect(await isAllowed(getDoc(getReference(ENTITLEMENT_PATH, null)))).toBe(false);
  });

  test('a user can see that there is none', async () => {
    expect((await getDoc(getReference('entitlements/free', 'free'))).exists()).toBe(false);
  });

  test('a revoked session cannot read one', async () => {
    await setEntitlement(OWNER_UID, { validAfterSeconds: AUTH_TIME + 1 });
    expect(await isAllowed(getDoc(getReference(ENTITLEMENT_PATH)))).toBe(false);
  });

  test('a user cannot create, change or delete their own', async () => {
    const entitlement = { premium: true, plan: 'yearly', expiresAt: new Date('2200-01-01') };
    const missingReference = getReference('entitlements/free', 'free');
    expect(await isAllowed(setDoc(missingReference, entitlement))).toBe(false);
    expect(await isAllowed(setDoc(getReference(ENTITLEMENT_PATH), entitlement))).toBe(false);
    expect(await isAllowed(deleteDoc(getReference(ENTITLEMENT_PATH)))).toBe(false);
  });
});

test.each([
  'purchases/key',
  'signInCodes/key',
  'rateLimits/key',
  `users/${OWNER_UID}`,
  `users/${OWNER_UID}/roles/record`,
  `users/${OWNER_UID}/sets/record/nested/record`,
])('no client can read or write %s', async (path) => {
  await writeAsServer(path, { uid: OWNER_UID });
  expect(await isAllowed(getDoc(getReference(path)))).toBe(false);
  expect(await isAllowed(setDoc(getReference(path), { uid: OWNER_UID }))).toBe(false);
});
