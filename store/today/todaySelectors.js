import { createSelector } from 'reselect';

import { getChangePercent } from '../../domain/progress/weeklyVolume';
import { listWeekDays } from '../../utils/calendar';
import { sumBy } from '../../utils/collections';
import { selectWorkoutTitle } from '../workouts/workoutPlanSelectors';
import {
  selectActiveWorkoutLog,
  selectLoggedWorkouts,
  selectToday,
  selectWorkoutLogsThisWeek,
} from '../workouts/workoutSelectors';

const MAX_COMPARED_WORKOUT_COUNT = 30;

export function selectActiveWorkoutStart(state) {
  return selectActiveWorkoutLog(state)?.workout.startedAt ?? null;
}

export const selectUnreadableValueCount = (state) => state.unreadableValueCount;

/** Whether more stored values are unreadable than the lifter has already been told about. */
export function selectHasUnreportedValues(state) {
  return state.unreadableValueCount > state.settings.reportedUnreadableValueCount;
}

export const selectWeekSummary = createSelector(
  [selectWorkoutLogsThisWeek, selectToday],
  (workoutLogs, today) => ({
    workoutCount: workoutLogs.length,
    volumeLb: sumBy(workoutLogs, ({ volumeLb }) => volumeLb),
    days: listWeekDays(today).map((day) => ({
      day,
      isToday: day === today,
      hasWorkout: workoutLogs.some((workoutLog) => workoutLog.day === day),
    })),
  }),
);

/** The change in volume, in whole percent, since the last workout with the same title, or null. */
export function selectVolumeChangePercent(state, workoutLog) {
  const workoutLogs = selectLoggedWorkouts(state);
  const title = selectWorkoutTitle(state, workoutLog);
  const index = Math.max(0, workoutLogs.lastIndexOf(workoutLog));
  const previousLog = workoutLogs
    .slice(Math.max(0, index - MAX_COMPARED_WORKOUT_COUNT), index)
    .findLast((earlierLog) => selectWorkoutTitle(state, earlierLog) === title);
  return previousLog ? getChangePercent(workoutLog.volumeLb, previousLog.volumeLb) : null;
}
