import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, listWeekDays } from './calendar';

export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** Formats a day or a local time with a date-fns `pattern`. */
export function formatDay(day, pattern) {
  return format(parseISO(day), pattern);
}

/** "Friday, January 15" */
export function formatLongDay(day) {
  return formatDay(day, 'EEEE, MMMM d');
}

/** "Jan 15", with the year if it is not the year of `today`. */
export function formatShortDay(day, today) {
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today", "Yesterday" or the short day. */
export function formatRelativeDay(day, today) {
  if (day === today) return 'Today';
  if (day === addCalendarDays(today, -1)) return 'Yesterday';
  return formatShortDay(day, today);
}

/** "Jan 11 – 17" or "Dec 28 – Jan 3", for the week that contains `day`. */
export function formatWeekRange(day) {
  const weekDays = listWeekDays(day);
  const [monday, sunday] = [weekDays[0], weekDays.at(-1)];
  const isOneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  return `${formatDay(monday, 'MMM d')} – ${formatDay(sunday, isOneMonth ? 'd' : 'MMM d')}`;
}

/** "6:05 PM" */
export function formatTimeOfDay(localTime) {
  return formatDay(localTime, 'h:mm a');
}

/** "1:42" or "1:02:10", for a running timer. */
export function formatTimer(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** "58 min" or "1 h 12 min", never less than one minute. */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(1, Math.round(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
