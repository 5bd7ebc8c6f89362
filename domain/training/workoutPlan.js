import { groupBy, sumBy } from '../../utils/collections';

function createPlanItem(exerciseId, exerciseLog, routineItems) {
  const workingSetCount = exerciseLog?.sets.filter((set) => !set.isWarmup).length ?? 0;
  const target = routineItems
    ? { sets: sumBy(routineItems, (item) => item.targetSets), reps: routineItems[0].targetReps }
    : null;
  const isTargetOpen = target !== null && workingSetCount < target.sets;
  return { exerciseId, exerciseLog, target, workingSetCount, isTargetOpen };
}

/**
 * Lists a workout's exercises: those with sets in logged order, then the rest of its routine.
 * An item is `{ exerciseId, exerciseLog | null, target: { sets, reps } | null, workingSetCount, isTargetOpen }`.
 */
export function buildWorkoutPlan(workoutLog, routine) {
  const routineItems = groupBy(routine?.items ?? [], (item) => item.exerciseId);
  const exerciseLogs = new Map(workoutLog.exerciseLogs.map((log) => [log.exerciseId, log]));
  const exerciseIds = new Set([...exerciseLogs.keys(), ...routineItems.keys()]);
  return [...exerciseIds].map((exerciseId) =>
    createPlanItem(exerciseId, exerciseLogs.get(exerciseId) ?? null, routineItems.get(exerciseId)),
  );
}

/**
 * Returns the item that a set with no exercise name belongs to, or null: that of `lastSet` until
 * its target is met, then the routine's next open one.
 */
export function findCurrentPlanItem(plan, lastSet) {
  const lastIndex = plan.findIndex((item) => item.exerciseId === lastSet?.exerciseId);
  const lastItem = plan[lastIndex] ?? null;
  if (lastItem && (lastItem.isTargetOpen || !lastItem.target)) return lastItem;

  const itemsInTurn = [...plan.slice(lastIndex + 1), ...plan];
  return itemsInTurn.find((item) => item.isTargetOpen) ?? lastItem;
}
