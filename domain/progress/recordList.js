import { listExerciseLogs } from '../training/timeline';

/**
 * Lists each exercise's bests, the most recently achieved first. `isNew` means that it set a record
 * on or after `weekStartDay`. An exercise with only warm-ups has no bests and is left out.
 */
export function listPersonalRecords(latestExerciseLogs, weekStartDay) {
  return Object.values(latestExerciseLogs)
    .filter(({ bests }) => bests.heaviest)
    .map((exerciseLog) => {
      const { heaviest, bestE1rm } = exerciseLog.bests;
      const e1rmAchievedAt = bestE1rm?.workout.startedAt ?? -Infinity;
      return {
        exerciseId: exerciseLog.exerciseId,
        heaviest,
        bestE1rm,
        achievedAt: Math.max(heaviest.workout.startedAt, e1rmAchievedAt),
        isNew: listExerciseLogs(exerciseLog, weekStartDay).some(({ record }) => record),
      };
    })
    .sort(
      (first, second) =>
        second.achievedAt - first.achievedAt ||
        second.isNew - first.isNew ||
        first.heaviest.set.order - second.heaviest.set.order,
    );
}

/** Lists the heaviest set for each rep count, fewest reps first. */
export function listBestsByReps(bests) {
  return Object.values(bests.heaviestByReps).sort(
    (first, second) => first.set.reps - second.set.reps,
  );
}
