import {
  createEntry,
  getExerciseId,
  logPastWorkout,
  startTestStore,
} from '../../test/support/startTestStore';
import { selectRoutines, selectRoutineSummaries } from './routineSelectors';

const ITEMS = [{ exerciseId: getExerciseId('Bench Press'), targetSets: 4, targetReps: 5 }];

async function startWithRoutine() {
  const appStore = await startTestStore();
  const routineId = await appStore.actions.saveRoutine({ name: ' Push A ', items: ITEMS });
  const listNames = () => appStore.select(selectRoutines).map(({ name }) => name);
  return { ...appStore, routineId, listNames };
}

test('a routine survives a restart with exactly the fields that sync accepts', async () => {
  const { services, routineId } = await startWithRoutine();
  const { select } = await startTestStore(services);
  expect(select(selectRoutines)).toEqual([
    { id: routineId, name: 'Push A', items: ITEMS, updatedAt: expect.any(Number), deleted: false },
  ]);
});

test('saving with an id replaces that routine', async () => {
  const { actions, routineId, listNames } = await startWithRoutine();
  await actions.saveRoutine({ id: routineId, name: 'Push B', items: ITEMS });
  expect(listNames()).toEqual(['Push B']);
});

test('an invalid routine is rejected with the name of the field', async () => {
  const { actions } = await startTestStore();
  await expect(actions.saveRoutine({ name: 'Legs', items: [] })).rejects.toThrow('items');
});

test('a duplicate gets its own name', async () => {
  const { actions, routineId, listNames } = await startWithRoutine();
  await actions.duplicateRoutine(routineId);
  expect(listNames()).toEqual(['Push A', 'Push A (2)']);
});

test('a deleted routine is not listed', async () => {
  const { actions, routineId, listNames } = await startWithRoutine();
  await actions.deleteRoutine(routineId);
  expect(listNames()).toEqual([]);
});

test('a deleted routine can be restored', async () => {
  const { actions, routineId, listNames } = await startWithRoutine();
  await actions.deleteRoutine(routineId);
  await actions.restoreRoutine(routineId);
  expect(listNames()).toEqual(['Push A']);
});

test("a draft from a workout has the workout's title and working sets", async () => {
  const appStore = await startTestStore();
  const workoutId = await logPastWorkout(appStore, 1, [
    createEntry('Bench Press', 10, 135, { isWarmup: true }),
    createEntry('Bench Press', 5, 225, { setCount: 4 }),
  ]);
  expect(appStore.actions.createRoutineDraft({ workoutId })).toEqual({
    name: 'Chest',
    items: ITEMS,
  });
});

test('the routine that has waited longest is next', async () => {
  const { actions, select, routineId } = await startWithRoutine();
  await actions.saveRoutine({ name: 'Push B', items: ITEMS });
  await actions.startWorkout({ routineId });
  await actions.addSets({ entries: [createEntry('Bench Press', 5, 225)], source: 'manual' });
  expect(select(selectRoutineSummaries).find(({ isNext }) => isNext).routine.name).toBe('Push B');
});
