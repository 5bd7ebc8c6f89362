import { findDraftErrors } from '../../domain/exercise/exerciseDraft';
import { getExerciseId, startTestStore } from '../../test/support/startTestStore';
import { selectExercise, selectExercises } from './exerciseSelectors';

const DRAFT = { name: 'Viking Twist', muscleGroup: 'core', equipment: 'barbell', aliases: [] };

test.each([
  ['a blank name', { name: '  ' }, { name: 'Give the exercise a name.' }],
  ['a name of punctuation', { name: '!!!' }, { name: 'Use a name that you can say out loud.' }],
  [
    'another spelling of a name',
    { name: 'bench-presses' },
    { name: 'You already have Bench Press.' },
  ],
  ['the name of an exercise as an alias', { aliases: ['squat'] }, { aliases: expect.any(String) }],
])('%s is refused', async (description, changes, expectedErrors) => {
  const { actions, select } = await startTestStore();
  const draft = { ...DRAFT, ...changes };
  expect(findDraftErrors(draft, select(selectExercises))).toEqual(expectedErrors);
  await expect(actions.saveExercise(draft)).rejects.toMatchObject({ code: 'invalidExercise' });
});

test('an edited built-in exercise keeps its id after a restart', async () => {
  const first = await startTestStore();
  const squat = first.select(selectExercise, getExerciseId('Squat'));
  await first.actions.saveExercise({ ...squat, name: 'High Bar' });
  const { select } = await startTestStore(first.services);
  expect(select(selectExercise, squat.id)).toMatchObject({ name: 'High Bar', isCustom: false });
});

test('a deleted exercise leaves the pickers and keeps its name for history', async () => {
  const { actions, select } = await startTestStore();
  const { id } = await actions.saveExercise(DRAFT);
  await actions.deleteExercise(id);
  expect(select(selectExercises).map((exercise) => exercise.id)).not.toContain(id);
  expect(select(selectExercise, id).name).toBe('Viking Twist');
});

test('creating a deleted exercise again restores it', async () => {
  const { actions } = await startTestStore();
  const { id } = await actions.saveExercise(DRAFT);
  await actions.deleteExercise(id);
  expect(await actions.saveExercise(DRAFT)).toMatchObject({ id, deleted: false });
});

test('an alias is remembered once', async () => {
  const { actions, select } = await startTestStore();
  const { id } = await actions.saveExercise(DRAFT);
  await actions.addExerciseAlias(id, 'Vikings');
  await actions.addExerciseAlias(id, ' viking ');
  expect(select(selectExercise, id).aliases).toEqual(['vikings']);
});

test('an edit of an exercise that no longer exists is refused', async () => {
  const { actions } = await startTestStore();
  const saving = actions.saveExercise({ ...DRAFT, id: 'erased' });
  await expect(saving).rejects.toMatchObject({ code: 'notFound' });
});
