// The shapes of the values inside a record's lists, which firestore.rules cannot loop over.
import { UNITS } from '../../constants/training';
import { isAbsentOr, isListOf, isObject, isText } from '../../utils/typeChecks';

export function isRoutineItem(item) {
  return isText(item?.exerciseId) && [item.targetSets, item.targetReps].every(Number.isInteger);
}

// A value that the parser heard can be missing or out of range.
function hasParsedFields(fields) {
  return (
    isObject(fields) &&
    isAbsentOr(fields.exerciseId, isText) &&
    [fields.setCount, fields.reps, fields.weight].every((value) =>
      isAbsentOr(value, Number.isFinite),
    )
  );
}

const isParsedEntry = (entry) => hasParsedFields(entry) && UNITS.includes(entry.unit);

/** Checks the `parsed` field of a voice log. */
export function isParseResult({ entries, changes }) {
  if (entries) return isListOf(entries, isParsedEntry) && entries.length > 0;
  return hasParsedFields(changes) && (changes.unit === undefined || UNITS.includes(changes.unit));
}
