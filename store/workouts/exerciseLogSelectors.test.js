import fc from 'fast-check';

import { estimateOneRepMax } from '../../domain/training/personalRecords';
import { getWeightInPounds } from '../../domain/training/weight';
import {
  createEntry,
  getExerciseId,
  logPastWorkout,
  startTestStore,
} from '../../test/support/startTestStore';
import { addCalendarDays } from '../../utils/calendar';
import {
  selectLastSets,
  selectLatestExerciseLog,
  selectPredictedRecord,
  selectPreviousExerciseLog,
} from './exerciseLogSelectors';
import { selectTimeline } from './workoutSelectors';

const BENCH_ID = getExerciseId('Bench Press');

async function startWithBenchHistory() {
  const appStore = await startTestStore();
  await logPastWorkout(appStore, 7, [createEntry('Bench Press', 5, 200)]);
  const entries = [createEntry('Bench Press', 5, 210), createEntry('Squat', 5, 300)];
  const [recordSet] = await appStore.actions.addSets({ entries, source: 'manual' });
  return { ...appStore, recordSet };
}

test('deleting the record set brings back the earlier best', async () => {
  const { actions, select, recordSet } = await startWithBenchHistory();
  await actions.deleteSets([recordSet]);
  expect(select(selectLatestExerciseLog, BENCH_ID).bests.heaviest.set.weight).toBe(200);
});

test('a heavier backdated set takes the record mark from a later one', async () => {
  const appStore = await startWithBenchHistory();
  await logPastWorkout(appStore, 3, [createEntry('Bench Press', 5, 220)]);
  const recordCounts = appStore.select(selectTimeline).map(({ recordCount }) => recordCount);
  expect(recordCounts).toEqual([0, 1, 0]);
});

test('last time skips the active workout', async () => {
  const { select } = await startWithBenchHistory();
  expect(select(selectPreviousExerciseLog, BENCH_ID).topSet.weight).toBe(200);
});

test('the last sets are newest first', async () => {
  const { select } = await startWithBenchHistory();
  expect(select(selectLastSets).map(({ weight }) => weight)).toEqual([300, 210]);
});

test('an out-of-range entry is not predicted as a record', async () => {
  const { select } = await startWithBenchHistory();
  expect(select(selectPredictedRecord, createEntry('Bench Press', 5, 2250))).toBeNull();
});

describe('after any edits in mixed units', () => {
  const entryArbitrary = fc.record({
    exerciseId: fc.constantFrom(BENCH_ID, getExerciseId('Squat')),
    reps: fc.integer({ min: 1, max: 14 }),
    weight: fc.constantFrom(100, 102.06, 102.5, 145, 220, 225, 310),
    unit: fc.constantFrom('lb', 'kg'),
    isWarmup: fc.constantFrom(false, false, false, true),
  });
  const editArbitrary = fc.record({
    kind: fc.constantFrom('add', 'add', 'edit', 'delete', 'undo', 'backdate', 'deleteWorkout'),
    entry: entryArbitrary,
    index: fc.nat(),
    daysAgo: fc.integer({ min: 1, max: 30 }),
  });

  async function applyEdits(edits) {
    const appStore = await startTestStore();
    const { actions, store } = appStore;
    const deletedSets = [];
    for (const { kind, entry, index, daysAgo } of edits) {
      const sets = store.getState().timeline.flatMap((workoutLog) => workoutLog.sets);
      const set = sets[index % sets.length];
      const day = addCalendarDays(store.getState().today, -daysAgo);
      if (kind === 'add' || !set) await logPastWorkout(appStore, daysAgo, [entry, entry]);
      else if (kind === 'edit') await actions.updateSet(set, entry);
      else if (kind === 'undo') await actions.restoreSets(deletedSets.splice(-1));
      else if (kind === 'backdate') await actions.updateWorkoutStart(set.workoutId, `${day} 09:00`);
      else if (kind === 'deleteWorkout') await actions.deleteWorkout(set.workoutId);
      else await actions.deleteSets([set]).then(() => deletedSets.push(set));
    }
    return appStore;
  }

  function assertForAnyEdits(check) {
    const edits = fc.array(editArbitrary, { minLength: 5, maxLength: 30 });
    const property = fc.asyncProperty(edits, async (value) => check(await applyEdits(value)));
    return fc.assert(property, { seed: 4, numRuns: 40 });
  }

  test('the cached timeline equals one computed from scratch', () =>
    assertForAnyEdits(async ({ services, select }) => {
      const restarted = await startTestStore(services);
      expect(select(selectTimeline)).toEqual(restarted.select(selectTimeline));
    }));

  test('the bests are the maxima of the remaining working sets', () =>
    assertForAnyEdits(({ select }) => {
      const sets = select(selectTimeline)
        .flatMap((workoutLog) => workoutLog.sets)
        .filter((set) => set.exerciseId === BENCH_ID && !set.isWarmup);
      const bests = select(selectLatestExerciseLog, BENCH_ID)?.bests;
      const findMaximum = (getValue) => Math.max(0, ...sets.map(getValue));
      expect(bests?.heaviest?.valueLb ?? 0).toBeCloseTo(findMaximum(getWeightInPounds), 0);
      expect(bests?.bestE1rm?.valueLb ?? 0).toBeCloseTo(findMaximum(estimateOneRepMax), 0);
    }));
});
