import {
  areDraftsEqual,
  createRoutineItem,
  createUniqueName,
  findInvalidDraftFields,
} from './routineDraft';

const ITEM = { exerciseId: 'bench', targetSets: 3, targetReps: 10 };
const OTHER_ITEM = { ...ITEM, exerciseId: 'squat' };

function createExerciseLog(repCounts, { warmupCount = 0 } = {}) {
  return { sets: repCounts.map((reps, index) => ({ reps, isWarmup: index < warmupCount })) };
}

describe('createRoutineItem', () => {
  test('defaults to 3 sets of 10 without history', () => {
    expect(createRoutineItem('bench', undefined)).toEqual(ITEM);
  });

  test('takes the set count and the most common rep count', () => {
    const item = createRoutineItem('bench', createExerciseLog([8, 5, 5, 3]));
    expect(item).toMatchObject({ targetSets: 4, targetReps: 5 });
  });

  test('ignores warm-ups', () => {
    const item = createRoutineItem('bench', createExerciseLog([12, 12, 5], { warmupCount: 2 }));
    expect(item).toMatchObject({ targetSets: 1, targetReps: 5 });
  });

  test('limits the target to 20 sets', () => {
    expect(createRoutineItem('bench', createExerciseLog(Array(25).fill(1))).targetSets).toBe(20);
  });
});

describe('createUniqueName', () => {
  const createRoutines = (...names) => names.map((name) => ({ name }));

  test('keeps an unused name', () => {
    expect(createUniqueName('Legs', createRoutines('Push A'))).toBe('Legs');
  });

  test('appends the lowest unused number', () => {
    expect(createUniqueName('Legs', createRoutines('legs', 'Legs (2)'))).toBe('Legs (3)');
  });

  test('replaces the number of a copy', () => {
    expect(createUniqueName('Legs (2)', createRoutines('Legs (2)'))).toBe('Legs (3)');
  });

  test('stays within the name limit', () => {
    const longName = 'a'.repeat(80);
    expect(createUniqueName(longName, createRoutines(longName))).toBe(`${'a'.repeat(76)} (2)`);
  });
});

describe('findInvalidDraftFields', () => {
  test.each([
    ['a complete draft', {}, []],
    ['a blank name', { name: '  ' }, ['name']],
    ['no exercises', { items: [] }, ['items']],
    ['41 exercises', { items: Array(41).fill(ITEM) }, ['items']],
    ['21 target sets', { items: [{ ...ITEM, targetSets: 21 }] }, ['items']],
    ['a blank set target', { items: [{ ...ITEM, targetSets: null }] }, ['items']],
    ['a fractional rep target', { items: [{ ...ITEM, targetReps: 2.5 }] }, ['items']],
  ])('with %s', (description, changes, expectedFields) => {
    expect(findInvalidDraftFields({ name: 'Legs', items: [ITEM], ...changes })).toEqual(
      expectedFields,
    );
  });
});

describe('areDraftsEqual', () => {
  const draft = { name: 'Legs', items: [ITEM, OTHER_ITEM] };

  test('ignores whitespace around the name', () => {
    expect(areDraftsEqual(draft, { ...draft, name: 'Legs ' })).toBe(true);
  });

  test('detects a changed order', () => {
    expect(areDraftsEqual(draft, { ...draft, items: [OTHER_ITEM, ITEM] })).toBe(false);
  });
});
