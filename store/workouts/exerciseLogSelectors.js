import { createSelector } from 'reselect';

import { EMPTY_BESTS, predictRecord } from '../../domain/training/personalRecords';
import { findInvalidFields } from '../../domain/training/setValidation';
import { selectActiveWorkoutLog } from './workoutSelectors';

const NO_EXERCISE_LOGS = {};

/** The newest ExerciseLog of each exercise, by exercise id. It holds the all-time bests. */
export function selectLatestExerciseLogs(state) {
  return state.timeline.at(-1)?.latestExerciseLogs ?? NO_EXERCISE_LOGS;
}

export function selectLatestExerciseLog(state, exerciseId) {
  return selectLatestExerciseLogs(state)[exerciseId] ?? null;
}

/** "Last time": the newest ExerciseLog that is not part of the active workout, or null. */
export function selectPreviousExerciseLog(state, exerciseId) {
  const exerciseLog = selectLatestExerciseLog(state, exerciseId);
  const activeWorkout = selectActiveWorkoutLog(state)?.workout;
  return exerciseLog && exerciseLog.workout === activeWorkout ? exerciseLog.previous : exerciseLog;
}

export function selectLastSet(state, exerciseId) {
  return selectLatestExerciseLog(state, exerciseId)?.sets.at(-1) ?? null;
}

/** The latest set of each exercise, newest first. */
export const selectLastSets = createSelector([selectLatestExerciseLogs], (exerciseLogs) =>
  Object.values(exerciseLogs)
    .sort(
      (first, second) =>
        second.workout.startedAt - first.workout.startedAt ||
        second.sets.at(-1).order - first.sets.at(-1).order,
    )
    .map(({ sets }) => sets.at(-1)),
);

/** The record that saving `entry` now would set, or null. Each call returns a new object. */
export function selectPredictedRecord(state, entry) {
  if (!state.isHistoryLoaded || findInvalidFields(entry).length > 0) return null;
  const bests = selectLatestExerciseLog(state, entry.exerciseId)?.bests ?? EMPTY_BESTS;
  return predictRecord(bests, entry);
}
