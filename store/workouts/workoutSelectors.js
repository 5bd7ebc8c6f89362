import { createSelector, lruMemoize } from 'reselect';

import { listWorkoutLogsSince } from '../../domain/training/timeline';
import { findActiveWorkoutLog, findResumableWorkoutLog } from '../../domain/training/workoutStatus';
import { getWeekStartDay } from '../../utils/calendar';

// The result is a stored object, so one cache entry is enough to skip the search.
const findActiveWorkoutLogOnce = lruMemoize(findActiveWorkoutLog);

/** Every visible workout as a WorkoutLog, oldest first, those without sets included. */
export const selectTimeline = (state) => state.timeline;

export const selectToday = (state) => state.today;

export const selectIsHistoryLoaded = (state) => state.isHistoryLoaded;

/** The workouts that have sets, oldest first, the active one included. */
export const selectLoggedWorkouts = createSelector([selectTimeline], (timeline) =>
  timeline.filter(({ sets }) => sets.length > 0),
);

export const selectWorkoutLogsThisWeek = createSelector(
  [selectTimeline, selectToday],
  (timeline, today) => listWorkoutLogsSince(timeline, getWeekStartDay(today)),
);

export function selectWorkoutLog(state, workoutId) {
  return state.timeline.findLast(({ workout }) => workout.id === workoutId) ?? null;
}

export function selectActiveWorkoutLog(state) {
  return findActiveWorkoutLogOnce(state.timeline, state.evaluatedAt);
}

export function selectResumableWorkoutLog(state) {
  return findResumableWorkoutLog(state.timeline, state.evaluatedAt);
}

/** The newest set of the active workout, or null. */
export function selectLatestSet(state) {
  return selectActiveWorkoutLog(state)?.sets.at(-1) ?? null;
}
