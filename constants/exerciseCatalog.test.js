import { EXERCISE_CATALOG } from './exerciseCatalog';
import { MAX_ALIAS_COUNT } from './limits';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from './training';

const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

function collectValues(field) {
  return new Set(EXERCISE_CATALOG.map((exercise) => exercise[field]));
}

test.each(['id', 'name'])('every exercise has its own %s', (field) => {
  expect(collectValues(field).size).toBe(EXERCISE_CATALOG.length);
});

test('every id is a UUID', () => {
  expect([...collectValues('id')].filter((id) => !UUID_PATTERN.test(id))).toEqual([]);
});

test('the catalog covers exactly the known muscle groups', () => {
  expect(collectValues('muscleGroup')).toEqual(new Set(MUSCLE_GROUPS));
});

test('the catalog covers exactly the known equipment', () => {
  expect(collectValues('equipment')).toEqual(new Set(EQUIPMENT_TYPES));
});

test('a lifter can add an alias to every exercise', () => {
  expect(EXERCISE_CATALOG.filter(({ aliases }) => aliases.length >= MAX_ALIAS_COUNT)).toEqual([]);
});
