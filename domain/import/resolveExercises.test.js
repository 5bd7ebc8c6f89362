import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { getExerciseId } from '../../dev/sample/seedServices';
import { createStrongFile, parseText } from '../../test/support/importFiles';

function parseNames(names, options) {
  return parseText(createStrongFile(...names.map((name) => ({ name: `"${name}"` }))), options);
}

const listNewNames = ({ newExercises }) => newExercises.map(({ name }) => name);

test.each([
  ['Bench Press (Dumbbell)', 'Dumbbell Bench Press'],
  ['Bench Press - Close Grip (Barbell)', 'Close-Grip Bench Press'],
  ['Bicep Curl (Barbell)', 'Barbell Curl'],
  ['Lateral Dumbbell Raise', 'Lateral Raise'],
  ['Deadlift (Trap bar)', 'Trap Bar Deadlift'],
  ['Walking Lunge (Dumbbell)', 'Dumbbell Lunge'],
  ['Développé Couché (Haltère)', 'Dumbbell Bench Press'],
  ['Rowing (Barre)', 'Barbell Row'],
  ['Kreuzheben (Langhantel)', 'Deadlift'],
  ['Remo con Mancuerna', 'Dumbbell Row'],
])('"%s" is %s', async (name, expectedName) => {
  expect((await parseNames([name])).sets[0].exerciseId).toBe(getExerciseId(expectedName));
});

test.each([
  ['Squat (Smith Machine)', 'machine'],
  ['Smith Squat (Barbell)', 'machine'],
  ['Bench Press (Cable)', 'cable'],
  ['Curl Biceps (Poulie)', 'cable'],
  ['Goblet Squat (Kettlebell)', 'otherEquipment'],
  ['Squat (Bodyweight)', 'bodyweight'],
  ['Rowing', 'cardio'],
  ['Chest Fly', 'unknownEquipment'],
  ['Seated Calf Raise', 'unknownEquipment'],
  ['Bicep Curl', 'unknownEquipment'],
  ['Log Press', 'unknownEquipment'],
])('"%s" is listed as %s', async (name, reason) => {
  expect((await parseNames([name])).skipReasons).toEqual([reason]);
});

test('an unknown dumbbell exercise becomes a custom one', async () => {
  expect((await parseNames(['Kneeling Curl (Dumbbell)'])).newExercises).toMatchObject([
    { name: 'Kneeling Curl', equipment: 'dumbbell', muscleGroup: 'biceps', isCustom: true },
  ]);
});

test('a variation is not merged into the lift that it varies', async () => {
  expect(listNewNames(await parseNames(['Banded Squat (Barbell)']))).toEqual(['Banded Squat']);
});

test('new exercises that differ only in equipment are named with it', async () => {
  const result = await parseNames(['Seesaw (Barbell)', 'Seesaw (Dumbbell)']);

  expect(listNewNames(result)).toEqual(['Barbell Seesaw', 'Dumbbell Seesaw']);
});

test('a new exercise does not take the name of a machine', async () => {
  expect(listNewNames(await parseNames(['Hack Squat (Barbell)']))).toEqual(['Barbell Hack Squat']);
});

test('long names stay distinct and within the limit', async () => {
  const prefix = 'Dumbbell '.padEnd(MAX_NAME_LENGTH + 1, 'x');
  const names = listNewNames(await parseNames([`${prefix} one`, `${prefix} two`]));

  expect(new Set(names.filter((name) => name.length <= MAX_NAME_LENGTH)).size).toBe(2);
});

test('the FitNotes category gives the muscle group', async () => {
  const text =
    'Date,Exercise,Category,Weight (kgs),Reps\n2026-03-02,Dumbbell Seesaw,Shoulders,10,5';

  expect((await parseText(text)).newExercises[0].muscleGroup).toBe('shoulders');
});

test('a name that suggests no muscle group is marked for review', async () => {
  expect((await parseNames(['Seesaw (Barbell)'])).sourceExercises[0].needsReview).toBe(true);
});

test('a custom exercise is found by its alias', async () => {
  const custom = {
    ...EXERCISE_CATALOG[0],
    id: 'log',
    name: 'Log',
    aliases: ['log press'],
    isCustom: true,
  };
  const { sets } = await parseNames(['Log Press'], { exercises: [...EXERCISE_CATALOG, custom] });

  expect(sets[0].exerciseId).toBe('log');
});

test('a mapping changes the exercise of a set and not its id', async () => {
  const exerciseId = getExerciseId('Squat');
  const exerciseChoices = new Map([['seesaw (barbell)', { exerciseId }]]);
  const [{ id }] = (await parseNames(['Seesaw (Barbell)'])).sets;

  expect((await parseNames(['Seesaw (Barbell)'], { exerciseChoices })).sets).toMatchObject([
    { id, exerciseId },
  ]);
});

test('a choice of equipment brings in an exercise that was left out', async () => {
  const exerciseChoices = new Map([['log press', { equipment: 'barbell', muscleGroup: 'chest' }]]);

  expect((await parseNames(['Log Press'], { exerciseChoices })).newExercises).toMatchObject([
    { name: 'Log Press', equipment: 'barbell', muscleGroup: 'chest' },
  ]);
});

test.each(['Leg Press', 'Bench', 'Log Press', 'Squat (Barbell)'])(
  'in Repcall’s own layout, the unknown name "%s" becomes a custom exercise',
  async (name) => {
    const text = `date,exercise,set,reps,weight,unit\n2026-03-02 17:05,${name},1,5,0,lb`;

    expect(listNewNames(await parseText(text))).toEqual([name]);
  },
);
