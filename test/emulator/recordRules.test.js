import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import {
  MAX_ALIAS_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROUTINE_ITEM_COUNT,
  MAX_TRANSCRIPT_LENGTH,
  REPS_RANGE,
  SET_COUNT_RANGE,
  WEIGHT_RANGES,
} from '../../constants/limits';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS, UNITS } from '../../constants/training';
import {
  deleteRecordAsServer,
  isAllowed,
  RECORDS,
  writeRecord,
} from '../support/server/rulesEnvironment';

// Two bytes in UTF-8, which shows that the limits count characters.
const createText = (length) => 'é'.repeat(length);
const createItems = (overrides, count = 1) =>
  Array(count).fill({ ...RECORDS.routines.items[0], ...overrides });

const ID = { allowed: ['a'.repeat(128)], refused: ['', 'a'.repeat(129), 'a/b', 'a+', 1, null] };
const OPTIONAL_ID = { allowed: [null, 'id'], refused: ['', 1] };
const TIME = {
  allowed: [-1, Date.parse('2001-01-01')],
  refused: [1.5, 1e13, -1e13, '1', new Date(), null],
};
const BOOLEAN = { allowed: [false, true], refused: [0, null] };
const NAME = {
  allowed: [createText(MAX_NAME_LENGTH)],
  refused: ['', createText(MAX_NAME_LENGTH + 1), null],
};

const COMMON_FIELDS = {
  id: { allowed: ['record'], refused: ['another-record'] },
  updatedAt: {
    allowed: [0, 1, Date.parse('2200-01-01')],
    refused: [-1, 1.5, 1e13, '1', new Date()],
  },
  deleted: BOOLEAN,
};

// The allowed and refused values of each field.
const FIELDS = {
  exercises: {
    name: NAME,
    muscleGroup: { allowed: MUSCLE_GROUPS, refused: ['cardio'] },
    equipment: { allowed: EQUIPMENT_TYPES, refused: ['cable'] },
    aliases: {
      allowed: [[], Array(MAX_ALIAS_COUNT).fill(createText(MAX_NAME_LENGTH))],
      refused: [
        'alias',
        Array(MAX_ALIAS_COUNT + 1).fill('alias'),
        [createText(MAX_ALIAS_COUNT * MAX_NAME_LENGTH + 1)],
        [{ alias: true }],
      ],
    },
    isCustom: BOOLEAN,
  },
  workouts: {
    startedAt: TIME,
    localStartTime: { allowed: ['2001-12-31 23:59'], refused: ['2001-12-31', 1] },
    endedAt: { allowed: [null, 1], refused: ['1', 1.5, 1e13] },
    status: { allowed: ['active', 'finished'], refused: ['paused'] },
    routineId: OPTIONAL_ID,
    note: {
      allowed: [null, '', createText(MAX_NOTE_LENGTH)],
      refused: [createText(MAX_NOTE_LENGTH + 1), 1],
    },
  },
  sets: {
    workoutId: ID,
    exerciseId: ID,
    order: { allowed: [0, 10_000], refused: [-1, 0.5] },
    reps: {
      allowed: [REPS_RANGE.min, REPS_RANGE.max],
      refused: [REPS_RANGE.min - 1, REPS_RANGE.max + 1, 5.5, '5'],
    },
    weight: { allowed: [0, 62.5], refused: [-0.5, NaN, '100', null] },
    unit: { allowed: UNITS, refused: ['stone'] },
    isWarmup: BOOLEAN,
    source: { allowed: ['voice', 'manual', 'import'], refused: ['watch'] },
    voiceLogId: OPTIONAL_ID,
    createdAt: TIME,
  },
  voiceLogs: {
    workoutId: OPTIONAL_ID,
    transcript: {
      allowed: ['', createText(MAX_TRANSCRIPT_LENGTH)],
      refused: [createText(MAX_TRANSCRIPT_LENGTH + 1), null],
    },
    parsed: {
      allowed: [null, { entries: [{ exerciseId: null, reps: 500 }] }, { changes: { reps: 8 } }],
      refused: ['text', {}, { entries: 1 }, { changes: [] }, { entries: [], other: 1 }],
    },
    status: { allowed: ['parsed', 'confirmed', 'discarded', 'failed'], refused: ['heard'] },
    createdAt: TIME,
  },
  routines: {
    name: NAME,
    items: {
      allowed: [
        [],
        createItems({}, MAX_ROUTINE_ITEM_COUNT),
        createItems({ targetSets: SET_COUNT_RANGE.max, targetReps: REPS_RANGE.max }),
      ],
      refused: [
        null,
        ['exercise'],
        createItems({}, MAX_ROUTINE_ITEM_COUNT + 1),
        createItems({ exerciseId: null }),
        createItems({ targetSets: SET_COUNT_RANGE.max + 1 }),
        createItems({ targetReps: REPS_RANGE.max + 1 }),
        createItems({ other: 1 }),
      ],
    },
  },
};

/** Resolves with those of `values` that the rules accept in `field`. */
async function filterAllowed(collection, field, values) {
  const allowedValues = [];
  for (const value of values) {
    if (!(await isAllowed(writeRecord(collection, { [field]: value })))) continue;
    allowedValues.push(value);
    await deleteRecordAsServer(collection);
  }
  return allowedValues;
}

describe.each(Object.keys(RECORDS))('%s', (collection) => {
  const fields = Object.entries({ ...COMMON_FIELDS, ...FIELDS[collection] });

  test.each(fields)('%s is required and checked', async (field, { allowed, refused }) => {
    const values = [undefined, ...refused, ...allowed];
    expect(await filterAllowed(collection, field, values)).toEqual(allowed);
  });

  test('an unknown field is refused', async () => {
    expect(await isAllowed(writeRecord(collection, { premium: true }))).toBe(false);
  });

  test("syncedAt must be the server's time", async () => {
    expect(await filterAllowed(collection, 'syncedAt', [undefined, new Date(0)])).toEqual([]);
    expect(await isAllowed(writeRecord(collection))).toBe(true);
  });
});

test.each([
  ['sets', 'workoutId', 'another-workout'],
  ['voiceLogs', 'workoutId', null],
  ['voiceLogs', 'createdAt', 1],
])('an update of %s cannot change %s', async (collection, field, value) => {
  await writeRecord(collection);
  expect(await isAllowed(writeRecord(collection, { updatedAt: 101, [field]: value }))).toBe(false);
  expect(await isAllowed(writeRecord(collection, { updatedAt: 101 }))).toBe(true);
});

test.each(UNITS)('a weight in %s has its own maximum', async (unit) => {
  const { max } = WEIGHT_RANGES[unit];
  expect(await isAllowed(writeRecord('sets', { unit, weight: max }))).toBe(true);
  expect(await isAllowed(writeRecord('sets', { unit, weight: max + 0.5 }))).toBe(false);
});

test('every built-in exercise can be stored as an edit', async () => {
  const refusedNames = [];
  for (const exercise of EXERCISE_CATALOG) {
    const request = writeRecord('exercises', { ...exercise, id: 'record' });
    if (!(await isAllowed(request))) refusedNames.push(exercise.name);
  }
  expect(refusedNames).toEqual([]);
});
