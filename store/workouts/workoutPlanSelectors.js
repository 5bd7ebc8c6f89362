import { createSelector } from 'reselect';

import { buildWorkoutPlan, findCurrentPlanItem } from '../../domain/training/workoutPlan';
import { getWorkoutTitle } from '../../domain/training/workoutTitle';
import { indexById } from '../../utils/collections';
import { selectExercisesById } from '../exercises/exerciseSelectors';
import { selectActiveWorkoutLog, selectLatestSet } from './workoutSelectors';

/** A Map of every routine, deleted ones included, since past workouts keep their names. */
export const selectRoutinesById = createSelector([(state) => state.storedRoutines], indexById);

export function selectWorkoutTitle(state, workoutLog) {
  return getWorkoutTitle(workoutLog, selectExercisesById(state), selectRoutinesById(state));
}

/** The active workout's exercises with their routine targets; see `buildWorkoutPlan`. */
export const selectWorkoutPlan = createSelector(
  [selectActiveWorkoutLog, selectRoutinesById],
  (workoutLog, routinesById) =>
    workoutLog ? buildWorkoutPlan(workoutLog, routinesById.get(workoutLog.workout.routineId)) : [],
);

function selectCurrentPlanItem(state) {
  return findCurrentPlanItem(selectWorkoutPlan(state), selectLatestSet(state));
}

/** The exercise that a set with no exercise name belongs to, or null. */
export function selectCurrentExerciseId(state) {
  return selectCurrentPlanItem(state)?.exerciseId ?? null;
}

/** What the routine asks for next, or null when no target is open. */
export function selectNextPlanItem(state) {
  const currentItem = selectCurrentPlanItem(state);
  if (currentItem?.isTargetOpen) return currentItem;
  return selectWorkoutPlan(state).find((item) => item.isTargetOpen) ?? null;
}
