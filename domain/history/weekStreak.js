import { DAYS_PER_WEEK } from '../../utils/calendar';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_MONDAY_TIMESTAMP = Date.parse('1970-01-05');

// A date without a time parses as UTC, in which every week has the same length. This runs once per
// workout, where `getWeekStartDay` would be too slow.
function getWeekIndex(day) {
  return Math.floor((Date.parse(day) - FIRST_MONDAY_TIMESTAMP) / (DAYS_PER_WEEK * DAY_MS));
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
