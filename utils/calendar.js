// A "day" is a local date, 'YYYY-MM-DD'; a "local time" is 'YYYY-MM-DD HH:mm'. Both sort as text,
// and neither changes with the time zone or daylight saving.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const DAYS_PER_WEEK = 7;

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
  return toDay(addDays(parseISO(day), dayCount));
}

export function countCalendarDays(fromDay, untilDay) {
  return differenceInCalendarDays(parseISO(untilDay), parseISO(fromDay));
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStartDay(day) {
  return toDay(startOfISOWeek(parseISO(day)));
}

/** Returns Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day) {
  const monday = getWeekStartDay(day);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(monday, index));
}
