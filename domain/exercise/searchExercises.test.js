import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { searchExercises } from './searchExercises';

function searchNames(query, exercises = EXERCISE_CATALOG) {
  return searchExercises(exercises, query).map(({ name }) => name);
}

test.each([
  ['the start of a word', 'ben', 'Bench Press'],
  ['words in any order', 'squat fro', 'Front Squat'],
  ['an alias', 'rdl', 'Romanian Deadlift'],
  ['an abbreviation', 'db bench', 'Dumbbell Bench Press'],
  ['a plural', 'hammer curls', 'Hammer Curl'],
  ['a muscle group', 'hamstrings', 'Romanian Deadlift'],
  ['a misspelling', 'dedlift', 'Deadlift'],
])('finds an exercise by %s', (_, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('a blank query returns every exercise in order', () => {
  expect(searchExercises(EXERCISE_CATALOG, '  ')).toEqual(EXERCISE_CATALOG);
});

test('a deleted exercise is hidden', () => {
  expect(searchNames('bench', [{ ...EXERCISE_CATALOG[0], deleted: true }])).toEqual([]);
});

test('an unrelated query returns nothing', () => {
  expect(searchNames('xylophone')).toEqual([]);
});
