// A preview is what the app understood and has not saved yet:
// { transcript, entries, guesses, targetSet, voiceLog, isRepeat, allowsAutoConfirm, isExpired }
// `guesses` are the parser's warnings about values that are valid but uncertain. `targetSet` is the
// saved set that a correction changes, and `voiceLog` the stored log that was reopened; else null.
// `isRepeat` marks "same again".
import { sumBy } from '../../utils/collections';
import { findInvalidFields } from '../training/setValidation';
import { isBlockingWarning } from '../voice/isBlockingWarning';

const MISSING_VALUE_CODES = {
  exerciseId: 'exerciseMissing',
  setCount: 'setCountMissing',
  reps: 'repsMissing',
  weight: 'weightMissing',
};

// These follow from the entries, so they are derived again after every edit.
const DERIVED_CODES = [...Object.values(MISSING_VALUE_CODES), 'outOfRange'];

function filterGuesses(warnings) {
  return warnings.filter(({ code }) => !DERIVED_CODES.includes(code));
}

export function createPreview({ transcript, entries, warnings = [], isRepeat = false, ...fields }) {
  return {
    transcript,
    entries,
    guesses: filterGuesses(warnings),
    targetSet: null,
    voiceLog: null,
    isRepeat,
    allowsAutoConfirm: true,
    isExpired: false,
    ...fields,
  };
}

/** Previews a spoken correction of the saved `targetSet`. */
export function createCorrectionPreview(transcript, targetSet, { changes, warnings }) {
  const { exerciseId, reps, weight, unit, isWarmup } = targetSet;
  const entry = { exerciseId, reps, weight, unit, isWarmup, ...changes, setCount: 1 };
  return createPreview({ transcript, entries: [entry], warnings, targetSet });
}

/** Lists the values that prevent saving, as warnings. */
export function listErrors({ entries }) {
  return entries.flatMap((entry, entryIndex) => {
    const fields = [...(entry.exerciseId ? [] : ['exerciseId']), ...findInvalidFields(entry)];
    return fields.map((field) => ({
      code: entry[field] === null ? MISSING_VALUE_CODES[field] : 'outOfRange',
      entryIndex,
      field,
    }));
  });
}

export function listWarnings(preview) {
  return [...listErrors(preview), ...preview.guesses];
}

export function canSave(preview) {
  return listErrors(preview).length === 0;
}

/** Whether `preview`, which may be null, still waits for the lifter's answer. */
export function isPending(preview) {
  return preview !== null && !preview.isExpired;
}

export function countSets({ entries }) {
  return sumBy(entries, ({ setCount }) => setCount ?? 1);
}

export function hasBlockingWarning(preview, entryIndex) {
  return listWarnings(preview).some(
    (warning) => warning.entryIndex === entryIndex && isBlockingWarning(warning),
  );
}

/** Whether the parser accounted for the whole transcript. Otherwise it may be a bystander's. */
export function isFullyUnderstood(preview) {
  return canSave(preview) && !preview.guesses.some(({ code }) => code === 'unknownWords');
}

export function joinTranscripts(transcript, nextTranscript) {
  return `${transcript} … ${nextTranscript}`;
}

export function canAutoConfirm(preview) {
  return (
    preview.allowsAutoConfirm &&
    !preview.isExpired &&
    !listWarnings(preview).some(isBlockingWarning)
  );
}

/** The entry that the next utterance refers to: the first with an error, or else the last. */
export function getFocusedEntryIndex(preview) {
  return listErrors(preview)[0]?.entryIndex ?? preview.entries.length - 1;
}

/** The focused entry with its invalid values blanked, so that a spoken answer can supply them. */
export function getPendingEntry(preview) {
  const entry = preview.entries[getFocusedEntryIndex(preview)];
  const blankedFields = findInvalidFields(entry).map((field) => [field, null]);
  return { ...entry, ...Object.fromEntries(blankedFields) };
}

function isSettledByChanges({ code, field }, changedFields) {
  if (code === 'ambiguousNumbers') {
    return changedFields.includes('reps') || changedFields.includes('weight');
  }
  // An outlier was measured against the previous exercise.
  if (code === 'weightOutlier' && changedFields.includes('exerciseId')) return true;
  return changedFields.includes(field);
}

function applyChanges(preview, entryIndex, changes) {
  const changedFields = Object.keys(changes);
  return {
    ...preview,
    entries: preview.entries.map((entry, index) =>
      index === entryIndex ? { ...entry, ...changes } : entry,
    ),
    guesses: preview.guesses.filter(
      (guess) => guess.entryIndex !== entryIndex || !isSettledByChanges(guess, changedFields),
    ),
  };
}

function addGuesses(preview, entryIndex, warnings) {
  const guesses = filterGuesses(warnings).map((warning) => ({ ...warning, entryIndex }));
  return { ...preview, guesses: [...preview.guesses, ...guesses] };
}

function hasOwnWeight(preview, entryIndex) {
  const isReused = preview.guesses.some(
    (guess) => guess.entryIndex === entryIndex && guess.code === 'weightReused',
  );
  return !isReused && preview.entries[entryIndex].weight !== null;
}

/** Applies `changes`. A weight that nobody gave follows the exercise, taken from `lastSets`. */
export function editEntry(preview, entryIndex, changes, lastSets) {
  const edited = applyChanges(preview, entryIndex, changes);
  if (!changes.exerciseId || hasOwnWeight(edited, entryIndex)) return edited;

  const lastSet = lastSets.find(({ exerciseId }) => exerciseId === changes.exerciseId);
  if (!lastSet) return applyChanges(edited, entryIndex, { weight: null });
  const reused = applyChanges(edited, entryIndex, { weight: lastSet.weight, unit: lastSet.unit });
  return addGuesses(reused, entryIndex, [{ code: 'weightReused', field: 'weight' }]);
}

export function swapNumbers(preview, entryIndex) {
  const { reps, weight } = preview.entries[entryIndex];
  return applyChanges(preview, entryIndex, { reps: weight, weight: reps });
}

export function removeEntry(preview, entryIndex) {
  return {
    ...preview,
    entries: preview.entries.filter((entry, index) => index !== entryIndex),
    guesses: preview.guesses
      .filter((guess) => guess.entryIndex !== entryIndex)
      .map((guess) =>
        guess.entryIndex > entryIndex ? { ...guess, entryIndex: guess.entryIndex - 1 } : guess,
      ),
  };
}

/** Applies a spoken correction, or the answer to a question, to the focused entry. */
export function correctPreview(preview, transcript, { changes, warnings = [] }, lastSets) {
  const entryIndex = getFocusedEntryIndex(preview);
  const allowedChanges = preview.targetSet ? { ...changes, setCount: 1 } : changes;
  const edited = editEntry(preview, entryIndex, allowedChanges, lastSets);
  return {
    ...addGuesses(edited, entryIndex, warnings),
    transcript: joinTranscripts(preview.transcript, transcript),
    allowsAutoConfirm: true,
    isExpired: false,
  };
}

/** Returns the `parsed` field of the preview's VoiceLog. */
export function buildParsedField({ entries, targetSet }) {
  const storedEntries = entries.map(({ exerciseId, setCount, reps, weight, unit, isWarmup }) => ({
    exerciseId,
    setCount,
    reps,
    weight,
    unit,
    isWarmup: Boolean(isWarmup),
  }));
  if (!targetSet) return { entries: storedEntries };

  const { setCount, ...fields } = storedEntries[0];
  const changes = Object.entries(fields).filter(([field, value]) => value !== targetSet[field]);
  return { changes: Object.fromEntries(changes) };
}
