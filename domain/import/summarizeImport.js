import { groupBy, sumBy } from '../../utils/collections';
import { getVolumeInPounds, getWorkoutDay } from '../training/summarizeWorkout';

const LISTED_ROW_COUNT = 3;
const UNTRACKED_REASONS = ['machine', 'cable', 'bodyweight', 'cardio', 'otherEquipment', 'noReps'];

function bySetCount(first, second) {
  return second.setCount - first.setCount;
}

function byNeedsReview(first, second) {
  return Number(second.needsReview === true) - Number(first.needsReview === true);
}

/** Puts first what the lifter may want to correct, before what Repcall does not track. */
function byUnexpectedReason(first, second) {
  const [firstRank, secondRank] = [first, second].map(({ reason }) =>
    Number(UNTRACKED_REASONS.includes(reason)),
  );
  return firstRank - secondRank;
}

/** Returns one item for each exercise and reason, with the numbers of its first rows. */
function groupSkippedRows({ skippedRows, sourceExercises }) {
  const sourcesByKey = new Map(sourceExercises.map((source) => [source.key, source]));
  const groups = groupBy(skippedRows, ({ reason, sourceKey }) => `${reason} ${sourceKey}`);
  return [...groups].map(([key, rows]) => {
    const [{ exerciseName, reason, sourceKey }] = rows;
    const source = sourcesByKey.get(sourceKey);
    return {
      key,
      exerciseName,
      reason,
      setCount: rows.length,
      rowNumbers: rows.slice(0, LISTED_ROW_COUNT).map((row) => row.rowNumber),
      // Only a row that was left out for its name can be brought in by choosing an exercise.
      source: source?.reason === reason && reason !== 'cardio' ? source : null,
    };
  });
}

/** Returns what the preview shows for the results of `parseWorkoutFile` and `planImport`. */
export function summarizeImport(parsedFile, plan) {
  const { additions, existingCounts } = plan;
  const addedIds = new Set(additions.flatMap(({ sets }) => sets.map((set) => set.exerciseId)));
  const addedSources = parsedFile.sourceExercises
    .filter(({ exercise, setCount }) => setCount > 0 && addedIds.has(exercise.id))
    .sort(bySetCount);
  const isNew = ({ status }) => status === 'new' || status === 'mapped';

  return {
    app: parsedFile.app,
    isUnitAssumed: parsedFile.isUnitAssumed,
    firstDay: additions.length > 0 ? getWorkoutDay(additions[0].workout) : null,
    lastDay: additions.length > 0 ? getWorkoutDay(additions.at(-1).workout) : null,
    workoutCount: additions.length,
    setCount: sumBy(additions, ({ sets }) => sets.length),
    volumeLb: sumBy(additions, ({ sets }) => getVolumeInPounds(sets)),
    existingCounts,
    newSources: addedSources.filter(isNew).sort(byNeedsReview),
    matchedSources: addedSources.filter((source) => !isNew(source)),
    skippedGroups: groupSkippedRows(parsedFile).sort(bySetCount).sort(byUnexpectedReason),
    skippedSetCount: parsedFile.skippedRows.length,
  };
}
