import { REPS_RANGE, SET_COUNT_RANGE, WEIGHT_RANGES } from '../../constants/limits';

function isInRange(value, { min, max }) {
  return Number.isFinite(value) && value >= min && value <= max;
}

/** Returns the names of the missing or out-of-range fields: `setCount`, `reps` or `weight`. */
export function findInvalidFields({ setCount = 1, reps, weight, unit }) {
  const invalidFields = [];
  if (!Number.isInteger(setCount) || !isInRange(setCount, SET_COUNT_RANGE)) {
    invalidFields.push('setCount');
  }
  if (!Number.isInteger(reps) || !isInRange(reps, REPS_RANGE)) invalidFields.push('reps');
  if (!isInRange(weight, WEIGHT_RANGES[unit])) invalidFields.push('weight');
  return invalidFields;
}
