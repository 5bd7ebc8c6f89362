import { WORKOUT_IDLE_TIMEOUT_MS } from '../../constants/limits';
import { groupBy, sumBy } from '../../utils/collections';
import { outranksSet } from './personalRecords';
import { getWeightInPounds } from './weight';

/** A workout belongs to the local date on which it started, in any later time zone. */
export function getWorkoutDay(workout) {
  return workout.localStartTime.slice(0, 10);
}

export function getVolumeInPounds(sets) {
  return sumBy(sets, (set) => set.reps * getWeightInPounds(set));
}

// Two devices can give two sets the same order, so the other fields break the tie identically.
function compareSets(first, second) {
  return (
    first.order - second.order ||
    first.createdAt - second.createdAt ||
    (first.id < second.id ? -1 : 1)
  );
}

function findTopSet(sets) {
  const workingSets = sets.filter((set) => !set.isWarmup);
  const candidates = workingSets.length > 0 ? workingSets : sets;
  return candidates.reduce((topSet, set) => (outranksSet(set, topSet) ? set : topSet));
}

// A set that was added after the idle timeout is a later edit; it does not extend the workout.
function findLastActivityTime(workout, sets) {
  let lastActivityAt = workout.startedAt;
  const creationTimes = sets.map((set) => set.createdAt).sort((first, second) => first - second);
  for (const createdAt of creationTimes) {
    const idleMs = createdAt - lastActivityAt;
    if (idleMs > 0 && idleMs < WORKOUT_IDLE_TIMEOUT_MS) lastActivityAt = createdAt;
  }
  return lastActivityAt;
}

/**
 * Derives what one workout shows, without regard to other workouts. Returns null for a deleted
 * workout, unless it has a set that was created after the deletion.
 */
export function summarizeWorkout(workout, storedSets, storedVoiceLogs) {
  const sets = storedSets.filter((set) => !set.deleted).sort(compareSets);
  if (workout.deleted && !sets.some((set) => set.createdAt > workout.updatedAt)) return null;

  const exerciseLogs = [...groupBy(sets, (set) => set.exerciseId)].map(
    ([exerciseId, exerciseSets]) => ({
      exerciseId,
      sets: exerciseSets,
      topSet: findTopSet(exerciseSets),
      volumeLb: getVolumeInPounds(exerciseSets),
    }),
  );
  return {
    workout,
    day: getWorkoutDay(workout),
    sets,
    voiceLogs: storedVoiceLogs.filter((voiceLog) => !voiceLog.deleted),
    exerciseLogs,
    volumeLb: sumBy(exerciseLogs, (exerciseLog) => exerciseLog.volumeLb),
    lastActivityAt: findLastActivityTime(workout, sets),
  };
}
