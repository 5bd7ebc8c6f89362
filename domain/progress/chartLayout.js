import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { addCalendarDays, countCalendarDays } from '../../utils/calendar';

const Y_TICK_COUNT = 3;
// Keeps a nearly flat series from looking like a cliff, and gives a single point an axis.
const MIN_SPAN_SHARE = 0.1;
const MIN_SPAN = 4;

function createValueScale(values, { top, bottom }) {
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const minSpan = Math.max(MIN_SPAN, maxValue * MIN_SPAN_SHARE);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  const domain = [Math.max(0, minValue - padding), maxValue + padding];
  return scaleLinear(domain, [bottom, top]).nice(Y_TICK_COUNT);
}

/**
 * Positions a non-empty `series` of `{ day, value }` within `bounds`, `{ left, right, top, bottom }`.
 * A single point is centred. `axisDays` are the first, middle and last day, without repeats.
 */
export function layOutChart(series, bounds) {
  const firstDay = series[0].day;
  const dayCount = countCalendarDays(firstDay, series.at(-1).day);
  const scaleX = scaleLinear([0, dayCount], [bounds.left, bounds.right]);
  const values = series.map(({ value }) => value);
  const scaleY = createValueScale(values, bounds);
  const points = series.map(({ day, value }) => [
    scaleX(countCalendarDays(firstDay, day)),
    scaleY(value),
  ]);
  const axisOffsets = new Set([0, Math.round(dayCount / 2), dayCount]);

  return {
    points,
    linePath: line().curve(curveMonotoneX)(points),
    areaPath: area().curve(curveMonotoneX).y0(bounds.bottom)(points),
    yTicks: scaleY.ticks(Y_TICK_COUNT).map((value) => ({ value, y: scaleY(value) })),
    axisDays: [...axisOffsets].map((offset) => addCalendarDays(firstDay, offset)),
  };
}

export function findNearestPointIndex(points, x) {
  const distances = points.map(([pointX]) => Math.abs(pointX - x));
  return distances.indexOf(Math.min(...distances));
}
