import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { MAX_TRANSCRIPT_LENGTH } from '../../constants/limits';
import { createContextAfter, formatEntries, parsePhrase } from '../../test/support/parsePhrase';
import { getExerciseId } from '../../test/support/scorePhrases';
import { createTranscriptParser } from './createTranscriptParser';

const SQUAT_ID = getExerciseId('Squat');
const afterSquat = createContextAfter('Squat', 5, 225);

function parseWithCustomExercise(fields, transcript) {
  const exercise = { id: 'custom', name: 'Custom', equipment: 'barbell', aliases: [], ...fields };
  return createTranscriptParser([...EXERCISE_CATALOG, exercise])(transcript, { unit: 'lb' });
}

describe('length limit', () => {
  test('a transcript at the limit is parsed', () => {
    expect(parsePhrase('squat 225 for 5'.padEnd(MAX_TRANSCRIPT_LENGTH)).type).toBe('sets');
  });

  test('a longer transcript is rejected', () => {
    expect(parsePhrase('squat 225 for 5'.padEnd(MAX_TRANSCRIPT_LENGTH + 1)).type).toBe('rejected');
  });
});

describe('custom exercises', () => {
  test.each([
    'Hatfield Squat',
    'Leg Press',
    '45 Degree Row',
    '21s',
    'Around the World',
    "Farmer's Walk",
    'Plate Raise',
  ])('the name "%s" is matched', (name) => {
    const { entries } = parseWithCustomExercise({ name }, `${name} 95 for 10`);
    expect(entries).toMatchObject([{ exerciseId: 'custom', reps: 10, weight: 95 }]);
  });

  test.each(['zorb 95 for 10', 'lat pull-downs 95 for 10', 'squat 95 for 10 on the Smith machine'])(
    'the spoken name of "%s" works as an alias',
    (transcript) => {
      const [{ spokenName }] = parsePhrase(transcript).entries;
      const { entries } = parseWithCustomExercise({ aliases: [spokenName] }, transcript);
      expect(entries).toMatchObject([{ exerciseId: 'custom' }]);
    },
  );

  test.each(['21', '21s'])('the alias "%s" does not hide a number', (alias) => {
    const result = parseWithCustomExercise({ aliases: [alias] }, 'squat 95 for 21');
    expect(formatEntries(result)).toBe('Squat 1x21 95 lb');
  });

  test('a deleted exercise is not matched', () => {
    const { entries } = parseWithCustomExercise(
      { name: 'Hatfield Squat', deleted: true },
      'Hatfield squat 95 for 10',
    );
    expect(entries).toMatchObject([{ exerciseId: null, spokenName: 'hatfield squat' }]);
  });
});

describe('warnings', () => {
  test('a warning names its entry and field', () => {
    expect(parsePhrase('squat 225 for 5 then bench 200 reps at 135').warnings).toEqual([
      { code: 'outOfRange', field: 'reps', entryIndex: 1 },
    ]);
  });

  test('two small numbers can be swapped', () => {
    expect(parsePhrase('curls 15 for 12').warnings).toEqual([
      { code: 'ambiguousNumbers', field: 'weight', canSwap: true, entryIndex: 0 },
    ]);
  });

  test('a weight that looks like the unit of the last set is flagged', () => {
    const context = { ...createContextAfter('Squat', 5, 120, 'kg'), unit: 'lb' };
    expect(parsePhrase('125 for 5', context).warnings).toMatchObject([
      { code: 'ambiguousNumbers' },
    ]);
  });

  test('a working weight after the empty bar is not an outlier', () => {
    expect(parsePhrase('135 for 5', createContextAfter('Squat', 10, 45)).warnings).toEqual([]);
  });
});

