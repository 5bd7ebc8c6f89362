import { createEntry, startTestStore } from '../../test/support/startTestStore';
import { selectActiveWorkoutLog, selectLoggedWorkouts } from './workoutSelectors';

const BENCH_ENTRY = createEntry('Bench Press', 10, 225, { setCount: 3 });

test('a set with no active workout starts one', async () => {
  const { actions, select } = await startTestStore();
  await actions.addSets({ entries: [BENCH_ENTRY], source: 'manual' });
  expect(select(selectActiveWorkoutLog).sets.map((set) => set.order)).toEqual([0, 1, 2]);
});

test('two simultaneous first sets share one workout', async () => {
  const { actions, select } = await startTestStore();
  const addBench = () => actions.addSets({ entries: [BENCH_ENTRY], source: 'manual' });
  await Promise.all([addBench(), addBench()]);
  expect(select(selectLoggedWorkouts).map(({ sets }) => sets.length)).toEqual([6]);
});

test('spoken sets link to their confirmed voice log', async () => {
  const { actions, select } = await startTestStore();
  const voiceLog = { transcript: 'bench 225 for 10', parsed: null };
  const [set] = await actions.addSets({ entries: [BENCH_ENTRY], source: 'voice', voiceLog });
  expect(select(selectActiveWorkoutLog).voiceLogs).toMatchObject([
    { id: set.voiceLogId, status: 'confirmed', transcript: 'bench 225 for 10' },
  ]);
});

test.each([
  ['reps', 0],
  ['reps', 101],
  ['weight', 1500.5],
  ['weight', null],
  ['setCount', 21],
  ['exerciseId', null],
])('an entry with %s = %s saves nothing and names the value', async (field, value) => {
  const { actions, services } = await startTestStore();
  const writeCount = services.storage.controls.writes.length;
  const entries = [BENCH_ENTRY, { ...BENCH_ENTRY, [field]: value }];
  await expect(actions.addSets({ entries, source: 'manual' })).rejects.toThrow(
    `${field} = ${value}`,
  );
  expect(services.storage.controls.writes).toHaveLength(writeCount);
});

test('an edit raises updatedAt even when the clock has gone back', async () => {
  const { actions, database, services } = await startTestStore();
  const [set] = await actions.addSets({ entries: [BENCH_ENTRY], source: 'manual' });
  const { updatedAt } = database.getRecord('sets', set);
  services.clock.controls.offsetMs = -60_000;
  await actions.updateSet(set, { reps: 8 });
  expect(database.getRecord('sets', set)).toMatchObject({ reps: 8, updatedAt: updatedAt + 1 });
});

test('a restored set returns to its position', async () => {
  const { actions, select } = await startTestStore();
  const sets = await actions.addSets({ entries: [BENCH_ENTRY], source: 'manual' });
  await actions.deleteSets([sets[1]]);
  await actions.restoreSets([sets[1]]);
  expect(select(selectActiveWorkoutLog).sets).toMatchObject(sets);
});
