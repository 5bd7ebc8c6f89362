import {
  createEntry,
  getExerciseId,
  logPastWorkout,
  startTestStore,
} from '../../test/support/startTestStore';
import { selectDefaultExerciseId, selectNewSetDraft } from './setDraftSelectors';

const SQUAT_ID = getExerciseId('Squat');

async function startSquatRoutine() {
  const appStore = await startTestStore();
  await logPastWorkout(appStore, 2, [createEntry('Squat', 3, 275)]);
  const routineId = await appStore.actions.saveRoutine({
    name: 'Legs',
    items: [{ exerciseId: SQUAT_ID, targetSets: 3, targetReps: 8 }],
  });
  await appStore.actions.startWorkout({ routineId });
  return appStore;
}

test('a barbell exercise with no sets starts at the bar', async () => {
  const { select } = await startTestStore();
  expect(select(selectNewSetDraft, SQUAT_ID)).toMatchObject({ weight: 45, unit: 'lb' });
});

test('the last weight is converted to the display unit', async () => {
  const appStore = await startTestStore();
  await logPastWorkout(appStore, 2, [createEntry('Squat', 5, 100, { unit: 'kg' })]);
  expect(appStore.select(selectNewSetDraft, SQUAT_ID)).toMatchObject({ weight: 220.5, unit: 'lb' });
});

test('the first set of a routine takes its target reps and the last weight', async () => {
  const { select } = await startSquatRoutine();
  expect(select(selectNewSetDraft, SQUAT_ID)).toMatchObject({ reps: 8, weight: 275 });
});

test('later sets of a routine take the reps of the previous set', async () => {
  const { actions, select } = await startSquatRoutine();
  await actions.addSets({ entries: [createEntry('Squat', 6, 225)], source: 'manual' });
  expect(select(selectNewSetDraft, SQUAT_ID)).toMatchObject({ reps: 6, weight: 225 });
});

test('a set for a past workout is prefilled from that workout', async () => {
  const appStore = await startTestStore();
  const workoutId = await logPastWorkout(appStore, 9, [createEntry('Squat', 5, 185)]);
  await logPastWorkout(appStore, 2, [
    createEntry('Squat', 5, 225),
    createEntry('Deadlift', 5, 315),
  ]);

  expect(appStore.select(selectDefaultExerciseId, workoutId)).toBe(SQUAT_ID);
  expect(appStore.select(selectNewSetDraft, SQUAT_ID, workoutId)).toMatchObject({ weight: 185 });
});