describe('corrections', () => {
  test.each([
    ['7 reps, not 5', { reps: 7 }],
    ['change 225 to 235', { weight: 235 }],
    ['the weight should be 245', { weight: 245 }],
    ['kilos, not pounds', { unit: 'kg' }],
    ['make it 3 sets', { setCount: 3 }],
    ['that was a warm-up', { isWarmup: true }],
    ['that was not a warm-up', { isWarmup: false }],
  ])('"%s" changes %j', (transcript, expectedChanges) => {
    expect(parsePhrase(transcript, afterSquat).changes).toEqual(expectedChanges);
  });

  test('a bare number changes the value that it is nearest to', () => {
    expect(parsePhrase('no, 30', createContextAfter('Hammer Curl', 10, 25)).changes).toEqual({
      weight: 30,
    });
  });

  test('a change out of range is flagged', () => {
    expect(parsePhrase('make that 200 reps', afterSquat).warnings).toMatchObject([
      { code: 'outOfRange', field: 'reps' },
    ]);
  });

  test('a unit that puts the weight out of range is flagged', () => {
    const { warnings } = parsePhrase('sorry, kilos', createContextAfter('Deadlift', 1, 800));
    expect(warnings).toMatchObject([{ code: 'outOfRange', field: 'weight' }]);
  });

  test('a change to an unknown exercise is rejected', () => {
    expect(parsePhrase('change that to leg press', afterSquat).type).toBe('rejected');
  });

  test('"scratch that" after a set discards it', () => {
    expect(parsePhrase('235 for 5, scratch that', afterSquat).command).toBe('discard');
  });
});

describe('a pending entry', () => {
  function parseWithPendingEntry(transcript, fields) {
    const pendingEntry = {
      exerciseId: SQUAT_ID,
      setCount: 1,
      reps: 5,
      weight: 225,
      unit: 'lb',
      ...fields,
    };
    return parsePhrase(transcript, { ...createContextAfter('Bench Press', 8, 185), pendingEntry });
  }

  test.each([
    ['eight', { reps: null }, { reps: 8 }],
    ['twenty', { weight: null }, { weight: 20 }],
    ['100 kilos', { weight: null }, { weight: 100, unit: 'kg' }],
    ['225 for 5', { reps: null, weight: null }, { reps: 5, weight: 225 }],
    ['squat', { exerciseId: null }, { exerciseId: SQUAT_ID }],
  ])('is completed by "%s"', (transcript, missingFields, expectedChanges) => {
    expect(parseWithPendingEntry(transcript, missingFields).changes).toEqual(expectedChanges);
  });

  test('is not completed by a set of another exercise', () => {
    expect(formatEntries(parseWithPendingEntry('deadlift 315 for 3', { reps: null }))).toBe(
      'Deadlift 1x3 315 lb',
    );
  });

  test('gives its exercise to a follow-up', () => {
    expect(formatEntries(parseWithPendingEntry('235 for 3'))).toBe('Squat 1x3 235 lb');
  });

  test('with an unknown exercise keeps the current exercise from a follow-up', () => {
    expect(formatEntries(parseWithPendingEntry('235 for 3', { exerciseId: null }))).toBe(
      '? 1x3 235 lb',
    );
  });
});

describe('questions', () => {
  test('a question can name an exercise', () => {
    expect(parsePhrase("what's my squat PR")).toMatchObject({
      command: 'readPersonalRecord',
      exerciseId: SQUAT_ID,
    });
  });

  test.each(["what's your max", "what's my leg press record"])(
    '"%s" is not answered',
    (transcript) => {
      expect(parsePhrase(transcript, afterSquat).type).toBe('rejected');
    },
  );
});

test.each([
  ['pull-ups 3x10', 'bodyweight'],
  ['30 minutes on the treadmill at incline 10', 'cardio'],
  ['rowed 2000 meters', 'cardio'],
  ['bench the bar plus 25 for 10', 'plates'],
  ['I want to bench 315', 'unrecognized'],
])('"%s" is rejected as %s', (transcript, reason) => {
  expect(parsePhrase(transcript)).toMatchObject({ type: 'rejected', reason });
});
