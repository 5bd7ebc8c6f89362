import { generateSampleHistory } from '../../dev/sample/generateSampleHistory';
import { selectAccountNotice, selectAccountUser } from '../../store/account/accountSelectors';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { PAGE_SIZE } from '../../store/sync/pullRecords';
import { selectSyncStatus, selectSyncSummary } from '../../store/sync/syncSelectors';
import { createLogin, EMULATOR_SERVER, startBuyerDevice } from '../support/emulatorDevices';
import { getExerciseId } from '../support/startTestStore';
import {
  listWeights,
  logSet,
  restartDevice,
  signIn,
  startDevice,
  waitForStatus,
} from '../support/syncDevices';

const DAY_MS = 24 * 60 * 60 * 1000;
const SETS_PER_SAMPLE_WORKOUT = 25;
const SET_COUNT = Number(process.env.SYNC_SET_COUNT ?? PAGE_SIZE + SETS_PER_SAMPLE_WORKOUT);
const TIMEOUT_PER_SET_MS = 400;

let login;
let deviceA;
let deviceB;

beforeEach(async () => {
  login = createLogin();
  deviceA = await startBuyerDevice(login);
  deviceB = await startDevice(EMULATOR_SERVER);
  await signIn(deviceB, login);
});

const waitUntilSynced = (device) => waitForStatus(device, (status) => status === 'synced');

function reconnectDevice(device) {
  device.services.network.controls.setOnline(true);
  return waitUntilSynced(device);
}

test('acceptance check 9: a set added offline on device A appears on device B', async () => {
  deviceA.services.network.controls.setOnline(false);
  const set = await logSet(deviceA);
  await reconnectDevice(deviceA);
  await deviceB.actions.syncNow();
  expect(deviceB.database.getRecord('sets', set)).toEqual(deviceA.database.getRecord('sets', set));
  expect(listWeights(deviceB)).toEqual([225]);
});

test('acceptance check 9: also when device B pulled newer records in the meantime', async () => {
  deviceA.services.network.controls.setOnline(false);
  deviceA.services.clock.controls.offsetMs = -DAY_MS;
  await logSet(deviceA, 100);
  await logSet(deviceB, 200);
  await deviceB.actions.syncNow();
  await deviceB.actions.syncNow();

  await reconnectDevice(deviceA);
  await deviceB.actions.syncNow();
  expect([listWeights(deviceA), listWeights(deviceB)]).toEqual([
    [100, 200],
    [100, 200],
  ]);
});

test('a second device becomes premium by signing in', () => {
  expect(deviceB.select(selectIsPremium)).toBe(true);
});

/** Syncs until half of `direction` is done, then kills the app. Resolves to the relaunched, synced app. */
async function syncWithInterruption(device, direction) {
  await new Promise((resolve) => {
    device.store.subscribe(({ sync: { progress } }) => {
      const isHalfway = progress?.doneCount >= progress?.totalCount / 2;
      if (isHalfway && progress.direction === direction) resolve();
    });
  });
  const restartedDevice = await restartDevice(device);
  await waitUntilSynced(restartedDevice);
  return restartedDevice;
}

test(
  `a first sync of all five collections with ${SET_COUNT} sets resumes in each direction`,
  async () => {
    const exerciseId = getExerciseId('Squat');
    const routineItems = [{ exerciseId, targetSets: 3, targetReps: 5 }];
    await deviceA.actions.addExerciseAlias(exerciseId, 'low bar');
    await deviceA.database.saveRecords((now) => ({
      ...generateSampleHistory({ workoutCount: SET_COUNT / SETS_PER_SAMPLE_WORKOUT, now }),
      routines: [{ id: 'legs', name: 'Legs', items: routineItems, deleted: false }],
    }));
    const items = deviceA.database.listPendingRecords();
    await syncWithInterruption(deviceA, 'upload');

    const newDevice = await startDevice(EMULATOR_SERVER);
    await newDevice.actions.signInWithPassword(login.email, login.password);
    const { database } = await syncWithInterruption(newDevice, 'download');

    expect(items.map(({ collection, record }) => database.getRecord(collection, record))).toEqual(
      items.map(({ record }) => record),
    );
  },
  SET_COUNT * TIMEOUT_PER_SET_MS,
);

test('a page that starts after the last document is empty', async () => {
  await logSet(deviceA);
  await deviceA.actions.syncNow();
  const { cloud } = deviceA.services;
  const { uid } = deviceA.select(selectAccountUser);
  const { lastPosition } = await cloud.fetchPage(uid, 'sets', null, 10);
  expect(await cloud.fetchPage(uid, 'sets', lastPosition, 10)).toEqual({
    records: [],
    lastPosition: null,
  });
});

test('a record that the rules refuse does not block the others', async () => {
  const invalidSet = { ...(await logSet(deviceA, 100)), reps: 0 };
  await deviceA.database.saveRecords(() => ({ sets: [invalidSet] }));
  await logSet(deviceA, 200);
  await deviceA.actions.syncNow();
  await deviceB.actions.syncNow();
  expect(deviceA.select(selectSyncSummary)).toMatchObject({ refusedCount: 1, pendingCount: 1 });
  expect(listWeights(deviceB)).toEqual([200]);
});

test('a lapse pauses both devices, and a renewal resumes them', async () => {
  const { billing } = deviceA.services;
  // The store stops listing an expired purchase, so the server needs the earlier expiry first.
  await billing.controls.changeSubscription({ expiresAt: Date.now() - 1000 });
  deviceA.services.clock.controls.offsetMs = -DAY_MS;
  await deviceA.actions.refreshEntitlement();
  await waitForStatus(deviceA, (status) => status === 'paused');
  await logSet(deviceB);
  await deviceB.actions.syncNow();
  expect(deviceB.select(selectSyncSummary)).toMatchObject({ status: 'paused', pendingCount: 2 });

  await billing.controls.changeSubscription({ expiresAt: Date.now() + DAY_MS });
  await waitUntilSynced(deviceA);
  deviceB.services.appState.controls.setActive(true);
  await waitUntilSynced(deviceB);
  await deviceA.actions.syncNow();
  expect(listWeights(deviceA)).toEqual([225]);
});

test("a second account receives none of the first one's data without being asked", async () => {
  const secondLogin = createLogin();
  const secondDevice = await startBuyerDevice(secondLogin);
  await logSet(deviceB);
  await deviceB.actions.signOut();
  await signIn(deviceB, secondLogin);
  await deviceB.actions.syncNow();
  await secondDevice.actions.syncNow();
  expect(deviceB.select(selectSyncStatus)).toBe('needsChoice');
  expect(listWeights(secondDevice)).toEqual([]);
});

test('deleting the account signs out the other device, which keeps its sets', async () => {
  await logSet(deviceB);
  await deviceB.actions.syncNow();
  await deviceA.actions.deleteAccount();
  await deviceB.actions.syncNow();
  await waitForStatus(deviceB, (status) => status === 'signedOut');
  expect(deviceB.select(selectAccountNotice)).toBe('sessionEnded');
  expect(listWeights(deviceB)).toEqual([225]);
});
