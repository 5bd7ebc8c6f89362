import { startHandsFreeStore } from '../../test/support/startHandsFreeStore';
import { getExerciseId } from '../../test/support/startVoiceStore';
import { selectHandsFreeHints } from './handsFreeSelectors';

test('without a routine, the first hint logs a set', async () => {
  const { select, logSet, listSets } = await startHandsFreeStore();
  await logSet(select(selectHandsFreeHints)[0]);
  expect(listSets()).toEqual(['Squat 5 × 95']);
});

test('with a routine, the first hint asks for the next exercise', async () => {
  const { select, actions } = await startHandsFreeStore();
  const items = [{ exerciseId: getExerciseId('Deadlift'), targetSets: 3, targetReps: 5 }];
  await actions.startWorkout({ routineId: await actions.saveRoutine({ name: 'Pull', items }) });
  expect(select(selectHandsFreeHints)[0]).toBe('what’s next');
});

test('after a routine has advanced, no hint repeats the previous exercise’s numbers', async () => {
  const { select, actions, logSet } = await startHandsFreeStore();
  const items = ['Deadlift', 'Barbell Row'].map((name) => ({
    exerciseId: getExerciseId(name),
    targetSets: 1,
    targetReps: 5,
  }));
  await actions.startWorkout({ routineId: await actions.saveRoutine({ name: 'Pull', items }) });
  await logSet('315 for 5');
  expect(select(selectHandsFreeHints)).toEqual(['same again', 'what’s next', 'undo']);
});

test.each([
  ['bench 225 for 5', 'lb', 'Bench Press 5 × 230'],
  ['lateral raise 20 reps at 10', 'lb', 'Lateral Raise 20 × 15'],
  ['squat 100 for 3', 'kg', 'Squat 3 × 102.5'],
])('after "%s" in %s, the hint logs one increment more', async (transcript, unit, expectedSet) => {
  const { select, logSet, listSets } = await startHandsFreeStore({ settings: { unit } });
  await logSet(transcript);
  await logSet(select(selectHandsFreeHints)[1]);
  expect(listSets()[1]).toBe(expectedSet);
});

test.each([
  ['squat 275 pounds', 'Squat 8 × 275'],
  ['squat 5 reps', 'Squat 5 × 95'],
  ['5 reps at 185 pounds', 'Bench Press 5 × 185'],
  ['squat 30 sets of 5 at 275', 'Squat 5 × 275'],
])('the hint supplies the value that "%s" lacks', async (transcript, expectedSet) => {
  const { select, say, logSet, listSets } = await startHandsFreeStore();
  await say(transcript);
  await logSet(select(selectHandsFreeHints)[0]);
  expect(listSets()[0]).toBe(expectedSet);
});
