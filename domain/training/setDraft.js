// A draft is an unsaved entry: { exerciseId, setCount, reps, weight, unit, isWarmup }.
import { REPS_RANGE, SET_COUNT_RANGE, WEIGHT_RANGES } from '../../constants/limits';
import { BAR_WEIGHTS } from '../../constants/training';
import { formatNumber } from '../../utils/formatNumber';
import { findInvalidFields } from './setValidation';
import { getDisplayWeight } from './weight';

const DEFAULT_REPS = 10;
const DEFAULT_DUMBBELL_WEIGHTS = { lb: 20, kg: 10 };

/** Prefills a new set from `lastSet`, if there is one. `targetReps` takes precedence over it. */
export function createSetDraft({ exercise, lastSet, targetReps, unit }) {
  const defaultWeights = exercise.equipment === 'dumbbell' ? DEFAULT_DUMBBELL_WEIGHTS : BAR_WEIGHTS;
  return {
    exerciseId: exercise.id,
    setCount: 1,
    reps: targetReps ?? lastSet?.reps ?? DEFAULT_REPS,
    weight: lastSet ? getDisplayWeight(lastSet, unit) : defaultWeights[unit],
    unit,
    isWarmup: false,
  };
}

export function createEditDraft(set, unit) {
  const { exerciseId, reps, isWarmup } = set;
  return { exerciseId, reps, weight: getDisplayWeight(set, unit), unit, isWarmup };
}

/** An untouched weight stays as it was entered, even if `draft` showed it in another unit. */
export function getSetChanges(set, draft) {
  const { weight, unit } = draft.weight === getDisplayWeight(set, draft.unit) ? set : draft;
  return { ...draft, weight, unit };
}

function formatRange({ min, max }) {
  return `${formatNumber(min)} to ${formatNumber(max)}`;
}

/** Returns a message for each invalid field of `draft`, by field name. */
export function getDraftErrors(draft) {
  const messages = {
    weight: `Enter a weight from ${formatRange(WEIGHT_RANGES[draft.unit])} ${draft.unit}.`,
    reps: `Enter ${formatRange(REPS_RANGE)} whole reps.`,
    setCount: `Enter ${formatRange(SET_COUNT_RANGE)} sets.`,
  };
  return Object.fromEntries(findInvalidFields(draft).map((field) => [field, messages[field]]));
}
