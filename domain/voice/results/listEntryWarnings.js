import { BAR_WEIGHTS } from '../../../constants/training';
import { findInvalidFields } from '../../training/setValidation';
import { getWeightInPounds } from '../../training/weight';
import { listGroupNumbers } from '../sets/numberGroups';
import { MAX_USUAL_REPS } from '../tokens';

/** "Fifteen" heard as "fifty" changes a weight by more than this factor; a working set rarely does. */
const OUTLIER_FACTOR = 2.6;
const MAX_USUAL_DUMBBELL_LB = 150;
const MIN_USUAL_BARBELL_LB = 15;
const MISSING_CODES = { reps: 'repsMissing', weight: 'weightMissing' };

export function isWeightOutlier(entry, exercise, lastSet) {
  const weightLb = getWeightInPounds(entry);
  const isBarbell = exercise?.equipment === 'barbell';
  if (!lastSet) {
    return isBarbell
      ? weightLb < MIN_USUAL_BARBELL_LB
      : exercise !== null && weightLb > MAX_USUAL_DUMBBELL_LB;
  }
  const lastWeightLb = getWeightInPounds(lastSet);
  // Lifters go between an empty bar or a warm-up and their working weight in one step.
  const isLightSet = (set) => set.isWarmup || (isBarbell && set.weight === BAR_WEIGHTS[set.unit]);
  if (weightLb > lastWeightLb * OUTLIER_FACTOR) {
    return !isLightSet(lastSet) || weightLb > lastWeightLb * OUTLIER_FACTOR ** 2;
  }
  return weightLb * OUTLIER_FACTOR < lastWeightLb && !isLightSet(entry);
}

function isNumberDoubtful(number, { draft, exercise, lastSet, previousSet }, entry) {
  if (number.isGuess || number.role === draft.doubtfulRole) return true;
  if (number.role === 'reps') {
    // "Two more reps" can be added to the last set, or be a set of two.
    return (
      (Boolean(number.direction) && !draft.weight) ||
      (number.value > MAX_USUAL_REPS && !number.isLabelled)
    );
  }
  // "Two more sets" can be the sets that remain.
  if (number.role === 'setCount') {
    return number.direction > 0 && !draft.reps && !draft.weight && !number.followsAdd;
  }
  // On a barbell, "45 a side" and "the 45s" describe plates, not the total.
  const mayBePlates = exercise?.equipment === 'barbell' && (number.isPerSide || number.isDumbbell);
  // "125" after a set of 120 kg is probably not in the lifter's usual pounds.
  const mayBeOtherUnit =
    lastSet !== undefined &&
    !number.unit &&
    lastSet.unit !== entry.unit &&
    Math.abs(entry.weight - lastSet.weight) < lastSet.weight / 4;
  // "Add 25 for 10" can also mean "log 25 for 10", and "up 10" does not state the reps.
  const isUnclearChange =
    Boolean(number.direction) && (draft.reps ? number.followsAdd : !draft.repeatsReps);
  const lacksBaseWeight = Boolean(number.direction) && !previousSet?.weight;
  return mayBePlates || mayBeOtherUnit || isUnclearChange || lacksBaseWeight;
}

export function createNumberWarning({ role, canSwap }) {
  return { code: 'ambiguousNumbers', field: role, canSwap: canSwap === true };
}

export function listWordWarnings({ unknownWords }) {
  return unknownWords.length > 0
    ? [{ code: 'unknownWords', field: null, words: unknownWords }]
    : [];
}

/** Returns the warnings `{ code, field, ... }` for `entry`, which was resolved from `source.draft`. */
export function listEntryWarnings(entry, source) {
  const { draft, exercise, lastSet, isReused } = source;
  const warnings = [];
  if (!exercise) warnings.push({ code: 'exerciseMissing', field: 'exerciseId' });
  else if (draft.name?.isGuess) warnings.push({ code: 'fuzzyExercise', field: 'exerciseId' });

  const invalidFields = findInvalidFields(entry);
  for (const field of invalidFields) {
    warnings.push({ code: entry[field] === null ? MISSING_CODES[field] : 'outOfRange', field });
  }
  for (const number of listGroupNumbers(draft)) {
    if (invalidFields.includes(number.role) || !isNumberDoubtful(number, source, entry)) continue;
    warnings.push(createNumberWarning(number));
  }

  if (isReused && (draft.reps || !draft.repeatsReps)) {
    warnings.push({ code: 'weightReused', field: 'weight' });
  }
  if (
    draft.weight &&
    !invalidFields.includes('weight') &&
    isWeightOutlier(entry, exercise, lastSet)
  ) {
    warnings.push({ code: 'weightOutlier', field: 'weight' });
  }
  return [...warnings, ...listWordWarnings(draft)];
}
