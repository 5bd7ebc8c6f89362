import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import { toDay, toTimestamp } from '../../utils/calendar';
import { groupBy, sumBy } from '../../utils/collections';
import { formatDay } from '../../utils/formatDate';
import { formatCompactNumber } from '../../utils/formatNumber';
import { getDisplayTotal } from '../training/formatTraining';
import { markup } from './markup';

const MAX_MONTH_COUNT = 18;
const BAR_HEIGHT_PT = 70;

const MONTHS = { name: 'month', keyLength: 7, pattern: 'MMM', listStarts: eachMonthOfInterval };
const YEARS = { name: 'year', keyLength: 4, pattern: 'yyyy', listStarts: eachYearOfInterval };

/** Returns a bar for each month of `workoutLogs`, or each year of a long log; null for one month. */
export function renderVolumeChart(workoutLogs, unit) {
  const interval = {
    start: toTimestamp(workoutLogs[0].day),
    end: toTimestamp(workoutLogs.at(-1).day),
  };
  const monthCount = MONTHS.listStarts(interval).length;
  if (monthCount === 1) return null;

  const period = monthCount > MAX_MONTH_COUNT ? YEARS : MONTHS;
  const logsByPeriod = groupBy(workoutLogs, ({ day }) => day.slice(0, period.keyLength));
  const bars = period.listStarts(interval).map((start) => {
    const day = toDay(start);
    const logs = logsByPeriod.get(day.slice(0, period.keyLength)) ?? [];
    const volume = getDisplayTotal(
      sumBy(logs, ({ volumeLb }) => volumeLb),
      unit,
    );
    return { label: formatDay(day, period.pattern), volume };
  });
  const maxVolume = Math.max(1, ...bars.map(({ volume }) => volume));
  const columns = bars.map(({ label, volume }) => {
    const height = Math.round((volume / maxVolume) * BAR_HEIGHT_PT);
    return markup`<div>${formatCompactNumber(volume)}<div class="bar" style="height: ${height}pt"></div>${label}</div>`;
  });
  return markup`<section><h2>Volume by ${period.name} (${unit})</h2><div class="chart">${columns}</div></section>`;
}
