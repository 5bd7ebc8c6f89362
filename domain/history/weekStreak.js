import { DAYS_PER_WEEK, countCalendarDays } from '../../utils/calendar';

const REFERENCE_MONDAY = '1970-01-05';

function getWeekIndex(day) {
  return Math.floor(countCalendarDays(REFERENCE_MONDAY, day) / DAYS_PER_WEEK);
}

/**
 * Counts the consecutive weeks with a workout, back from the week of `today`. That week is not over,
 * so it does not break the streak while it has no workout.
 */
export function countWeekStreak(workoutLogs, today) {
  const trainedWeekIndexes = new Set(workoutLogs.map(({ day }) => getWeekIndex(day)));
  const currentIndex = getWeekIndex(today);
  const lastIndex = trainedWeekIndexes.has(currentIndex) ? currentIndex : currentIndex - 1;

  let weekCount = 0;
  while (trainedWeekIndexes.has(lastIndex - weekCount)) weekCount += 1;
  return weekCount;
}
