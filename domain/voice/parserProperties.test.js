import fc from 'fast-check';

import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { findInvalidFields } from '../training/setValidation';
import { createTranscriptParser } from './createTranscriptParser';
import { isBlockingWarning } from './isBlockingWarning';
import { COMMON_WORDS } from './vocabulary/commonWords';
import { GRAMMAR_PHRASES } from './vocabulary/grammarPhrases';
import { NUMBER_WORDS } from './vocabulary/numberWords';

const OPTIONS = { seed: 20270110, numRuns: 500 };
const parseTranscript = createTranscriptParser(EXERCISE_CATALOG);
const SQUAT_ID = EXERCISE_CATALOG[1].id;

const WORDS_BY_NUMBER = new Map(
  Object.entries(NUMBER_WORDS)
    .reverse()
    .map(([word, value]) => [value, word]),
);

function spellBelowHundred(value) {
  return (
    WORDS_BY_NUMBER.get(value) ??
    `${WORDS_BY_NUMBER.get(value - (value % 10))}-${WORDS_BY_NUMBER.get(value % 10)}`
  );
}

function spellInFull(value) {
  if (value < 100) return spellBelowHundred(value);
  const hundreds = `${spellBelowHundred(Math.floor(value / 100))} hundred`;
  return value % 100 === 0 ? hundreds : `${hundreds} and ${spellBelowHundred(value % 100)}`;
}

function spellAsCompound(value) {
  const remainder = value % 100;
  if (value < 100 || value >= 1000 || remainder === 0) return spellInFull(value);
  return `${spellBelowHundred(Math.floor(value / 100))} ${remainder < 10 ? 'oh ' : ''}${spellBelowHundred(remainder)}`;
}

function writeAsClockTime(value) {
  const isTime = value > 100 && value < 1000 && value % 100 > 0 && value % 100 < 60;
  return isTime
    ? `${Math.floor(value / 100)}:${String(value % 100).padStart(2, '0')}`
    : String(value);
}

function formatNumber(value, formatInteger) {
  if (Number.isInteger(value)) return formatInteger(value);
  return formatInteger === String
    ? String(value)
    : `${formatInteger(Math.floor(value))} and a half`;
}

// Every role is labelled or fixed by "at", so these forms can state any valid set.
const LABELLED_FORMS = [
  ({ name, sets, reps, weight, unit }) =>
    `${name} ${sets} sets of ${reps} reps at ${weight} ${unit}`,
  ({ name, sets, reps, weight, unit }) => `${name}, ${weight} ${unit}, ${reps} reps, ${sets} sets`,
  ({ name, sets, reps, weight, unit }) =>
    `I did ${sets} sets of ${name} with ${weight} ${unit} for ${reps} reps`,
  ({ name, sets, reps, weight, unit }) =>
    `${weight} ${unit} for ${sets} sets of ${reps} on ${name}`,
];

// These forms leave the roles to the size of the numbers.
const SHORT_FORMS = [
  ({ name, sets, reps, weight }) => `${name} ${sets} sets of ${reps} at ${weight}`,
  ({ name, sets, reps, weight }) => `${name} ${sets} by ${reps} with ${weight}`,
  ({ name, sets, reps, weight }) => `${name} ${weight} for ${reps}, ${sets} sets`,
  ({ name, sets, reps, weight }) => `um ${name} ${weight} for ${sets} sets of ${reps} felt good`,
  ({ name, sets, reps, weight }) => `${sets} sets of ${name}, ${reps} for ${weight}`,
];

function createSpokenSetArbitrary(forms, ranges) {
  return fc
    .record({
      exercise: fc.constantFrom(...EXERCISE_CATALOG),
      setCount: fc.integer(ranges.setCount),
      reps: fc.integer(ranges.reps),
      doubledWeight: fc.integer({ min: ranges.weight.min * 2, max: ranges.weight.max * 2 }),
      unit: fc.constantFrom(...ranges.units),
      form: fc.constantFrom(...forms),
      formatCount: fc.constantFrom(String, spellInFull),
      formatWeight: fc.constantFrom(String, spellInFull, spellAsCompound, writeAsClockTime),
    })
    .map(({ exercise, setCount, reps, doubledWeight, unit, form, formatCount, formatWeight }) => ({
      expected: { exerciseId: exercise.id, setCount, reps, weight: doubledWeight / 2, unit },
      transcript: form({
        name: exercise.name,
        sets: formatCount(setCount),
        reps: formatCount(reps),
        weight: formatNumber(doubledWeight / 2, formatWeight),
        unit: unit === 'lb' ? 'pounds' : 'kilos',
      }),
    }));
}

