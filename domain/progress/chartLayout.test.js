import { addCalendarDays } from '../../utils/calendar';
import { findNearestPointIndex, layOutChart } from './chartLayout';

const BOUNDS = { left: 50, right: 350, top: 10, bottom: 150 };

const createSeries = (values) =>
  values.map((value, index) => ({ day: addCalendarDays('2026-01-01', index), value }));

test.each([
  ['one point', [263]],
  ['two equal points', [263, 263]],
  ['only zeros', [0, 0]],
  ['300 points', Array.from({ length: 300 }, (_, index) => 200 + (index % 17))],
])('a series of %s stays inside the plot and has an axis', (description, values) => {
  const { points, yTicks } = layOutChart(createSeries(values), BOUNDS);
  const isInside = ([x, y]) => x >= 50 && x <= 350 && y >= 10 && y <= 150;
  expect(points.filter(isInside)).toHaveLength(values.length);
  expect(yTicks.length).toBeGreaterThan(1);
});

test('a single point is centred', () => {
  expect(layOutChart(createSeries([263]), BOUNDS).points[0][0]).toBe(200);
});

test('the point nearest to the finger is selected', () => {
  const { points } = layOutChart(createSeries([1, 2, 3]), BOUNDS);
  expect([0, 190, 999].map((x) => findNearestPointIndex(points, x))).toEqual([0, 1, 2]);
});
