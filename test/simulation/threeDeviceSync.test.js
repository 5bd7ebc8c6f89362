import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { COLLECTIONS } from '../../constants/training';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { selectTimeline } from '../../store/workouts/workoutSelectors';
import { createSimulatedDevice, settlePromise } from '../support/createSimulatedDevice';
import { createEntry, getExerciseId } from '../support/startTestStore';
import { createTestServer, FIRST_LOGIN } from '../support/syncDevices';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 5 * HOUR_MS, -3 * HOUR_MS];
const STEP_COUNT = 300;
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 12);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

/** Runs random steps on three devices, then lets them sync on a reliable connection. */
async function runSimulation(seed) {
  const random = xoroshiro128plus(seed);
  const pickInteger = (min, max) => unsafeUniformIntDistribution(min, max, random);
  const pickItem = (items) => items[pickInteger(0, items.length - 1)];

  const server = createTestServer();
  const devices = CLOCK_OFFSETS_MS.map((clockOffsetMs) =>
    createSimulatedDevice({ server, clockOffsetMs, pickInteger }),
  );
  /** Every version of every set that an action has confirmed, by set id. */
  const versionsBySetId = new Map();
  const deletionTimesByDevice = new Map(devices.map((device) => [device, new Map()]));
  const resurrections = [];
  let midSyncRestartCount = 0;

  function recordVersions({ database }, sets) {
    for (const set of sets) {
      const versions = versionsBySetId.get(set.id) ?? [];
      versionsBySetId.set(set.id, [...versions, database.getRecord('sets', set)]);
    }
  }

  const listStoredSets = ({ database }) =>
    [...versionsBySetId.values()].map(([set]) => database.getRecord('sets', set)).filter(Boolean);

  // Only the newest sets are edited, so that devices often edit the same one.
  const editRecentSet = (isDeleted, editSet) => async (device) => {
    const sets = listStoredSets(device.app).filter((set) => set.deleted === isDeleted);
    if (sets.length === 0) return;
    const set = pickItem(sets.slice(-3));
    await editSet(device.app.actions, set);
    recordVersions(device.app, [set]);
  };

  async function addSets({ app }) {
    const entries = [
      createEntry('Squat', 5, pickInteger(45, 500), { setCount: pickInteger(1, 3) }),
    ];
    const voiceLog = { transcript: 'squat', parsed: null };
    recordVersions(app, await app.actions.addSets({ entries, source: 'voice', voiceLog }));
  }

  async function deleteWorkout({ app }) {
    const timeline = selectTimeline(app.store.getState());
    if (timeline.length === 0) return;
    // A pull may hide the workout before the deletion gets its turn.
    await app.actions.deleteWorkout(pickItem(timeline).workout.id).catch((error) => {
      if (error.code !== 'notFound') throw error;
    });
  }

  const updateSet = editRecentSet(false, (actions, set) =>
    actions.updateSet(set, { weight: pickInteger(45, 500) }),
  );
  const userSteps = [
    addSets,
    addSets,
    updateSet,
    updateSet,
    editRecentSet(false, (actions, set) => actions.deleteSets([set])),
    editRecentSet(true, (actions, set) => actions.restoreSets([set])),
    ({ app }) => app.actions.finishWorkout(),
    deleteWorkout,
    ({ app }) => app.actions.addExerciseAlias(getExerciseId('Squat'), `a${pickInteger(1, 9)}`),
  ];

  async function runStep(device) {
    const choice = pickInteger(1, 10);
    if (choice <= 6) {
      await settlePromise(pickItem(userSteps)(device));
    } else if (choice <= 8) {
      device.network.controls.setOnline(pickInteger(1, 3) > 1);
    } else {
      device.app.actions.syncNow();
      if (choice === 9) return;
      await jest.advanceTimersByTimeAsync(pickInteger(0, 1500));
      if (device.app.store.getState().sync.isRunning) midSyncRestartCount += 1;
      await device.launch();
    }
  }

  function findResurrections(device) {
    const deletionTimes = deletionTimesByDevice.get(device);
    for (const set of listStoredSets(device.app)) {
      if (set.deleted) deletionTimes.set(set.id, set.updatedAt);
      else if (set.updatedAt <= deletionTimes.get(set.id)) resurrections.push(set);
    }
  }

  function setConnectionsReliable(isReliable) {
    for (const device of devices) device.isConnectionReliable = isReliable;
  }

  setConnectionsReliable(true);
  for (const device of devices) {
    await device.launch();
    await device.app.actions.signInWithPassword(FIRST_LOGIN.email, FIRST_LOGIN.password);
  }
  setConnectionsReliable(false);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await runStep(pickItem(devices));
    await jest.advanceTimersByTimeAsync(pickItem([0, 200, 3000, 3000, 20_000, 90_000]));
    devices.forEach(findResurrections);
  }

  setConnectionsReliable(true);
  for (const device of devices) device.network.controls.setOnline(true);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  for (const device of devices) await settlePromise(device.app.actions.syncNow());
  devices.forEach(findResurrections);

  const apps = devices.map((device) => device.app);
  return { server, apps, versionsBySetId, resurrections, midSyncRestartCount };
}

describe.each(SEEDS)('three devices with seed %i', (seed) => {
  let result;

  beforeAll(async () => {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 15, 17) });
    result = await runSimulation(seed);
  });

  afterAll(() => {
    for (const app of result.apps) app.stop();
    jest.useRealTimers();
  });

  test('restart in the middle of a sync', () => {
    expect(result.midSyncRestartCount).toBeGreaterThan(3);
  });

  test('end with an empty queue and no error', () => {
    const statuses = result.apps.map(({ store }) => selectSyncStatus(store.getState()));
    expect(statuses).toEqual(['synced', 'synced', 'synced']);
  });

  test("converge on the server's records", () => {
    for (const collection of COLLECTIONS) {
      const records = result.server.documents.listRecords(result.server.uid, collection);
      for (const { database } of result.apps) {
        expect(records.map((record) => database.getRecord(collection, record))).toEqual(records);
      }
    }
  });

  test('show the same workouts and sets', () => {
    const [first, ...others] = result.apps.map(({ store }) =>
      selectTimeline(store.getState()).map(({ workout, sets }) => ({ workout, sets })),
    );
    expect(others).toEqual([first, first]);
  });

  test('keep a newest confirmed version of every set', () => {
    for (const versions of result.versionsBySetId.values()) {
      const newestTime = Math.max(...versions.map((set) => set.updatedAt));
      const newestVersions = versions.filter((set) => set.updatedAt === newestTime);
      expect(newestVersions).toContainEqual(result.apps[0].database.getRecord('sets', versions[0]));
    }
  });

  test('restore a deleted set only with a higher updatedAt', () => {
    expect(result.resurrections).toEqual([]);
  });
});
