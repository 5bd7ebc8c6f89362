import { toLocalTime, toTimestamp } from '../../utils/calendar';
import { isAbsentOr, isText } from '../../utils/typeChecks';
import { isParseResult, isRoutineItem } from '../training/nestedValueChecks';

// Each returns the repaired value of the one field that firestore.rules checks only in part.
const FIELD_REPAIRS = {
  exercises: ({ aliases }) => ({ aliases: aliases.filter(isText) }),
  routines: ({ items }) => ({ items: items.filter(isRoutineItem) }),
  workouts: ({ startedAt, localStartTime }) => ({
    localStartTime: Number.isNaN(toTimestamp(localStartTime))
      ? toLocalTime(startedAt)
      : localStartTime,
  }),
  voiceLogs: ({ parsed }) => ({ parsed: isAbsentOr(parsed, isParseResult) ? parsed : null }),
};

/** Returns `record` without the malformed values that the rules accept and a screen cannot show. */
export function repairRemoteRecord(collection, record) {
  const repairField = FIELD_REPAIRS[collection];
  return repairField ? { ...record, ...repairField(record) } : record;
}
