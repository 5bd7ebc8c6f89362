// A draft is a start time as the form holds it: `{ day, hour, minute, period }`, where `hour` and
// `minute` are typed text and `period` is 'AM' or 'PM'.
import { addCalendarDays, toTimestamp } from '../../utils/calendar';
import { formatDay } from '../../utils/formatDate';

const HOUR_PATTERN = /^(0?[1-9]|1[0-2])$/;
const MINUTE_PATTERN = /^[0-5]?\d$/;

const padNumber = (value) => String(value).padStart(2, '0');

/** The start time that the form suggests for a past workout: yesterday evening. */
export function getDefaultStartTime(today) {
  return `${addCalendarDays(today, -1)} 18:00`;
}

export function createStartTimeDraft(localStartTime) {
  const [day, hour, minute, period] = formatDay(localStartTime, 'yyyy-MM-dd h mm a').split(' ');
  return { day, hour, minute, period };
}

/** Returns `{ localStartTime }`, or `{ errorCode }`: `invalidHour`, `invalidMinute` or `futureTime`. */
export function parseStartTimeDraft({ day, hour, minute, period }, now) {
  if (!HOUR_PATTERN.test(hour)) return { errorCode: 'invalidHour' };
  if (!MINUTE_PATTERN.test(minute)) return { errorCode: 'invalidMinute' };

  const hourOfDay = (Number(hour) % 12) + (period === 'PM' ? 12 : 0);
  const localStartTime = `${day} ${padNumber(hourOfDay)}:${padNumber(minute)}`;
  return toTimestamp(localStartTime) > now ? { errorCode: 'futureTime' } : { localStartTime };
}
