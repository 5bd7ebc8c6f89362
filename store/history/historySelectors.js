import { createSelector, lruMemoize } from 'reselect';

import { buildActivityPage } from '../../domain/history/activityGrid';
import { buildHistoryPage, groupByMonth } from '../../domain/history/historyRows';
import { countWeekStreak } from '../../domain/history/weekStreak';
import { selectFirstVisibleDay } from '../premium/premiumSelectors';
import {
  selectActiveWorkoutLog,
  selectTimeline,
  selectToday,
  selectWorkoutLog,
} from '../workouts/workoutSelectors';

const isDayVisible = (day, firstVisibleDay) => firstVisibleDay === null || day >= firstVisibleDay;

// A change to the timeline replaces every later item, so an unchanged `lastLog` proves that all
// items up to it are unchanged.
const listFinishedWorkoutLogs = lruMemoize(
  ({ timeline, activeLog }) => timeline.filter((log) => log !== activeLog && log.sets.length > 0),
  (first, second) =>
    first.lastLog === second.lastLog && first.earlierActiveLog === second.earlierActiveLog,
);

/**
 * The finished workouts that have sets, oldest first. Logging a set leaves the result identical, in
 * constant time, so nothing that is derived from it runs again.
 */
function selectFinishedWorkoutLogs(state) {
  const timeline = selectTimeline(state);
  const activeLog = selectActiveWorkoutLog(state);
  const isActiveLast = timeline.at(-1) === activeLog;
  return listFinishedWorkoutLogs({
    timeline,
    activeLog,
    lastLog: timeline.at(isActiveLast ? -2 : -1),
    earlierActiveLog: isActiveLast ? null : activeLog,
  });
}

const selectVisibleWorkoutLogs = createSelector(
  [selectFinishedWorkoutLogs, selectFirstVisibleDay],
  (workoutLogs, firstVisibleDay) =>
    workoutLogs.filter(({ day }) => isDayVisible(day, firstVisibleDay)),
);

const selectHistoryMonths = createSelector([selectVisibleWorkoutLogs], groupByMonth);

const selectArgument = (state, argument) => argument;

export function selectFinishedWorkoutCount(state) {
  return selectFinishedWorkoutLogs(state).length;
}

export function selectLockedWorkoutCount(state) {
  return selectFinishedWorkoutCount(state) - selectVisibleWorkoutLogs(state).length;
}

export function selectHasActiveSets(state) {
  return selectActiveWorkoutLog(state)?.sets.length > 0;
}

/** Takes `(state, minRowCount)`; see `buildHistoryPage`. */
export const selectHistoryPage = createSelector(
  [selectHistoryMonths, selectArgument],
  buildHistoryPage,
);

/** Takes `(state, pageIndex)`; see `buildActivityPage`. */
export const selectActivityPage = createSelector(
  [selectVisibleWorkoutLogs, selectToday, selectArgument],
  buildActivityPage,
);

export const selectWeekStreak = createSelector(
  [selectFinishedWorkoutLogs, selectToday],
  countWeekStreak,
);

/** Whether a workout can be shown: 'visible', 'locked' (by the free tier), 'loading' or 'missing'. */
export function selectWorkoutAccess(state, workoutId) {
  const workoutLog = selectWorkoutLog(state, workoutId);
  if (!workoutLog) return state.isHistoryLoaded ? 'missing' : 'loading';
  return isDayVisible(workoutLog.day, selectFirstVisibleDay(state)) ? 'visible' : 'locked';
}
