import { groupBy } from '../../utils/collections';
import { forEachInChunks } from '../../utils/forEachInChunks';
import { findMissingSets } from './findMissingSets';

const WORKOUTS_PER_CHUNK = 200;

/** An undo deletes a workout with its sets; the lifter's deletion marks only the workout. */
function isDeletedByLifter(fileSets, getRecord) {
  return fileSets.some((set) => getRecord('sets', set)?.deleted === false);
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
    const isDeleted = getRecord('workouts', workout) && isDeletedByLifter(fileSets, getRecord);
    if (isDeleted) existingCounts.deleted += 1;
    if (!isDeleted || restoresDeletedWorkouts) {
      additions.push({ workout, sets: fileSets, isNewWorkout: true });
    }
  }

  await forEachInChunks(parsedFile.workouts, planWorkout, { chunkSize: WORKOUTS_PER_CHUNK });

  const usedIds = new Set(additions.flatMap(({ sets }) => sets.map((set) => set.exerciseId)));
  const newExercises = parsedFile.newExercises.filter(({ id }) => usedIds.has(id));
  return { additions, newExercises, existingCounts };
}
