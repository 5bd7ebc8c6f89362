import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { parseWorkoutFile } from '../../domain/import/parseWorkoutFile';
import { indexById } from '../../utils/collections';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

export function readImportFixture(fileName) {
  return readFileSync(path.join(process.cwd(), 'test/fixtures/imports', fileName), 'utf8');
}

/** Returns one row below `STRONG_HEADER`. The values are inserted as they are, without quoting. */
function createStrongRow({
  date = '2026-03-02 17:05:10',
  duration = '1h',
  name = 'Squat (Barbell)',
  setOrder = 1,
  weight = 225,
  reps = 5,
  setNote = '',
  note = '',
} = {}) {
  return `${date},"Legs",${duration},${name},${setOrder},${weight},${reps},0,0,${setNote},${note},`;
}

export function createStrongFile(...rows) {
  return [STRONG_HEADER, ...rows.map(createStrongRow)].join('\n');
}

/** Parses `text`, and adds `setTexts` ("Squat 5 × 225 lb") and `skipReasons` for assertions. */
export async function parseText(text, { exercises = EXERCISE_CATALOG, ...options } = {}) {
  const result = await parseWorkoutFile(text, { exercises, unit: 'lb', ...options });
  const exercisesById = indexById([...exercises, ...result.newExercises]);
  const setTexts = result.sets.map(
    ({ exerciseId, reps, weight, unit, isWarmup }) =>
      `${exercisesById.get(exerciseId).name} ${reps} × ${weight} ${unit}${isWarmup ? ' warm-up' : ''}`,
  );
  return { ...result, setTexts, skipReasons: result.skippedRows.map(({ reason }) => reason) };
}

/** Takes a test store through picking `text` up to the preview, and returns the import's state. */
export async function previewImport({ services, actions, store }, text, options = { unit: 'lb' }) {
  services.files.controls.pickedFile = { name: 'export.csv', text };
  await actions.pickImportFile();
  await actions.updateImportOptions(options);
  return store.getState().importFlow;
}

export async function runImport(appStore, text, options) {
  await previewImport(appStore, text, options);
  await appStore.actions.saveImport();
}
