import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

export const OWNER_UID = 'owner';
export const AUTH_TIME = 1000;

const COMMON_FIELDS = { id: 'record', updatedAt: 100, deleted: false };

/** One valid record of each synced collection. */
export const RECORDS = {
  exercises: {
    ...COMMON_FIELDS,
    name: 'Zercher Squat',
    muscleGroup: 'quads',
    equipment: 'barbell',
    aliases: ['zercher'],
    isCustom: true,
  },
  workouts: {
    ...COMMON_FIELDS,
    startedAt: 1_767_261_600_000,
    localStartTime: '2026-01-01 10:00',
    endedAt: null,
    status: 'active',
    routineId: null,
    note: null,
  },
  sets: {
    ...COMMON_FIELDS,
    workoutId: 'workout',
    exerciseId: 'exercise',
    order: 0,
    reps: 5,
    weight: 225,
    unit: 'lb',
    isWarmup: false,
    source: 'manual',
    voiceLogId: null,
    createdAt: 1_767_261_600_000,
  },
  voiceLogs: {
    ...COMMON_FIELDS,
    workoutId: 'workout',
    transcript: 'five at 225',
    parsed: null,
    status: 'confirmed',
    createdAt: 1_767_261_600_000,
  },
  routines: {
    ...COMMON_FIELDS,
    name: 'Push A',
    items: [{ exerciseId: 'exercise', targetSets: 3, targetReps: 5 }],
  },
};

let environment;

// The SDK would log every expected refusal.
setLogLevel('silent');

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: 'demo-repcall-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
beforeEach(async () => {
  await environment.clearFirestore();
  await setEntitlement(OWNER_UID);
});
afterAll(() => environment.cleanup());

const clientsByUid = new Map();

/** A reference to `path` for the user `uid`, or for a signed-out client if `uid` is null. */
export function getReference(path, uid = OWNER_UID) {
  if (!clientsByUid.has(uid)) {
    const context = uid
      ? environment.authenticatedContext(uid, { auth_time: AUTH_TIME })
      : environment.unauthenticatedContext();
    clientsByUid.set(uid, context.firestore());
  }
  return doc(clientsByUid.get(uid), path);
}

export function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

export function deleteRecordAsServer(collection) {
  return environment.withSecurityRulesDisabled((context) =>
    deleteDoc(doc(context.firestore(), `users/${OWNER_UID}/${collection}/record`)),
  );
}

export function setEntitlement(uid, overrides) {
  const entitlement = { premium: true, plan: 'yearly', expiresAt: new Date('2100-01-01') };
  return writeAsServer(`entitlements/${uid}`, { ...entitlement, ...overrides });
}

/** Writes the owner's valid record with `overrides`; an undefined value omits the field. */
export function writeRecord(collection, overrides = {}, uid = OWNER_UID) {
  const fields = { ...RECORDS[collection], syncedAt: serverTimestamp(), ...overrides };
  const data = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
  return setDoc(getReference(`users/${OWNER_UID}/${collection}/record`, uid), data);
}

/** Resolves with whether the rules allowed the request. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
