import { listExerciseLogs } from '../training/timeline';

/**
 * Returns `{ rows, hasMore }`: at most `rowLimit` workouts of one exercise, newest first, down to
 * `firstVisibleDay` (no limit if null).
 */
export function buildExerciseHistoryPage(latestExerciseLog, firstVisibleDay, rowLimit) {
  const exerciseLogs = listExerciseLogs(latestExerciseLog, firstVisibleDay);
  const rows = exerciseLogs
    .slice(0, rowLimit)
    .map((exerciseLog) => ({ type: 'workout', key: exerciseLog.workout.id, exerciseLog }));
  return { rows, hasMore: exerciseLogs.length > rowLimit };
}

/** Counts the exercise's workouts before `firstVisibleDay`. */
export function countLockedExerciseLogs(latestExerciseLog, firstVisibleDay) {
  if (!latestExerciseLog || firstVisibleDay === null) return 0;
  return (
    latestExerciseLog.workoutCount - listExerciseLogs(latestExerciseLog, firstVisibleDay).length
  );
}
