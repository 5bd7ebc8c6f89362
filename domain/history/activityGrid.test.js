import { addCalendarDays, listWeekDays } from '../../utils/calendar';
import { WEEKS_PER_PAGE, buildActivityPage, findNearestTrainedCell } from './activityGrid';

const FRIDAY = '2027-01-15';

const createLog = (day, volumeLb = 1000) => ({ day, volumeLb });
const findCell = (page, day) => page.weeks.flat().find((cell) => cell.day === day);

test('the first page ends today', () => {
  const { weeks } = buildActivityPage([], FRIDAY, 0);
  expect(weeks).toHaveLength(WEEKS_PER_PAGE);
  expect(weeks.at(-1).map(({ day }) => day)).toEqual(listWeekDays(FRIDAY).slice(0, 5));
});

test('a page ends on the day before the next one begins', () => {
  const [latestPage, earlierPage] = [0, 1].map((index) => buildActivityPage([], FRIDAY, index));
  expect(addCalendarDays(earlierPage.lastDay, 1)).toBe(latestPage.firstDay);
});

test('an earlier page exists only if a workout precedes this one', () => {
  const { firstDay } = buildActivityPage([], FRIDAY, 0);
  const hasEarlierPage = (day) => buildActivityPage([createLog(day)], FRIDAY, 0).hasEarlierPage;
  expect([firstDay, addCalendarDays(firstDay, -1)].map(hasEarlierPage)).toEqual([false, true]);
});

test('a level is the share of the highest daily volume, in which workouts add up', () => {
  const workoutLogs = [
    createLog('2027-01-11', 2000),
    createLog('2027-01-11', 2000),
    createLog('2027-01-12', 2000),
    createLog('2027-01-13', 100),
  ];
  const lastWeek = buildActivityPage(workoutLogs, FRIDAY, 0).weeks.at(-1);
  expect(lastWeek.map(({ level }) => level)).toEqual([4, 2, 1, 0, 0]);
});

test('a workout without volume still marks its day', () => {
  const page = buildActivityPage([createLog(FRIDAY, 0)], FRIDAY, 0);
  expect(findCell(page, FRIDAY).level).toBe(1);
});

test.each([
  ['America/New_York', '2026-03-08'],
  ['America/New_York', '2026-11-01'],
  // Chile skips the midnight at which this day would begin.
  ['America/Santiago', '2026-09-06'],
])('in %s, the daylight saving change on %s is in the Sunday row', (timeZone, sunday) => {
  setTimeZone(timeZone);
  const monday = addCalendarDays(sunday, 1);
  const { weeks } = buildActivityPage([createLog(sunday), createLog(monday)], monday, 0);
  expect(weeks.at(-2)[6]).toMatchObject({ day: sunday, level: 4 });
  expect(weeks.at(-1)).toMatchObject([{ day: monday, level: 4 }]);
});

describe('findNearestTrainedCell', () => {
  const { weeks } = buildActivityPage([createLog('2027-01-11'), createLog(FRIDAY)], FRIDAY, 0);
  const lastColumnX = WEEKS_PER_PAGE - 0.5;

  test('a touch on a rest day selects the nearest workout', () => {
    const cell = findNearestTrainedCell(weeks, { x: lastColumnX, y: 3.2, maxDistance: 3 });
    expect(cell.day).toBe(FRIDAY);
  });

  test('a touch beyond maxDistance selects nothing', () => {
    expect(findNearestTrainedCell(weeks, { x: lastColumnX, y: 2.5, maxDistance: 1.5 })).toBeNull();
  });
});
