import fc from 'fast-check';

import { toTimestamp } from '../../utils/calendar';
import { buildVoiceLogPage, countVoiceLogs } from './voiceLogRows';

const createLog = (localTime) => ({ id: localTime, createdAt: toTimestamp(localTime) });
const listKeys = ({ rows }) => rows.map(({ key }) => key);

beforeEach(() => setTimeZone('America/New_York'));

test('local midnight separates two days, also when daylight saving ends', () => {
  const times = ['2026-11-02 00:00', '2026-11-01 23:59', '2026-11-01 00:00', '2026-10-31 23:59'];
  expect(listKeys(buildVoiceLogPage([times.map(createLog)], null, 10))).toEqual([
    '2026-11-02',
    times[0],
    '2026-11-01',
    times[1],
    times[2],
    '2026-10-31',
    times[3],
  ]);
});

describe('with a first day', () => {
  const createGroups = () => [[createLog('2026-12-31 23:59'), createLog('2027-01-01 00:00')]];

  test('a page ends at the start of that day', () => {
    const page = buildVoiceLogPage(createGroups(), '2027-01-01', 1);
    expect(listKeys(page)).toEqual(['2027-01-01', '2027-01-01 00:00']);
    expect(page.hasMore).toBe(false);
  });

  test('earlier voice logs count as locked', () => {
    expect(countVoiceLogs(createGroups(), '2027-01-01')).toEqual({
      visibleCount: 1,
      lockedCount: 1,
    });
  });
});

test('a page equals the start of the fully sorted log, for groups in any order', () => {
  const timeGroups = fc.array(fc.array(fc.nat(40)), { maxLength: 20 });
  const property = fc.property(timeGroups, fc.integer({ min: 1, max: 12 }), (times, limit) => {
    let nextId = 1000;
    const groups = times.map((group) => group.map((createdAt) => ({ id: nextId++, createdAt })));
    const sortedLogs = groups.flat().sort((first, second) => second.createdAt - first.createdAt);

    const { rows, hasMore } = buildVoiceLogPage(groups, null, limit);
    expect(rows.flatMap(({ voiceLog }) => voiceLog ?? [])).toEqual(sortedLogs.slice(0, limit));
    expect(hasMore).toBe(sortedLogs.length > limit);
  });
  fc.assert(property, { seed: 1 });
});
