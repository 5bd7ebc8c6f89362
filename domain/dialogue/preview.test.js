import {
  canAutoConfirm,
  correctPreview,
  createCorrectionPreview,
  createPreview,
  editEntry,
  listWarnings,
  removeEntry,
  swapNumbers,
  buildParsedField,
} from './preview';

const SQUAT = {
  exerciseId: 'squat',
  setCount: 1,
  reps: 5,
  weight: 275,
  unit: 'lb',
  isWarmup: false,
};
const LAST_SETS = [{ exerciseId: 'deadlift', reps: 5, weight: 140, unit: 'kg' }];
const WEIGHT_REUSED = { code: 'weightReused', entryIndex: 0, field: 'weight' };

const previewEntries = (entries, warnings) => createPreview({ transcript: '', entries, warnings });
const listCodes = (preview) => listWarnings(preview).map(({ code }) => code);

test('an edit that leaves the range raises an error', () => {
  expect(listCodes(editEntry(previewEntries([SQUAT]), 0, { reps: 101 }, []))).toEqual([
    'outOfRange',
  ]);
});

test('an edit settles the guess about that value only', () => {
  const fuzzyExercise = { code: 'fuzzyExercise', entryIndex: 0, field: 'exerciseId' };
  const preview = previewEntries([SQUAT], [WEIGHT_REUSED, fuzzyExercise]);
  expect(listCodes(editEntry(preview, 0, { weight: 280 }, []))).toEqual(['fuzzyExercise']);
});

test('a reused weight follows a change of exercise', () => {
  const preview = previewEntries([SQUAT], [WEIGHT_REUSED]);
  const edited = editEntry(preview, 0, { exerciseId: 'deadlift' }, LAST_SETS);
  expect(edited.entries[0]).toMatchObject({ weight: 140, unit: 'kg' });
});

test('a reused weight is not carried over to an exercise without sets', () => {
  const preview = previewEntries([SQUAT], [WEIGHT_REUSED]);
  expect(listCodes(editEntry(preview, 0, { exerciseId: 'curl' }, []))).toEqual(['weightMissing']);
});

test('a spoken weight survives a change of exercise', () => {
  const edited = editEntry(previewEntries([SQUAT]), 0, { exerciseId: 'deadlift' }, LAST_SETS);
  expect(edited.entries[0].weight).toBe(275);
});

test('swapping exchanges the numbers and settles the ambiguity', () => {
  const ambiguity = { code: 'ambiguousNumbers', entryIndex: 0, field: null, canSwap: true };
  const swapped = swapNumbers(previewEntries([{ ...SQUAT, reps: 12, weight: 15 }], [ambiguity]), 0);
  expect(swapped).toMatchObject({ entries: [{ reps: 15, weight: 12 }], guesses: [] });
});

test('guesses stay with their entry when an earlier one is removed', () => {
  const preview = previewEntries([SQUAT, SQUAT], [{ ...WEIGHT_REUSED, entryIndex: 1 }]);
  expect(removeEntry(preview, 0).guesses).toEqual([WEIGHT_REUSED]);
});

test('a spoken answer goes to the entry that lacks a value', () => {
  const preview = previewEntries([{ ...SQUAT, reps: null }, SQUAT]);
  const { entries } = correctPreview(preview, 'eight', { changes: { reps: 8 } }, []);
  expect(entries.map(({ reps }) => reps)).toEqual([8, 5]);
});

test('a doubtful correction blocks auto-confirm', () => {
  const warnings = [{ code: 'weightOutlier', entryIndex: 0, field: 'weight' }];
  const result = { changes: { weight: 875 }, warnings };
  expect(canAutoConfirm(correctPreview(previewEntries([SQUAT]), '875', result, []))).toBe(false);
});

test('the voice log of a correction holds only what changed', () => {
  const preview = createCorrectionPreview('', SQUAT, { changes: { reps: 7 }, warnings: [] });
  expect(buildParsedField(preview)).toEqual({ changes: { reps: 7 } });
});
