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
  ['Press de Banca - Agarre Cerrado (Barra)', 'Close-Grip Bench Press'],
  ['Peso Muerto (Barra Hexagonal)', 'Trap Bar Deadlift'],
  ['Relevé de Bassin (Barre)', 'Hip Thrust'],
  ['Langhantel Rudern', 'Barbell Row'],
  ['卧推（杠铃）', 'Bench Press'],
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
  ['Squat (Barre Guidée)', 'machine'],
  ['Tríceps na Polia (Barra)', 'cable'],
  ['Barra Fixa', 'bodyweight'],
  ['Russian Twist (Weighted)', 'bodyweight'],
  ['Calf Raise', 'unknownEquipment'],
  ['V Squat', 'unknownEquipment'],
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

test.each([
  ['Banded Squat (Barbell)', 'Banded Squat'],
  ['Barbell Band Squat', 'Barbell Band Squat'],
  ['DE Bench Press (Barbell)', 'DE Bench Press'],
  ['Sentadilla Lenta (Barra)', 'Sentadilla Lenta'],
])('the variation "%s" is not merged into the lift that it varies', async (name, expectedName) => {
  expect(listNewNames(await parseNames([name]))).toEqual([expectedName]);
});

test.each([
  ['Tempo Squat', 'barbell', 'quads'],
  ['Competition Bench', 'barbell', 'chest'],
  ['Snatch Grip RDL', 'barbell', 'hamstrings'],
  ['Seated Hammer Curl', 'dumbbell', 'biceps'],
])('"%s" is evidently a %s exercise', async (name, equipment, muscleGroup) => {
  expect((await parseNames([name])).newExercises).toMatchObject([{ name, equipment, muscleGroup }]);
});

test.each([
  ['Lunge (Dumbbell)', 'Walking Lunge (Dumbbell)'],
  ['Overhead Press (Dumbbell)', 'Seated Overhead Press (Dumbbell)'],
  ['Skullcrusher (Barbell)', 'Triceps Extension (Barbell)'],
  ['T Bar Row', 'Landmine Row'],
])('a file with both "%s" and "%s" keeps them apart', async (...names) => {
  const { sourceExercises } = await parseNames(names);

  expect(sourceExercises.map(({ status }) => status)).toEqual(['matched', 'new']);
});

test('two spellings of one lift in a file are one exercise', async () => {
  const { setTexts } = await parseNames(['Bench Press', 'Flat Barbell Bench Press']);

  expect(setTexts).toEqual(['Bench Press 5 × 225 lb', 'Bench Press 5 × 225 lb']);
});

test('a second import does not merge a left-out name into an exercise of the first', async () => {
  const names = ['Single Leg Hip Thrust (Dumbbell)', 'Single Leg Hip Thrust'];
  const { newExercises } = await parseNames(names);
  const exercises = [...EXERCISE_CATALOG, ...newExercises];

  expect((await parseNames(names, { exercises })).skipReasons).toEqual(['unknownEquipment']);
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
