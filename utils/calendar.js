// A "day" is a local date, 'YYYY-MM-DD'; a "local time" is 'YYYY-MM-DD HH:mm'. Both sort as text,
// and neither changes with the time zone or daylight saving.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const DAYS_PER_WEEK = 7;

// Date.parse reads a day as UTC, where every day has this length.
const DAY_MS = 24 * 60 * 60 * 1000;

export function toDay(timestamp) {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

export function toLocalTime(timestamp) {
  return lightFormat(timestamp, 'yyyy-MM-dd HH:mm');
}

/** Converts a day or a local time to epoch milliseconds in the current time zone. */
export function toTimestamp(dayOrLocalTime) {
  return parseISO(dayOrLocalTime).getTime();
}

export function addCalendarDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countCalendarDays(fromDay, untilDay) {
  return (Date.parse(untilDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStartDay(day) {
  const daysSinceMonday = (new Date(day).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addCalendarDays(day, -daysSinceMonday);
}

/** Returns Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day) {
  const monday = getWeekStartDay(day);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(monday, index));
}
