import fc from 'fast-check';

import { addCalendarDays, getWeekStartDay } from '../../utils/calendar';
import { countWeekStreak } from './weekStreak';

const FRIDAY = '2027-01-15';

const createLogs = (days) => days.map((day) => ({ day }));

test.each([
  ['no workouts are no streak', [], 0],
  ['several workouts in one week count once', ['2027-01-11', '2027-01-13'], 1],
  ['a Sunday and the next Monday are two weeks', ['2027-01-10', '2027-01-11'], 2],
  ['the current week does not break the streak', ['2026-12-28', '2027-01-04'], 2],
  ['a week without a workout ends the streak', ['2026-12-28', '2027-01-11'], 1],
  ['a streak that ended before last week is over', ['2026-12-27', '2027-01-03'], 0],
  ['the week that spans the new year counts once', ['2026-12-31', '2027-01-01', '2027-01-04'], 2],
])('%s', (title, days, expectedCount) => {
  expect(countWeekStreak(createLogs(days), FRIDAY)).toBe(expectedCount);
});

test.each([
  ['starts', ['2026-03-01', '2026-03-08', '2026-03-09'], '2026-03-09'],
  ['ends', ['2026-10-25', '2026-11-01', '2026-11-02'], '2026-11-02'],
])('the streak continues through the week in which daylight saving %s', (change, days, today) => {
  setTimeZone('America/New_York');
  expect(countWeekStreak(createLogs(days), today)).toBe(3);
});

test.each(['America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
  'in %s, two days share a streak week exactly when they share a calendar week',
  (timeZone) => {
    setTimeZone(timeZone);
    const property = fc.property(fc.nat(3650), fc.nat(6), (dayOffset, daysAgo) => {
      const today = addCalendarDays('2020-01-01', dayOffset);
      const day = addCalendarDays(today, -daysAgo);
      const expectedCount = getWeekStartDay(day) === getWeekStartDay(today) ? 1 : 2;
      expect(countWeekStreak(createLogs([day, today]), today)).toBe(expectedCount);
    });
    fc.assert(property, { seed: 1 });
  },
);
