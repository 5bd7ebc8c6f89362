import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumber';

/** "4 exercises · 14 sets" */
export function formatRoutineSize(items) {
  const setCount = sumBy(items, (item) => item.targetSets);
  return `${formatCount(items.length, 'exercise')} · ${formatCount(setCount, 'set')}`;
}

/**
 * Returns `{ routine, lastDay, isNext }` for each routine. The next one has waited longest since
 * its last workout; one that was never used comes before all others.
 */
export function summarizeRoutines(routines, workoutLogs) {
  const lastLogs = new Map(workoutLogs.map((log) => [log.workout.routineId, log]));
  const getLastStartTime = (routine) => lastLogs.get(routine.id)?.workout.startedAt ?? 0;
  const [nextRoutine] = [...routines].sort(
    (first, second) => getLastStartTime(first) - getLastStartTime(second),
  );
  return routines.map((routine) => ({
    routine,
    lastDay: lastLogs.get(routine.id)?.day ?? null,
    isNext: routine === nextRoutine,
  }));
}
