import { createSelector } from 'reselect';

import {
  buildExerciseHistoryPage,
  countLockedExerciseLogs,
} from '../../domain/progress/exerciseHistory';
import { buildExerciseSeries } from '../../domain/progress/exerciseSeries';
import { listPersonalRecords } from '../../domain/progress/recordList';
import { compareWeeks, getChangePercent } from '../../domain/progress/weeklyVolume';
import { getMuscleSplit } from '../../domain/training/muscleSplit';
import { listWorkoutLogsSince } from '../../domain/training/timeline';
import { DAYS_PER_WEEK, addCalendarDays, getWeekStartDay } from '../../utils/calendar';
import { selectExercisesById } from '../exercises/exerciseSelectors';
import { selectFirstVisibleDay } from '../premium/premiumSelectors';
import {
  selectLatestExerciseLog,
  selectLatestExerciseLogs,
} from '../workouts/exerciseLogSelectors';
import {
  selectTimeline,
  selectToday,
  selectWorkoutLogsThisWeek,
} from '../workouts/workoutSelectors';

export function selectHasSets(state) {
  return Object.keys(selectLatestExerciseLogs(state)).length > 0;
}

export const selectWeekComparison = createSelector(
  [selectTimeline, selectToday],
  (timeline, today) => {
    const lastMonday = addCalendarDays(getWeekStartDay(today), -DAYS_PER_WEEK);
    return compareWeeks(listWorkoutLogsSince(timeline, lastMonday), today);
  },
);

export const selectMuscleSplitThisWeek = createSelector(
  [selectWorkoutLogsThisWeek, selectExercisesById],
  (workoutLogs, exercisesById) =>
    getMuscleSplit(
      workoutLogs.flatMap(({ sets }) => sets),
      exercisesById,
    ),
);

export const selectPersonalRecords = createSelector(
  [selectLatestExerciseLogs, selectToday],
  (latestExerciseLogs, today) => listPersonalRecords(latestExerciseLogs, getWeekStartDay(today)),
);

/** Takes `(state, exerciseId, metric, range)`; see `buildExerciseSeries`. */
export const selectExerciseSeries = createSelector(
  [
    selectLatestExerciseLog,
    (state, exerciseId, metric) => metric,
    (state, exerciseId, metric, range) => range,
    selectToday,
  ],
  buildExerciseSeries,
);

/** The change of the estimated 1RM over the last 12 weeks in percent, or null without two values. */
export function selectE1rmTrendPercent(state, exerciseId) {
  const series = selectExerciseSeries(state, exerciseId, 'e1rm', '12w');
  return series.length > 1 ? getChangePercent(series.at(-1).valueLb, series[0].valueLb) : null;
}

/** Takes `(state, exerciseId, rowLimit)`; see `buildExerciseHistoryPage`. */
export const selectExerciseHistoryPage = createSelector(
  [
    selectLatestExerciseLog,
    (state) => selectFirstVisibleDay(state),
    (state, exerciseId, rowLimit) => rowLimit,
  ],
  buildExerciseHistoryPage,
);

export function selectLockedExerciseLogCount(state, exerciseId) {
  const latestExerciseLog = selectLatestExerciseLog(state, exerciseId);
  return countLockedExerciseLogs(latestExerciseLog, selectFirstVisibleDay(state));
}
