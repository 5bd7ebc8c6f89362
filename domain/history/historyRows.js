import { groupBy } from '../../utils/collections';

// The timeline is ordered by instant, which differs from the local order after a time zone change.
function compareNewestFirst({ workout: first }, { workout: second }) {
  if (first.localStartTime === second.localStartTime) return second.startedAt - first.startedAt;
  return first.localStartTime < second.localStartTime ? 1 : -1;
}

/** Returns `{ month: 'YYYY-MM', workoutLogs }` for each month that has workouts, newest first. */
export function groupByMonth(workoutLogs) {
  const workoutLogsByMonth = groupBy(workoutLogs, ({ day }) => day.slice(0, 7));
  return [...workoutLogsByMonth.keys()]
    .sort()
    .reverse()
    .map((month) => ({ month, workoutLogs: workoutLogsByMonth.get(month) }));
}

/**
 * Returns `{ rows, hasMore }`: a heading row and the workout rows of each of the newest `months`,
 * until there are at least `minRowCount` rows.
 */
export function buildHistoryPage(months, minRowCount) {
  const rows = [];
  for (const { month, workoutLogs } of months) {
    if (rows.length >= minRowCount) return { rows, hasMore: true };

    rows.push({ type: 'month', key: month, month, workoutCount: workoutLogs.length });
    for (const workoutLog of [...workoutLogs].sort(compareNewestFirst)) {
      rows.push({ type: 'workout', key: workoutLog.workout.id, workoutLog });
    }
  }
  return { rows, hasMore: false };
}
