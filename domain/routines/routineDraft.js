// A draft is the editable part of a routine: `{ name, items }`, where an item is
// `{ exerciseId, targetSets, targetReps }` and no exercise appears twice.
import { MAX_NAME_LENGTH, MAX_ROUTINE_ITEM_COUNT, SET_COUNT_RANGE } from '../../constants/limits';
import { groupBy } from '../../utils/collections';
import { findInvalidFields } from '../training/setValidation';

export const EMPTY_DRAFT = { name: '', items: [] };

const DEFAULT_TARGETS = { targetSets: 3, targetReps: 10 };

/** On a tie, the rep count that was logged first wins. */
function findMostCommonReps(sets) {
  const groups = [...groupBy(sets, (set) => set.reps).values()];
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest))[0]
    .reps;
}

/** Creates an item whose targets repeat the working sets of `exerciseLog`, if it has any. */
export function createRoutineItem(exerciseId, exerciseLog) {
  const workingSets = exerciseLog?.sets.filter((set) => !set.isWarmup) ?? [];
  if (workingSets.length === 0) return { exerciseId, ...DEFAULT_TARGETS };
  return {
    exerciseId,
    targetSets: Math.min(workingSets.length, SET_COUNT_RANGE.max),
    targetReps: findMostCommonReps(workingSets),
  };
}

export function createDraftFromWorkout({ exerciseLogs }, name) {
  const items = exerciseLogs
    .slice(0, MAX_ROUTINE_ITEM_COUNT)
    .map((exerciseLog) => createRoutineItem(exerciseLog.exerciseId, exerciseLog));
  return { name, items };
}

/** Returns `name`, or `name` with the lowest number that no routine in `routines` has. */
export function createUniqueName(name, routines) {
  const takenNames = new Set(routines.map((routine) => routine.name.toLowerCase()));
  let uniqueName = name;
  for (let number = 2; takenNames.has(uniqueName.toLowerCase()); number += 1) {
    const suffix = ` (${number})`;
    uniqueName = name.replace(/ \(\d+\)$/, '').slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}

export function findInvalidTargets({ targetSets, targetReps }) {
  const entry = { setCount: targetSets, reps: targetReps, weight: 0, unit: 'lb' };
  const invalidFields = findInvalidFields(entry);
  return {
    targetSets: invalidFields.includes('setCount'),
    targetReps: invalidFields.includes('reps'),
  };
}

export function hasValidTargets(item) {
  return !Object.values(findInvalidTargets(item)).includes(true);
}

/** Returns the names of the invalid fields: `name`, `items` or both. */
export function findInvalidDraftFields({ name, items }) {
  const invalidFields = [];
  const nameLength = name.trim().length;
  if (nameLength === 0 || nameLength > MAX_NAME_LENGTH) invalidFields.push('name');
  if (
    items.length === 0 ||
    items.length > MAX_ROUTINE_ITEM_COUNT ||
    !items.every(hasValidTargets)
  ) {
    invalidFields.push('items');
  }
  return invalidFields;
}

function areItemsEqual(first, second) {
  return (
    first.exerciseId === second.exerciseId &&
    first.targetSets === second.targetSets &&
    first.targetReps === second.targetReps
  );
}

export function areDraftsEqual(first, second) {
  return (
    first.name.trim() === second.name.trim() &&
    first.items.length === second.items.length &&
    first.items.every((item, index) => areItemsEqual(item, second.items[index]))
  );
}
