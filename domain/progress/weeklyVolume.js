import { DAYS_PER_WEEK, addCalendarDays, listWeekDays } from '../../utils/calendar';
import { sumBy } from '../../utils/collections';

/** Returns the change from `previousValue` in whole percent, or null if either value is zero. */
export function getChangePercent(value, previousValue) {
  if (value === 0 || previousValue === 0) return null;
  return Math.round((100 * (value - previousValue)) / previousValue);
}

/** Compares the week of `today` with the one before, in total and for each day from Monday. */
export function compareWeeks(workoutLogs, today) {
  const getDayVolume = (day) => sumBy(workoutLogs, (log) => (log.day === day ? log.volumeLb : 0));
  const days = listWeekDays(today).map((day) => ({
    day,
    volumeLb: getDayVolume(day),
    lastWeekVolumeLb: getDayVolume(addCalendarDays(day, -DAYS_PER_WEEK)),
  }));
  const volumeLb = sumBy(days, (day) => day.volumeLb);
  const lastWeekVolumeLb = sumBy(days, (day) => day.lastWeekVolumeLb);
  return {
    days,
    volumeLb,
    lastWeekVolumeLb,
    changePercent: getChangePercent(volumeLb, lastWeekVolumeLb),
    maxDayVolumeLb: Math.max(...days.flatMap((day) => [day.volumeLb, day.lastWeekVolumeLb])),
  };
}
