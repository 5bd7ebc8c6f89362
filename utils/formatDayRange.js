import { formatDay } from './formatDate';

/** "Jan 15, 2027" */
export function formatFullDay(day) {
  return formatDay(day, 'MMM d, yyyy');
}

/** "Mar 2, 2019 – Jan 15, 2027", or one day if both are the same. */
export function formatDayRange(firstDay, lastDay) {
  return [...new Set([firstDay, lastDay])].map(formatFullDay).join(' – ');
}