function expectRoundTrip({ transcript, expected }) {
  expect(parseTranscript(transcript, { unit: 'lb' }).entries).toMatchObject([expected]);
}

const vocabularyTranscript = fc
  .array(
    fc.oneof(
      fc
        .constantFrom(...Object.values(GRAMMAR_PHRASES))
        .chain((phrases) => fc.constantFrom(...phrases)),
      fc.constantFrom(
        'for',
        'at',
        'reps',
        'sets of',
        'x',
        ',',
        'hundred',
        'and a half',
        'single',
        'zorb',
      ),
      fc.constantFrom(...Object.keys(NUMBER_WORDS)),
      fc.integer({ min: 0, max: 2000 }).map(String),
      fc.integer({ min: 0, max: 12 }).map(String),
      fc.constantFrom(...EXERCISE_CATALOG.map(({ name }) => name), 'leg press', 'run', 'dumbbells'),
      fc.constantFrom(...COMMON_WORDS),
    ),
    { maxLength: 12 },
  )
  .map((words) => words.join(' '));

const anyContext = fc.record({
  unit: fc.constantFrom('lb', 'kg'),
  currentExerciseId: fc.constantFrom(null, SQUAT_ID),
  lastSets: fc.constantFrom(
    [],
    [{ exerciseId: SQUAT_ID, reps: 5, weight: 225, unit: 'lb', isWarmup: false }],
  ),
  pendingEntry: fc.constantFrom(null, {
    exerciseId: SQUAT_ID,
    setCount: 1,
    reps: null,
    weight: null,
    unit: 'kg',
  }),
});

test.each([
  ['lb', 1500],
  ['kg', 700],
])('any valid set in %s parses back from a form with labels', (unit, maxWeight) => {
  const spokenSet = createSpokenSetArbitrary(LABELLED_FORMS, {
    setCount: { min: 1, max: 20 },
    reps: { min: 1, max: 100 },
    weight: { min: 0, max: maxWeight },
    units: [unit],
  });
  fc.assert(fc.property(spokenSet, expectRoundTrip), OPTIONS);
});

test('a usual set parses back from a form without labels', () => {
  const spokenSet = createSpokenSetArbitrary(SHORT_FORMS, {
    setCount: { min: 1, max: 10 },
    reps: { min: 1, max: 30 },
    weight: { min: 31, max: 1500 },
    units: ['lb'],
  });
  fc.assert(fc.property(spokenSet, expectRoundTrip), OPTIONS);
});

test('any string gives a result of a known type', () => {
  const anyTranscript = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), vocabularyTranscript);
  fc.assert(
    fc.property(anyTranscript, anyContext, (transcript, context) => {
      expect(['sets', 'correction', 'command', 'rejected']).toContain(
        parseTranscript(transcript, context).type,
      );
    }),
    OPTIONS,
  );
});

test('a value that is out of range always has an outOfRange warning', () => {
  fc.assert(
    fc.property(vocabularyTranscript, anyContext, (transcript, context) => {
      const { entries = [], warnings } = parseTranscript(transcript, context);
      entries.forEach((entry, entryIndex) => {
        for (const field of findInvalidFields(entry).filter((name) => entry[name] !== null)) {
          expect(warnings).toContainEqual({ code: 'outOfRange', field, entryIndex });
        }
      });
    }),
    OPTIONS,
  );
});

test('a result without a blocking warning can be saved', () => {
  fc.assert(
    fc.property(vocabularyTranscript, anyContext, (transcript, context) => {
      const { entries = [], warnings = [] } = parseTranscript(transcript, context);
      if (warnings.some(isBlockingWarning)) return;
      expect(
        entries.filter((entry) => !entry.exerciseId || findInvalidFields(entry).length > 0),
      ).toEqual([]);
    }),
    OPTIONS,
  );
});
