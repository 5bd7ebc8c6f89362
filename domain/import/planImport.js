import { groupBy } from '../../utils/collections';
import { forEachInChunks } from '../../utils/forEachInChunks';
import { findMissingSets } from './findMissingSets';
import { isEditedByLifter } from './importStamp';

const WORKOUTS_PER_CHUNK = 200;

/** An undo deletes a workout with its sets. The lifter deletes only the workout, or set by set. */
function isDeletedByLifter(workout, fileSets, getRecord) {
  const storedWorkout = getRecord('workouts', workout);
  if (!storedWorkout || !isEditedByLifter(storedWorkout)) return false;
  const storedSets = fileSets.map((set) => getRecord('sets', set)).filter(Boolean);
  return storedSets.some(({ deleted }) => !deleted) || storedSets.every(isEditedByLifter);
}

/** A deleted workout returns as it last was, or whole if the lifter had emptied it. */
function listSetsToRestore(fileSets, getRecord) {
  const sets = fileSets.filter((set) => !getRecord('sets', set)?.deleted);
  return sets.length > 0 ? sets : fileSets;
}

/**
 * Compares the result of `parseWorkoutFile` with the stored log. Resolves to the `additions`, each
 * `{ workout, sets, isNewWorkout }`, the `newExercises` that they use, and how many workouts add
 * nothing because they are `imported` already, were `logged` in Repcall, or were `deleted`.
 */
export async function planImport(parsedFile, { timeline, getRecord, restoresDeletedWorkouts }) {
  const setsByWorkoutId = groupBy(parsedFile.sets, (set) => set.workoutId);
  const workoutLogsById = new Map(timeline.map((log) => [log.workout.id, log]));
  const loggedStartTimes = new Set(
    timeline.filter(({ sets }) => sets.length > 0).map(({ workout }) => workout.localStartTime),
  );
  const additions = [];
  const existingCounts = { imported: 0, logged: 0, deleted: 0 };

  function planWorkout(workout) {
    const fileSets = setsByWorkoutId.get(workout.id);
    const workoutLog = workoutLogsById.get(workout.id);
    if (workoutLog) {
      const sets = findMissingSets(fileSets, workoutLog.sets, getRecord);
      if (sets.length === 0) existingCounts.imported += 1;
      else additions.push({ workout, sets, isNewWorkout: false });
      return;
    }
    if (loggedStartTimes.has(workout.localStartTime)) {
      existingCounts.logged += 1;
      return;
    }
    if (!isDeletedByLifter(workout, fileSets, getRecord)) {
      additions.push({ workout, sets: fileSets, isNewWorkout: true });
      return;
    }
    existingCounts.deleted += 1;
    if (restoresDeletedWorkouts) {
      additions.push({ workout, sets: listSetsToRestore(fileSets, getRecord), isNewWorkout: true });
    }
  }

  await forEachInChunks(parsedFile.workouts, planWorkout, { chunkSize: WORKOUTS_PER_CHUNK });

  const usedIds = new Set(additions.flatMap(({ sets }) => sets.map((set) => set.exerciseId)));
  const newExercises = parsedFile.newExercises.filter(({ id }) => usedIds.has(id));
  return { additions, newExercises, existingCounts };
}
