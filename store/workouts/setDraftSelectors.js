import { createSelector } from 'reselect';

import { createSetDraft } from '../../domain/training/setDraft';
import {
  selectExercise,
  selectExercises,
  selectRecentExercises,
} from '../exercises/exerciseSelectors';
import { selectUnit } from '../settings/settingsSelectors';
import { selectLastSet } from './exerciseLogSelectors';
import { selectCurrentExerciseId, selectWorkoutPlan } from './workoutPlanSelectors';
import { selectWorkoutLog } from './workoutSelectors';

const SUGGESTION_COUNT = 8;

/** The active workout's exercises, then recent ones, then the most common ones. */
export const selectSuggestedExerciseIds = createSelector(
  [selectWorkoutPlan, selectRecentExercises, selectExercises],
  (plan, recentExercises, exercises) => {
    const otherIds = [...recentExercises, ...exercises].map(({ id }) => id);
    const ids = new Set([...plan.map(({ exerciseId }) => exerciseId), ...otherIds]);
    return [...ids].slice(0, Math.max(plan.length, SUGGESTION_COUNT));
  },
);

/** The exercise that a new set starts with. Without `workoutId` the set joins the active workout. */
export function selectDefaultExerciseId(state, workoutId) {
  const exerciseId = workoutId
    ? selectWorkoutLog(state, workoutId)?.sets.at(-1)?.exerciseId
    : selectCurrentExerciseId(state);
  return exerciseId ?? selectSuggestedExerciseIds(state)[0];
}

/** The exercise's last set in `workoutId`, or else its last set of all, or null. */
export function selectPrefillSet(state, exerciseId, workoutId) {
  const sets = workoutId ? selectWorkoutLog(state, workoutId)?.sets : null;
  return sets?.findLast((set) => set.exerciseId === exerciseId) ?? selectLastSet(state, exerciseId);
}

// A routine's reps prefill only the first working set; after that, the lifter's own do.
function selectTargetReps(state, exerciseId, workoutId) {
  const item = selectWorkoutPlan(state).find((planItem) => planItem.exerciseId === exerciseId);
  return !workoutId && item?.workingSetCount === 0 ? item.target?.reps : undefined;
}

/** Call as `(state, exerciseId, workoutId)`. */
export const selectNewSetDraft = createSelector(
  [selectExercise, selectPrefillSet, selectTargetReps, selectUnit],
  (exercise, lastSet, targetReps, unit) => createSetDraft({ exercise, lastSet, targetReps, unit }),
);
