import { findInvalidFields } from '../../training/setValidation';
import { findNearestRole, listGroupNumbers } from '../sets/numberGroups';
import { startsCorrection } from '../sets/splitClauses';
import { findLoneUnit, hasType, isNumber, skipTokens } from '../tokens';
import { findRemarks } from '../remarks/removeRemarks';
import { applyChange } from './applyChange';
import { createNumberWarning, isWeightOutlier, listWordWarnings } from './listEntryWarnings';

/** Tests whether the transcript changes the previous set: "make that seven", "8, not 10". */
function isCorrection(tokens, draft, hasTarget) {
  const startIndex = skipTokens(tokens, 0, ['filler', 'comma', 'weight', 'reps', 'setMarker']);
  const isWholeSet = Boolean(draft.reps && draft.weight);
  if (startsCorrection(tokens, startIndex)) return hasTarget || !isWholeSet;

  const hasNegation = findRemarks(tokens, 'not').length > 0;
  return !isWholeSet && (hasType(tokens[startIndex], ['restatement', 'lastSetWas']) || hasNegation);
}

/** Tests whether `draft` supplies a value that `pendingEntry` lacks, without starting another exercise. */
function completesEntry(draft, pendingEntry) {
  const exerciseId = draft.name?.exercise?.id;
  const numbers = listGroupNumbers(draft);
  if (pendingEntry.exerciseId === null && exerciseId) return !(draft.reps && draft.weight);
  if (draft.name && exerciseId !== pendingEntry.exerciseId) return false;
  return numbers.some(
    (number) =>
      pendingEntry[number.role] === null || (number.isUnlinked && pendingEntry.weight === null),
  );
}

/** A bare small number fills the missing field of `target`, or replaces the value nearest to it. */
function chooseRole(number, target, tokens) {
  if (!target || target.reps === null) return 'reps';
  if (target.weight === null) return 'weight';
  const negated = findRemarks(tokens, 'not')
    .flatMap((remark) => remark.tokens)
    .find(isNumber);
  return findNearestRole((negated ?? number).value, { reps: target.reps, weight: target.weight });
}

function listChanges(draft, target, tokens) {
  const changes = {};
  const numbers = listGroupNumbers(draft);
  for (const number of numbers) {
    const role =
      number.isUnlinked && numbers.length === 1 ? chooseRole(number, target, tokens) : number.role;
    // "Change 225 to 235" ends with the new value.
    const value = number.rangeEnd ?? number.value;
    changes[role] = number.direction && target?.[role] ? applyChange(target, number) : value;
    if (number.unit && !number.direction) changes.unit = number.unit;
  }
  const loneUnit = findLoneUnit(tokens);
  if (loneUnit) changes.unit = loneUnit;
  if (draft.name) changes.exerciseId = draft.name.exercise.id;
  if (draft.isWarmup) changes.isWarmup = true;
  else if (findRemarks(tokens, 'warmup').length > 0) changes.isWarmup = false;
  return changes;
}

function listWarnings(changes, draft, target, exercise) {
  const changed = { ...target, ...changes };
  const invalidFields = findInvalidFields(changed).filter(
    (field) =>
      field in changes || (field === 'weight' && 'unit' in changes && Boolean(changed.weight)),
  );
  const warnings = invalidFields.map((field) => ({ code: 'outOfRange', field }));
  if (draft.name?.isGuess) warnings.push({ code: 'fuzzyExercise', field: 'exerciseId' });
  for (const number of listGroupNumbers(draft)) {
    if (number.isGuess && !number.rangeEnd) warnings.push(createNumberWarning(number));
  }
  const hasNewWeight = 'weight' in changes && !invalidFields.includes('weight') && !draft.name;
  if (hasNewWeight && target?.weight && isWeightOutlier(changed, exercise, target)) {
    warnings.push({ code: 'weightOutlier', field: 'weight' });
  }
  return [...warnings, ...listWordWarnings(draft)].map((warning) => ({
    ...warning,
    entryIndex: 0,
  }));
}

/**
 * Returns `{ changes, warnings }` if the transcript corrects or completes the pending entry or the
 * last set, or else null. `changes` is empty if the new value was not understood.
 */
export function readCorrection(tokens, drafts, impliedExercise, { unit, lastSets, pendingEntry }) {
  if (drafts.length > 1) return null;
  const [draft] = drafts;
  const target = pendingEntry ?? lastSets[0];
  if (
    !isCorrection(tokens, draft, target !== undefined) &&
    !(pendingEntry && completesEntry(draft, pendingEntry))
  ) {
    return null;
  }
  if (draft.name && !draft.name.exercise) {
    return draft.reps && draft.weight ? null : { changes: {}, warnings: [] };
  }

  const changes = listChanges(draft, target, tokens);
  return { changes, warnings: listWarnings(changes, draft, { unit, ...target }, impliedExercise) };
}
