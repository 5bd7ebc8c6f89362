import { buildCsv } from '../../domain/export/buildCsv';
import { buildHistoryReport } from '../../domain/export/buildHistoryReport';
import { buildWorkoutReport } from '../../domain/export/buildWorkoutReport';
import { getReportPage } from '../../domain/export/reportStyles';
import { getWorkoutTitle } from '../../domain/training/workoutTitle';
import { CodedError } from '../../utils/CodedError';
import { indexById } from '../../utils/collections';
import { selectExercise, selectExercisesById } from '../exercises/exerciseSelectors';
import { selectIsPremium } from '../premium/premiumSelectors';
import { selectUnit } from '../settings/settingsSelectors';
import { selectToday } from '../workouts/workoutSelectors';
import { selectExportedWorkouts } from './transferSelectors';

function createReportContext(state, onProgress) {
  const routinesById = indexById(state.storedRoutines);
  return {
    unit: selectUnit(state),
    today: selectToday(state),
    getExercise: (exerciseId) => selectExercise(state, exerciseId),
    getTitle: (workoutLog) => getWorkoutTitle(workoutLog, selectExercisesById(state), routinesById),
    onProgress,
  };
}

export function createExportActions({ store, services: { files, device }, database }) {
  /**
   * Writes the workout `workoutId`, or all workouts, as `format` (`csv` or `pdf`). Resolves to
   * `{ share() }`. `onProgress(1)` is called when only writing or printing the file remains.
   */
  async function createExportFile({ format, workoutId, onProgress = () => {} }) {
    await database.waitForHistory();
    const state = store.getState();
    if (!selectIsPremium(state)) throw new CodedError('premiumRequired', 'Export needs Premium.');
    const workoutLogs = selectExportedWorkouts(state, workoutId);

    const context = createReportContext(state, onProgress);
    const isOneWorkout = Boolean(workoutId) && workoutLogs.length === 1;
    const baseName = isOneWorkout ? `workout-${workoutLogs[0].day}` : `log-${context.today}`;
    const fileName = `repcall-${baseName}.${format}`;
    if (format === 'csv') {
      const text = await buildCsv(workoutLogs, context);
      onProgress(1);
      return files.createCsvFile({ fileName, text });
    }
    if (workoutLogs.length === 0) throw new CodedError('notFound', 'There is no set to print.');
    const html = isOneWorkout
      ? buildWorkoutReport(workoutLogs[0], context)
      : await buildHistoryReport(workoutLogs, context);
    onProgress(1);
    return files.createPdfFile({ fileName, html, page: getReportPage(device.defaultUnit) });
  }

  return { createExportFile };
}
