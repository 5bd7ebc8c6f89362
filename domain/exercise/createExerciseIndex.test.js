import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { createExerciseIndex } from './createExerciseIndex';
import { normalizeName } from './normalizeName';

const index = createExerciseIndex(EXERCISE_CATALOG);

test('every built-in name finds its own exercise', () => {
  const misses = EXERCISE_CATALOG.filter(
    (exercise) => index.findExercise(exercise.name) !== exercise,
  );
  expect(misses).toEqual([]);
});

test('every built-in alias has its exercise among the candidates', () => {
  const misses = EXERCISE_CATALOG.flatMap((exercise) =>
    exercise.aliases.filter(
      (alias) => !index.findCandidates(normalizeName(alias)).includes(exercise),
    ),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['Bench Press (Barbell)', 'Bench Press'],
  ['Bench Press (Dumbbell)', 'Dumbbell Bench Press'],
  ['Bicep Curl (Barbell)', 'Barbell Curl'],
  ['Overhead Press (Dumbbell)', 'Dumbbell Shoulder Press'],
  ['Skullcrusher (Barbell)', 'Skull Crusher'],
  ['Bent Over Row - Underhand (Barbell)', 'Reverse-Grip Row'],
  ['DB flyes', 'Dumbbell Fly'],
  ['dead lifts', 'Deadlift'],
  ['split squats, bulgarian', 'Bulgarian Split Squat'],
])('"%s" is %s', (name, expectedName) => {
  expect(index.findExercise(name).name).toBe(expectedName);
});

test.each([
  'Bench Press (Smith Machine)',
  'Lateral Raise (Cable)',
  'Hammer Curl (Barbell)',
  'Dumbbell',
  '',
])('"%s" matches nothing', (name) => {
  expect(index.findExercise(name)).toBeNull();
});

test('a custom name precedes an equal built-in alias', () => {
  const custom = { id: 'custom', name: 'Military Press', equipment: 'barbell', aliases: [] };
  expect(createExerciseIndex([...EXERCISE_CATALOG, custom]).findExercise('military press')).toBe(
    custom,
  );
});

test('a name in another script is found', () => {
  const custom = { id: 'custom', name: 'Жим лёжа', equipment: 'barbell', aliases: [] };
  expect(createExerciseIndex([custom]).findExercise('жим лёжа')).toBe(custom);
});
