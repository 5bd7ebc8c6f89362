import { FREE_HISTORY_DAY_COUNT } from '../../constants/premium';
import { addCalendarDays } from '../../utils/calendar';

/** Returns the oldest day whose workouts and voice logs the free tier shows. */
export function getFirstFreeDay(today) {
  return addCalendarDays(today, -FREE_HISTORY_DAY_COUNT);
}
