import Papa from 'papaparse';

import { forEachInChunks } from '../../utils/forEachInChunks';
import { FORMULA_PATTERN } from './formulaEscaping';

const COLUMNS = ['date', 'exercise', 'set', 'reps', 'weight', 'unit'];
const NEWLINE = '\r\n';
const WORKOUTS_PER_CHUNK = 100;

/** Sets stay in the order in which they were logged; `set` counts within each exercise. */
function listRows({ workout, sets }, getExercise) {
  const setCounts = new Map();
  return sets.map(({ exerciseId, reps, weight, unit }) => {
    const setNumber = (setCounts.get(exerciseId) ?? 0) + 1;
    setCounts.set(exerciseId, setNumber);
    return [workout.localStartTime, getExercise(exerciseId).name, setNumber, reps, weight, unit];
  });
}

/** Resolves to the CSV text of `workoutLogs`, each of which must have a set. */
export async function buildCsv(workoutLogs, { getExercise, onProgress }) {
  const blocks = [COLUMNS.join(',')];
  const options = { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN };
  await forEachInChunks(
    workoutLogs,
    (workoutLog) => blocks.push(Papa.unparse(listRows(workoutLog, getExercise), options)),
    { chunkSize: WORKOUTS_PER_CHUNK, onProgress },
  );
  return blocks.join(NEWLINE) + NEWLINE;
}
