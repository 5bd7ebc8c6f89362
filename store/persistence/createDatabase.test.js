import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createSampleStorage } from '../../dev/sample/createSampleStorage';
import { createEntry, logPastWorkout, startTestStore } from '../../test/support/startTestStore';
import { createAppStore } from '../createAppStore';
import { selectActiveWorkoutLog, selectLoggedWorkouts } from '../workouts/workoutSelectors';

const SQUAT_ENTRY = createEntry('Squat', 5, 275);

const addSquat = (actions) => actions.addSets({ entries: [SQUAT_ENTRY], source: 'manual' });

const listWorkoutKeys = (storage) =>
  [...storage.controls.values.keys()].filter((key) => key.startsWith('repcall/workout/')).sort();

/** Returns a store that has loaded only its recent workouts. */
async function startPartialStore(storage) {
  const appStore = createAppStore(createFakeServices({ storage }));
  await appStore.database.loadRecent();
  appStore.store.setState({ storageStatus: 'ready' });
  return appStore;
}

describe('writing', () => {
  test.each(['empty', 'month'])('a spoken set writes one key with the %s history', async (size) => {
    const storage = await createSampleStorage(size);
    const { actions } = await startTestStore({ storage });
    storage.controls.writes.length = 0;
    const voiceLog = { transcript: 'squat 275 for 5', parsed: null };
    await actions.addSets({ entries: [SQUAT_ENTRY], source: 'voice', voiceLog });
    expect(storage.controls.writes).toHaveLength(1);
  });

  test('a kill after any write keeps every confirmed set', async () => {
    const storage = createMemoryStorage();
    const confirmedIds = [];
    const snapshots = [];
    const takeSnapshot = () =>
      snapshots.push({ entries: [...storage.controls.values], expectedIds: [...confirmedIds] });
    const setItem = (key, value) => storage.setItem(key, value).then(takeSnapshot);
    const { actions } = await startTestStore({ storage: { ...storage, setItem } });

    for (let index = 0; index < 6; index += 1) {
      const [set] = await addSquat(actions);
      confirmedIds.push(set.id);
      takeSnapshot();
      await actions.updateSet(set, { reps: 6 });
      if (index % 2 === 1) await actions.finishWorkout();
    }

    for (const { entries, expectedIds } of snapshots) {
      const { select } = await startTestStore({ storage: createMemoryStorage(entries) });
      const storedIds = select(selectLoggedWorkouts).flatMap(({ sets }) =>
        sets.map(({ id }) => id),
      );
      expect(storedIds).toEqual(expect.arrayContaining(expectedIds));
    }
  });

  test('a full disk rejects the write and shows nothing as saved', async () => {
    const { actions, services, select } = await startTestStore();
    services.storage.controls.isDiskFull = true;
    await expect(addSquat(actions)).rejects.toMatchObject({ code: 'writeFailed' });
    expect(select(selectActiveWorkoutLog)).toBeNull();
  });

  test('a write succeeds after an earlier one failed', async () => {
    const { actions, services, select } = await startTestStore();
    services.storage.controls.isDiskFull = true;
    await addSquat(actions).catch(() => {});
    services.storage.controls.isDiskFull = false;
    await addSquat(actions);
    expect(select(selectActiveWorkoutLog).sets).toHaveLength(1);
  });

  test('a workout keeps its key when its date changes', async () => {
    const appStore = await startTestStore();
    const workoutId = await logPastWorkout(appStore, 1, [SQUAT_ENTRY]);
    const keys = listWorkoutKeys(appStore.services.storage);
    await appStore.actions.updateWorkoutStart(workoutId, '2020-03-01 10:00');
    expect(listWorkoutKeys(appStore.services.storage)).toEqual(keys);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"wor'],
  ['an empty value', ''],
  ['null', 'null'],
  ['the wrong shape', '{"version":1,"data":{"workouts":7}}'],
])('a workout value that is %s', (description, corruptText) => {
  async function startWithCorruptWorkout() {
    const first = await startTestStore();
    const workoutId = await logPastWorkout(first, 2, [SQUAT_ENTRY]);
    await logPastWorkout(first, 1, [SQUAT_ENTRY]);
    const { storage } = first.services;
    const [corruptKey] = listWorkoutKeys(storage);
    storage.controls.values.set(corruptKey, corruptText);
    const workout = first.database.getRecord('workouts', { id: workoutId });
    return { ...(await startTestStore({ storage })), storage, corruptKey, workout };
  }

  test('costs no other workout', async () => {
    const { select } = await startWithCorruptWorkout();
    expect(select(selectLoggedWorkouts)).toHaveLength(1);
  });

  test('is reported and copied to a backup key', async () => {
    const { store, storage, corruptKey } = await startWithCorruptWorkout();
    expect(store.getState().unreadableValueCount).toBe(1);
    expect(storage.controls.values.get(`repcall-backup/${corruptKey}`)).toBe(corruptText);
  });

  test('is not overwritten when sync brings the workout back', async () => {
    const { database, storage, corruptKey, workout } = await startWithCorruptWorkout();
    await database.saveRemoteRecords(() => ({ workouts: [workout] }));
    const restarted = await startTestStore({ storage });
    expect(storage.controls.values.get(corruptKey)).toBe(corruptText);
    expect(restarted.database.getRecord('workouts', workout)).toEqual(workout);
  });
});

describe('loading', () => {
  test('a failed read allows no write', async () => {
    const storage = createMemoryStorage();
    storage.controls.isReadFailing = true;
    const { actions } = await startTestStore({ storage });
    await expect(addSquat(actions)).rejects.toThrow('readFailed');
    expect(storage.controls.writes).toEqual([]);
  });

  test('a newer format allows no write', async () => {
    const storage = createMemoryStorage([['repcall/value/settings', '{"version":99,"data":{}}']]);
    const { actions } = await startTestStore({ storage });
    await expect(actions.updateSettings({ unit: 'kg' })).rejects.toThrow('newerFormat');
    expect(storage.controls.writes).toEqual([]);
  });

  test('no set is marked as a record until all history has loaded', async () => {
    const { store } = await startPartialStore(await createSampleStorage('month'));
    expect(store.getState().timeline.map(({ recordCount }) => recordCount)).toEqual(
      Array(14).fill(0),
    );
  });

  test('a set logged during loading is ranked once history arrives', async () => {
    const { store, actions, database } = await startPartialStore(
      await createSampleStorage('month'),
    );
    await actions.addSets({ entries: [createEntry('Squat', 1, 600)], source: 'manual' });
    await database.loadHistory();
    expect(store.getState().timeline).toHaveLength(18);
    expect(selectActiveWorkoutLog(store.getState()).recordCount).toBe(1);
  });

  test('a voice log saved during loading keeps the others of its month', async () => {
    const first = await startTestStore();
    await first.actions.saveVoiceLog({ transcript: 'first', status: 'failed' });
    const { store, actions, database } = await startPartialStore(first.services.storage);
    await Promise.all([
      actions.saveVoiceLog({ transcript: 'second', status: 'failed' }),
      database.loadHistory(),
    ]);
    const voiceLogs = Object.values(store.getState().voiceLogsByMonth).flat();
    expect(voiceLogs.map(({ transcript }) => transcript)).toEqual(['first', 'second']);
  });
});

describe('the sync queue', () => {
  test('survives a restart', async () => {
    const first = await startTestStore();
    await addSquat(first.actions);
    const { store } = await startTestStore(first.services);
    expect(store.getState().pendingCount).toBe(2);
  });

  test('keeps a record that changed while it was being pushed', async () => {
    const { actions, database } = await startTestStore();
    const [set] = await addSquat(actions);
    const pushedItems = database.listPendingRecords();
    await actions.updateSet(set, { reps: 6 });
    await database.clearPending(pushedItems);
    expect(database.listPendingRecords()).toMatchObject([{ record: { id: set.id, reps: 6 } }]);
  });

  test('keeps a set that arrives before its workout', async () => {
    const source = await startTestStore();
    await addSquat(source.actions);
    const { workout, sets } = source.select(selectActiveWorkoutLog);
    const { database, services } = await startTestStore();
    await database.saveRemoteRecords(() => ({ sets }));

    const restarted = await startTestStore(services);
    await restarted.database.saveRemoteRecords(() => ({ workouts: [workout] }));
    expect(restarted.select(selectActiveWorkoutLog).sets).toEqual(sets);
  });
});

test('erasing the records keeps the settings', async () => {
  const first = await startTestStore();
  await first.actions.updateSettings({ unit: 'kg' });
  await addSquat(first.actions);
  await first.database.eraseRecords();
  const { store } = await startTestStore(first.services);
  expect(store.getState()).toMatchObject({ timeline: [], settings: { unit: 'kg' } });
});
