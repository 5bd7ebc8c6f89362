import { DAYS_PER_WEEK, addCalendarDays, getWeekStartDay } from '../../utils/calendar';
import { groupBy, splitIntoChunks, sumBy } from '../../utils/collections';

export const WEEKS_PER_PAGE = 23;
const MAX_ACTIVITY_LEVEL = 4;

const DAYS_PER_PAGE = WEEKS_PER_PAGE * DAYS_PER_WEEK;

const sumVolume = (workoutLogs) => sumBy(workoutLogs, ({ volumeLb }) => volumeLb);

function getActivityLevel(workoutLogs, maxVolumeLb) {
  if (workoutLogs.length === 0) return 0;
  // A day of sets at weight 0 has no volume, but is still a training day.
  const share = maxVolumeLb > 0 ? sumVolume(workoutLogs) / maxVolumeLb : 0;
  return Math.max(1, Math.ceil(share * MAX_ACTIVITY_LEVEL));
}

/**
 * Returns one page of the activity grid; page 0 ends with the week of `today`. Each of `weeks` holds
 * cells from Monday on, `{ day, workoutLogs, level }`, and none after `today`. `level` runs from 0
 * to MAX_ACTIVITY_LEVEL, by the day's share of the page's highest daily volume.
 */
export function buildActivityPage(workoutLogs, today, pageIndex) {
  const firstDay = addCalendarDays(
    getWeekStartDay(today),
    DAYS_PER_WEEK - (pageIndex + 1) * DAYS_PER_PAGE,
  );
  const days = Array.from({ length: DAYS_PER_PAGE }, (_, index) =>
    addCalendarDays(firstDay, index),
  ).filter((day) => day <= today);
  const lastDay = days.at(-1);

  const pageWorkoutLogs = workoutLogs.filter(({ day }) => day >= firstDay && day <= lastDay);
  const workoutLogsByDay = groupBy(pageWorkoutLogs, ({ day }) => day);
  const maxVolumeLb = Math.max(0, ...[...workoutLogsByDay.values()].map(sumVolume));
  const cells = days.map((day) => {
    const dayWorkoutLogs = workoutLogsByDay.get(day) ?? [];
    return {
      day,
      workoutLogs: dayWorkoutLogs,
      level: getActivityLevel(dayWorkoutLogs, maxVolumeLb),
    };
  });

  return {
    firstDay,
    lastDay,
    weeks: splitIntoChunks(cells, DAYS_PER_WEEK),
    workoutCount: pageWorkoutLogs.length,
    hasEarlierPage: workoutLogs.some(({ day }) => day < firstDay),
  };
}

/**
 * Returns the cell with a workout that is nearest to the point (`x`, `y`), or null if none is within
 * `maxDistance`. All three are in cells, measured from the grid's top left corner.
 */
export function findNearestTrainedCell(weeks, { x, y, maxDistance }) {
  const candidates = weeks
    .flatMap((cells, weekIndex) =>
      cells.map((cell, dayIndex) => ({
        cell,
        distance: Math.hypot(weekIndex + 0.5 - x, dayIndex + 0.5 - y),
      })),
    )
    .filter(({ cell, distance }) => cell.level > 0 && distance <= maxDistance);
  return candidates.sort((first, second) => first.distance - second.distance)[0]?.cell ?? null;
}
