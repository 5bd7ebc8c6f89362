import { buildRecords } from './buildRecords';
import { readWorkoutFile } from './readWorkoutFile';

/**
 * Parses a CSV export of Strong, Hevy, FitNotes or Repcall, yielding to the event loop as it goes.
 *
 * Options: `exercises` (all that exist), `unit` (applies only when the file names none), and
 * optionally `dateOrder` (`dayFirst` or `monthFirst`; applies only when the dates allow both),
 * `exerciseChoices` (see `resolveExercises`), `now` (later workouts are skipped) and
 * `onProgress(fraction)`.
 *
 * Resolves to `{ app, workouts, sets, newExercises, skippedRows, sourceExercises, isUnitAssumed }`.
 * Every row that describes a set is in `sets` or in `skippedRows`. Rejects with an `ImportError`.
 */
export async function parseWorkoutFile(text, { onProgress = () => {}, ...options }) {
  const file = await readWorkoutFile(text, (fraction) => onProgress(fraction / 2));
  return buildRecords(file, {
    ...options,
    onProgress: (fraction) => onProgress((1 + fraction) / 2),
  });
}
