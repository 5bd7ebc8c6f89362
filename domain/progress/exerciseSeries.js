import { addCalendarDays } from '../../utils/calendar';
import { groupBy, sumBy } from '../../utils/collections';
import { estimateOneRepMax } from '../training/personalRecords';
import { listExerciseLogs } from '../training/timeline';

export const RANGE_DAY_COUNTS = { '4w': 28, '12w': 84, '1y': 365 };

function getBestE1rm(exerciseLogs) {
  const estimates = exerciseLogs
    .flatMap(({ sets }) => sets.filter((set) => !set.isWarmup).map(estimateOneRepMax))
    .filter((estimate) => estimate !== null);
  return estimates.length > 0 ? Math.max(...estimates) : null;
}

const METRIC_READERS = {
  e1rm: getBestE1rm,
  volume: (exerciseLogs) => sumBy(exerciseLogs, ({ volumeLb }) => volumeLb),
};

/** Returns `{ day, valueLb }` for each training day in `range`, oldest first. `metric` is `e1rm` or `volume`. */
export function buildExerciseSeries(latestExerciseLog, metric, range, today) {
  const firstDay = addCalendarDays(today, 1 - RANGE_DAY_COUNTS[range]);
  const exerciseLogsByDay = groupBy(
    listExerciseLogs(latestExerciseLog, firstDay),
    ({ day }) => day,
  );
  return [...exerciseLogsByDay.keys()]
    .sort()
    .map((day) => ({ day, valueLb: METRIC_READERS[metric](exerciseLogsByDay.get(day)) }))
    .filter(({ valueLb }) => valueLb !== null);
}
