import { createSelector } from 'reselect';

import { listImportedSets } from '../../domain/import/importReceipt';
import { sumBy } from '../../utils/collections';
import { selectLoggedWorkouts, selectTimeline } from '../workouts/workoutSelectors';

export const INITIAL_IMPORT_STATE = {
  /** 'idle', 'reading', 'question', 'preview', 'saving', 'saved', 'undoing' or 'failed'. */
  step: 'idle',
  fileName: null,
  progress: 0,
  /** `{ code, details }`: what the 'question' step asks, or why the 'failed' step was reached. */
  error: null,
  /** The result of `summarizeImport`. */
  preview: null,
  isPreviewStale: false,
  /** The lifter's answers: `unit`, `dateOrder` and `restoresDeletedWorkouts`. */
  options: {},
};

export const selectImportFlow = (state) => state.importFlow;

/** What the last import still contributes to the log, or null if there is nothing to undo. */
export const selectLastImport = createSelector(
  [(state) => state.importReceipt, selectTimeline, (state) => state.isHistoryLoaded],
  (receipt, timeline, isHistoryLoaded) => {
    const items = receipt && isHistoryLoaded ? listImportedSets(receipt, timeline) : [];
    if (items.length === 0) return null;
    const { app, fileName, importedAt, isComplete } = receipt;
    const setCount = sumBy(items, ({ sets }) => sets.length);
    return { app, fileName, importedAt, isComplete, workoutCount: items.length, setCount };
  },
);

/** The workout `workoutId` or, without one, all workouts: oldest first, and only those with sets. */
export const selectExportedWorkouts = createSelector(
  [selectLoggedWorkouts, (state, workoutId) => workoutId],
  (workoutLogs, workoutId) =>
    workoutId ? workoutLogs.filter(({ workout }) => workout.id === workoutId) : workoutLogs,
);

export const selectExportSummary = createSelector([selectExportedWorkouts], (workoutLogs) => ({
  workoutCount: workoutLogs.length,
  setCount: sumBy(workoutLogs, ({ sets }) => sets.length),
  firstDay: workoutLogs[0]?.day ?? null,
}));
