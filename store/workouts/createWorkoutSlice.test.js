import { createFakeClock } from '../../dev/fakes/createFakeDeviceServices';
import { getWorkoutDuration } from '../../domain/training/workoutStatus';
import { createEntry, startTestStore } from '../../test/support/startTestStore';
import {
  selectActiveWorkoutLog,
  selectLoggedWorkouts,
  selectResumableWorkoutLog,
  selectWorkoutLog,
} from './workoutSelectors';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const addSquat = (actions, workoutId) =>
  actions.addSets({ entries: [createEntry('Squat', 5, 275)], source: 'manual', workoutId });

/** Starts a workout, and logs one set ten minutes later. */
async function startWithOneSet() {
  const clock = createFakeClock();
  const appStore = await startTestStore({ clock });
  const advanceClock = (durationMs) => {
    clock.controls.offsetMs += durationMs;
    appStore.actions.refreshTime();
  };
  const workoutId = await appStore.actions.startWorkout();
  advanceClock(10 * MINUTE_MS);
  const [set] = await addSquat(appStore.actions);
  return { ...appStore, advanceClock, workoutId, set };
}

describe('the 4 h rule', () => {
  test('leaves a workout active just before the timeout', async () => {
    const { select, advanceClock, workoutId } = await startWithOneSet();
    advanceClock(4 * HOUR_MS - MINUTE_MS);
    expect(select(selectActiveWorkoutLog).workout.id).toBe(workoutId);
  });

  test('ends an idle workout at its last set', async () => {
    const { select, advanceClock, workoutId } = await startWithOneSet();
    advanceClock(4 * HOUR_MS);
    expect(select(selectActiveWorkoutLog)).toBeNull();
    const durationMs = getWorkoutDuration(select(selectWorkoutLog, workoutId));
    expect(Math.round(durationMs / MINUTE_MS)).toBe(10);
  });

  test('is evaluated before a set is saved, and writes nothing to the old workout', async () => {
    const { actions, database, services, workoutId } = await startWithOneSet();
    const oldWorkout = database.getRecord('workouts', { id: workoutId });
    services.clock.controls.offsetMs += 5 * HOUR_MS;
    const [set] = await addSquat(actions);
    expect(set.workoutId).not.toBe(workoutId);
    expect(database.getRecord('workouts', oldWorkout)).toBe(oldWorkout);
  });

  test('is evaluated on return to the foreground', async () => {
    const { services, select } = await startWithOneSet();
    services.clock.controls.offsetMs += 5 * HOUR_MS;
    services.appState.controls.setActive(true);
    expect(select(selectActiveWorkoutLog)).toBeNull();
  });

  test('is not undone by a set that is added to the workout days later', async () => {
    const { actions, select, advanceClock, workoutId } = await startWithOneSet();
    advanceClock(48 * HOUR_MS);
    await addSquat(actions, workoutId);
    expect(select(selectActiveWorkoutLog)).toBeNull();
  });
});

test('starting a workout twice keeps one', async () => {
  const { actions, workoutId } = await startWithOneSet();
  expect(await actions.startWorkout()).toBe(workoutId);
});

test('of two active workouts, the later one wins', async () => {
  const { database, select, workoutId } = await startWithOneSet();
  const workout = database.getRecord('workouts', { id: workoutId });
  const laterWorkout = { ...workout, id: 'later', startedAt: workout.startedAt + 1 };
  await database.saveRemoteRecords(() => ({ workouts: [laterWorkout] }));
  expect(select(selectActiveWorkoutLog).workout.id).toBe('later');
});

test('a later workout that another device left idle does not end the one in use', async () => {
  const { actions, database, select, advanceClock, workoutId } = await startWithOneSet();
  const workout = database.getRecord('workouts', { id: workoutId });
  advanceClock(3 * HOUR_MS);
  await addSquat(actions);
  advanceClock(2 * HOUR_MS);
  const idleWorkout = { ...workout, id: 'idle', startedAt: workout.startedAt + 1 };
  await database.saveRemoteRecords(() => ({ workouts: [idleWorkout] }));
  expect(select(selectActiveWorkoutLog)?.workout.id).toBe(workoutId);
});

test('a finished workout with no sets is not listed', async () => {
  const { actions, select } = await startTestStore();
  await actions.startWorkout();
  await actions.finishWorkout();
  expect(select(selectLoggedWorkouts)).toEqual([]);
});

test('a finished workout can be resumed', async () => {
  const { actions, select, workoutId } = await startWithOneSet();
  await actions.finishWorkout();
  await actions.resumeWorkout();
  expect(select(selectActiveWorkoutLog).workout).toMatchObject({ id: workoutId, endedAt: null });
});

test('a workout cannot be resumed 4 h after its last set', async () => {
  const { actions, select, advanceClock } = await startWithOneSet();
  await actions.finishWorkout();
  advanceClock(4 * HOUR_MS);
  expect(select(selectResumableWorkoutLog)).toBeNull();
});

test('a new start time keeps the duration', async () => {
  const { actions, select, workoutId } = await startWithOneSet();
  await actions.finishWorkout();
  const durationMs = getWorkoutDuration(select(selectWorkoutLog, workoutId));
  await actions.updateWorkoutStart(workoutId, '2020-03-01 10:00');
  expect(getWorkoutDuration(select(selectWorkoutLog, workoutId))).toBe(durationMs);
});

test('a start time in the future is refused', async () => {
  const { actions } = await startTestStore();
  await expect(actions.addPastWorkout('2999-01-01 10:00')).rejects.toThrow('2999-01-01 10:00');
});

describe('deleting a workout', () => {
  test('is undone with its sets', async () => {
    const { actions, select, workoutId, set } = await startWithOneSet();
    await actions.deleteWorkout(workoutId);
    await actions.restoreWorkout(workoutId);
    expect(select(selectWorkoutLog, workoutId).sets).toMatchObject([set]);
  });

  test('works when a set came from a clock that is ahead', async () => {
    const { actions, select, advanceClock, workoutId } = await startWithOneSet();
    advanceClock(-2 * HOUR_MS);
    await actions.deleteWorkout(workoutId);
    expect(select(selectWorkoutLog, workoutId)).toBeNull();
  });
});

describe('a deleted workout to which another device added a set', () => {
  async function startWithLaterSet() {
    const appStore = await startWithOneSet();
    const { actions, database, workoutId, set } = appStore;
    await actions.deleteWorkout(workoutId);
    const laterSet = { ...set, id: 'later', createdAt: set.createdAt + HOUR_MS };
    await database.saveRemoteRecords(() => ({ sets: [laterSet] }));
    return { ...appStore, laterSet };
  }

  test('shows all its sets', async () => {
    const { select, workoutId } = await startWithLaterSet();
    expect(select(selectWorkoutLog, workoutId).sets).toHaveLength(2);
  });

  test('keeps its other sets when the lifter deletes that one', async () => {
    const { actions, select, workoutId, set, laterSet } = await startWithLaterSet();
    await actions.deleteSets([laterSet]);
    expect(select(selectWorkoutLog, workoutId)?.sets).toMatchObject([set]);
  });

  test('keeps a set from a clock that is behind when the other device deletes its own', async () => {
    const { actions, database, select, advanceClock, workoutId, laterSet } =
      await startWithLaterSet();
    advanceClock(-HOUR_MS);
    const [newSet] = await addSquat(actions, workoutId);
    await database.saveRemoteRecords(() => ({ sets: [{ ...laterSet, deleted: true }] }));
    expect(select(selectWorkoutLog, workoutId)?.sets.at(-1)).toMatchObject(newSet);
  });
});
