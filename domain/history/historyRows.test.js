import { buildHistoryPage, groupByMonth } from './historyRows';

/** Returns a timeline whose workouts started in the order given; each id is its local start time. */
function createLogs(localStartTimes) {
  return localStartTimes.map((localStartTime, startedAt) => ({
    day: localStartTime.slice(0, 10),
    workout: { id: localStartTime, localStartTime, startedAt },
  }));
}

function buildPage(localStartTimes, minRowCount = Infinity) {
  const { rows, hasMore } = buildHistoryPage(
    groupByMonth(createLogs(localStartTimes)),
    minRowCount,
  );
  return { keys: rows.map(({ key }) => key), hasMore };
}

test('each month heads its workouts, newest first', () => {
  expect(buildPage(['2026-12-31 18:00', '2027-01-02 09:00', '2027-01-02 18:00'])).toEqual({
    keys: ['2027-01', '2027-01-02 18:00', '2027-01-02 09:00', '2026-12', '2026-12-31 18:00'],
    hasMore: false,
  });
});

test('a page ends with a whole month', () => {
  expect(buildPage(['2026-12-31 18:00', '2027-01-02 09:00', '2027-01-03 09:00'], 2)).toEqual({
    keys: ['2027-01', '2027-01-03 09:00', '2027-01-02 09:00'],
    hasMore: true,
  });
});

test('a month appears once when a flight west repeats a date', () => {
  const { keys } = buildPage(['2026-12-30 18:00', '2027-01-01 06:00', '2026-12-31 20:00']);
  expect(keys).toEqual([
    '2027-01',
    '2027-01-01 06:00',
    '2026-12',
    '2026-12-31 20:00',
    '2026-12-30 18:00',
  ]);
});
