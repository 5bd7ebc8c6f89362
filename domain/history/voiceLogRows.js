import { toDay, toTimestamp } from '../../utils/calendar';
import { sumBy } from '../../utils/collections';

function compareNewestFirst(first, second) {
  return second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

const getDayStart = (day) => (day === null ? -Infinity : toTimestamp(day));

/**
 * Returns the newest `limit` voice logs from `minCreatedAt` on, without sorting the others. Any order
 * of `groups` gives the same result; newest first is the fastest.
 */
function listNewestVoiceLogs(groups, minCreatedAt, limit) {
  let candidates = [];
  let threshold = minCreatedAt;
  for (const group of groups) {
    for (const voiceLog of group) {
      if (voiceLog.createdAt >= threshold) candidates.push(voiceLog);
    }
    if (candidates.length >= 2 * limit) {
      candidates = candidates.sort(compareNewestFirst).slice(0, limit);
      threshold = candidates.at(-1).createdAt;
    }
  }
  return candidates.sort(compareNewestFirst).slice(0, limit);
}

function insertDayRows(voiceLogs) {
  const rows = [];
  let dayStart = Infinity;
  for (const voiceLog of voiceLogs) {
    if (voiceLog.createdAt < dayStart) {
      const day = toDay(voiceLog.createdAt);
      dayStart = getDayStart(day);
      rows.push({ type: 'day', key: day, day });
    }
    rows.push({ type: 'voiceLog', key: voiceLog.id, voiceLog });
  }
  return rows;
}

/**
 * Returns `{ rows, hasMore }`: the newest `limit` voice logs from `firstDay` on (all days if null),
 * with a heading row before each day. `groups` is an array of arrays of voice logs.
 */
export function buildVoiceLogPage(groups, firstDay, limit) {
  const voiceLogs = listNewestVoiceLogs(groups, getDayStart(firstDay), limit + 1);
  return { rows: insertDayRows(voiceLogs.slice(0, limit)), hasMore: voiceLogs.length > limit };
}

/** Counts the voice logs from `firstDay` on (all days if null), and those before it. */
export function countVoiceLogs(groups, firstDay) {
  const totalCount = sumBy(groups, (group) => group.length);
  if (firstDay === null) return { visibleCount: totalCount, lockedCount: 0 };

  const visibleCount = listNewestVoiceLogs(groups, getDayStart(firstDay), Infinity).length;
  return { visibleCount, lockedCount: totalCount - visibleCount };
}
