import {
  createEntry,
  getExerciseId,
  logPastWorkout,
  startTestStore,
} from '../../test/support/startTestStore';
import {
  selectExerciseSeries,
  selectMuscleSplitThisWeek,
  selectPersonalRecords,
  selectWeekComparison,
} from './progressSelectors';

const BENCH_ID = getExerciseId('Bench Press');
const FRIDAY_NOON = new Date(2027, 0, 15, 12).getTime();

/** `entriesByDaysAgo` maps a number of days before a Friday to that workout's entries. */
async function startWithWorkouts(entriesByDaysAgo) {
  const appStore = await startTestStore({ clock: { now: () => FRIDAY_NOON } });
  for (const [daysAgo, entries] of Object.entries(entriesByDaysAgo)) {
    await logPastWorkout(appStore, Number(daysAgo), entries);
  }
  return appStore;
}

const bench = (reps, weight, fields) => createEntry('Bench Press', reps, weight, fields);

test('Monday counts toward this week and Sunday toward the last', async () => {
  const { select } = await startWithWorkouts({
    4: [bench(10, 110)],
    5: [bench(10, 100)],
    12: [bench(10, 500)],
  });
  expect(select(selectWeekComparison)).toMatchObject({
    volumeLb: 1100,
    lastWeekVolumeLb: 1000,
    changePercent: 10,
  });
});

test('volume adds up mixed units and warm-ups', async () => {
  const { select } = await startWithWorkouts({
    1: [bench(1, 100, { unit: 'kg' }), bench(1, 100, { isWarmup: true })],
  });
  expect(select(selectWeekComparison).volumeLb).toBeCloseTo(320.462);
});

test('the muscle split is the share of working sets', async () => {
  const { select } = await startWithWorkouts({
    1: [
      bench(5, 200, { setCount: 3 }),
      bench(5, 95, { isWarmup: true }),
      createEntry('Squat', 5, 300),
    ],
  });
  expect(select(selectMuscleSplitThisWeek)).toEqual([
    { muscleGroup: 'chest', setCount: 3, share: 0.75 },
    { muscleGroup: 'quads', setCount: 1, share: 0.25 },
  ]);
});

test('a baseline is listed but is not new', async () => {
  const { select } = await startWithWorkouts({ 1: [bench(5, 200)] });
  expect(select(selectPersonalRecords)).toMatchObject([{ exerciseId: BENCH_ID, isNew: false }]);
});

test('the 4-week range holds 28 days', async () => {
  const { select } = await startWithWorkouts({ 27: [bench(5, 200)], 28: [bench(5, 190)] });
  expect(select(selectExerciseSeries, BENCH_ID, 'volume', '4w')).toEqual([
    { day: '2026-12-19', valueLb: 1000 },
  ]);
});

test('a day with only 13-rep sets has no estimated 1RM point', async () => {
  const { select } = await startWithWorkouts({ 1: [bench(13, 150)], 2: [bench(12, 150)] });
  expect(select(selectExerciseSeries, BENCH_ID, 'e1rm', '4w')).toEqual([
    { day: '2027-01-13', valueLb: 210 },
  ]);
});
